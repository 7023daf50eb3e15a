import { BABY_ID, buildSleepSession, parseTime } from '@/test/builders';
import { TWIN_ID, TWINS } from '@/test/handsFree/builders';
import {
  createDevice,
  launchHeadlessApp,
  startHeadlessApp,
  waitForUpdates,
} from '@/test/handsFree/headlessApp';

import { refreshInBackground } from '../refreshInBackground';
import { startRuntime } from '../startRuntime';

afterEach(() => jest.restoreAllMocks());

describe('the widget', () => {
  test('follows the selected baby', async () => {
    const { runtime, widget } = await startHeadlessApp({ babies: TWINS });
    await runtime.store.actions.selectBaby(TWIN_ID);
    await waitForUpdates();
    expect(widget.snapshot).toMatchObject({ title: 'Theo', url: `napling://home/${TWIN_ID}` });
  });

  test('reads a window as passed without the app running again', async () => {
    const { widget } = await startHeadlessApp(
      { sessions: [buildSleepSession('07:00', '08:00')] },
      '08:00',
    );
    expect(widget.getEntryAt(parseTime('14:00')).hint).toBe('Window has passed');
  });

  test('is not written for a change that it does not show', async () => {
    const { runtime, widget } = await startHeadlessApp();
    const writeSnapshot = jest.spyOn(widget, 'writeSnapshot');
    await runtime.store.actions.updateSettings({ theme: 'dark' });
    await waitForUpdates();
    expect(writeSnapshot).not.toHaveBeenCalled();
  });

  test('is left alone while the storage is unreadable', async () => {
    const device = await createDevice();
    device.keyValueStore.failReads();
    await (await launchHeadlessApp(device)).runtime.handsFree.refresh();
    expect(device.widget.snapshot).toBeNull();
  });

  test('is written again at the next update after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await startHeadlessApp();
    jest.spyOn(app.widget, 'writeSnapshot').mockRejectedValueOnce(new Error());
    await app.tapStart('13:00');
    await app.runtime.store.actions.updateSettings({ theme: 'dark' });
    await waitForUpdates();
    expect(app.widget.snapshot.entries[0].headline).toBe('Napping');
  });
});

describe('a Live Activity', () => {
  async function startTwinNaps() {
    const app = await startHeadlessApp({ babies: TWINS });
    await app.tapStart('13:00', BABY_ID);
    await app.tapStart('13:05', TWIN_ID);
    return app;
  }

  test('runs for each sleeping twin', async () => {
    expect((await startTwinNaps()).liveActivities.running).toMatchObject([
      {
        title: 'Mila',
        url: `napling://home/${BABY_ID}`,
        entry: { sleepStart: parseTime('13:00') },
      },
      {
        title: 'Theo',
        url: `napling://home/${TWIN_ID}`,
        entry: { sleepStart: parseTime('13:05') },
      },
    ]);
  });

  test('ends with its own session only', async () => {
    const app = await startTwinNaps();
    await app.tapEnd('13:40', BABY_ID);
    expect(app.liveActivities.running).toMatchObject([{ title: 'Theo' }]);
  });

  test('follows a corrected start', async () => {
    const app = await startTwinNaps();
    await app.runtime.store.actions.updateSession(app.getSessions()[0], {
      start: parseTime('12:45'),
    });
    await waitForUpdates();
    expect(app.liveActivities.running[0].entry.sleepStart).toBe(parseTime('12:45'));
  });
});

describe('a background refresh', () => {
  test('resolves with the widget written, in a process that has only just started', async () => {
    const device = await createDevice();
    const runtime = startRuntime(device);
    await runtime.handsFree.refresh();
    runtime.stop();
    expect(device.widget.snapshot.title).toBe('Mila');
  });

  test('resolves with the notification of a nap that the sync brought', async () => {
    const { runtime, notifier } = await startHeadlessApp({ settings: { notifyEnabled: true } });
    const syncNow = () =>
      runtime.store.actions.addSession(BABY_ID, buildSleepSession('11:00', '11:45'));
    await refreshInBackground({ ...runtime, sync: { syncNow } });
    expect(notifier.scheduled).toMatchObject([{ at: parseTime('12:50') }]);
  });
});

test('deleting all data leaves nothing outside the app', async () => {
  const sessions = [
    buildSleepSession('11:00', '11:45'),
    buildSleepSession('11:30', null, { babyId: TWIN_ID }),
  ];
  const app = await startHeadlessApp({
    babies: TWINS,
    sessions,
    settings: { notifyEnabled: true },
  });
  app.notifier.deliverAll();
  await app.returnToForeground();
  app.voice.queue = [{ id: 'command', kind: 'nap', at: parseTime('12:00'), babyId: BABY_ID }];

  await app.runtime.deleteAllData();

  expect(app.notifier).toMatchObject({ scheduled: [], delivered: [] });
  expect(app.liveActivities.running).toEqual([]);
  expect(app.voice.queue).toEqual([]);
  expect(app.widget.snapshot).toMatchObject({ babyId: null, title: 'Napling' });
});
