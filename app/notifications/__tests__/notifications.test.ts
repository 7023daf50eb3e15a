import { BABY_ID, buildSleepSession, parseTime } from '@/test/builders';
import { TWIN_ID, TWINS } from '@/test/handsFree/builders';
import { startHeadlessApp, waitForUpdates } from '@/test/handsFree/headlessApp';

const settings = { notifyEnabled: true, leadMin: 10 };

async function endNapAtTen(seed) {
  const app = await startHeadlessApp(
    { settings, sessions: [buildSleepSession('09:00', null)], ...seed },
    '09:30',
  );
  await app.tapEnd('10:00');
  return app;
}

async function changeSettings(app, patch) {
  await app.runtime.store.actions.updateSettings(patch);
  await waitForUpdates();
}

test('schedules one notification that names the baby and the window', async () => {
  const { notifier } = await endNapAtTen();
  expect(notifier.scheduled).toEqual([
    { at: parseTime('11:05'), body: 'Mila’s next nap window is 11:15 – 12:00.', babyId: BABY_ID },
  ]);
});

test('cancels the notification when the next sleep starts', async () => {
  const app = await endNapAtTen();
  await app.tapStart('10:50');
  expect(app.notifier.scheduled).toEqual([]);
});

test.each([
  [0, '11:15'],
  [30, '10:45'],
])('replaces the notification when leadMin becomes %i', async (leadMin, expectedTime) => {
  const app = await endNapAtTen();
  await changeSettings(app, { leadMin });
  expect(app.notifier.scheduled).toMatchObject([{ at: parseTime(expectedTime) }]);
});

test('replaces the notification when the last wake is corrected', async () => {
  const app = await endNapAtTen();
  await app.runtime.store.actions.updateSession(app.getSessions()[0], { end: parseTime('09:40') });
  await waitForUpdates();
  expect(app.notifier.scheduled).toMatchObject([{ at: parseTime('10:45') }]);
});

test('cancels the notification when reminders are turned off', async () => {
  const app = await endNapAtTen();
  await changeSettings(app, { notifyEnabled: false });
  expect(app.notifier.scheduled).toEqual([]);
});

test.each(['09:06', '09:30', '14:00'])(
  'schedules nothing at %s for a window that opens at 09:15',
  async (time) => {
    const app = await startHeadlessApp(
      { settings, sessions: [buildSleepSession('07:00', '08:00')] },
      time,
    );
    expect(app.notifier.scheduled).toEqual([]);
  },
);

test('schedules nothing for a waking in the night', async () => {
  const night = buildSleepSession('2027-01-08 19:30', null, { kind: 'night' });
  const app = await startHeadlessApp({ settings, sessions: [night] }, '01:00');
  await app.tapEnd('03:00');
  expect(app.notifier.scheduled).toEqual([]);
});

test('keeps a notification for each twin', async () => {
  const app = await startHeadlessApp({ settings, babies: TWINS });
  await app.tapStart('13:00', BABY_ID);
  await app.tapStart('13:05', TWIN_ID);
  await app.tapEnd('13:40', BABY_ID);
  await app.tapEnd('14:00', TWIN_ID);
  expect(app.notifier.scheduled).toEqual([
    { at: parseTime('14:45'), body: 'Mila’s next nap window is 14:55 – 15:40.', babyId: BABY_ID },
    { at: parseTime('15:05'), body: 'Theo’s next nap window is 15:15 – 16:00.', babyId: TWIN_ID },
  ]);
});

test('rewrites the text when the clock format changed while the app was away', async () => {
  const app = await endNapAtTen();
  app.locale.clockFormat = '12h';
  await app.returnToForeground();
  expect(app.notifier.scheduled[0].body).toBe('Mila’s next nap window is 11:15 am – 12:00 pm.');
});

test('leaves a late notification alone during a background refresh', async () => {
  const app = await endNapAtTen();
  app.clock.setNow(parseTime('11:10'));
  await app.runtime.handsFree.refresh();
  expect(app.notifier.scheduled).toHaveLength(1);
});
