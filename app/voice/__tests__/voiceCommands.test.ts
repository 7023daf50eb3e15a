import { BABY_ID, buildSleepSession, parseTime } from '@/test/builders';
import { TWIN_ID, TWINS } from '@/test/handsFree/builders';
import { startHeadlessApp } from '@/test/handsFree/headlessApp';

const NOON = parseTime('12:00');

test.each(['02:00', '10:00', '18:00', '23:50'])('"start nap" starts a nap at %s', async (time) => {
  const app = await startHeadlessApp({}, time);
  expect(await app.voice.speakCommand('nap', parseTime(time))).toBe('Started Mila’s nap.');
  expect(app.getSessions()).toMatchObject([
    { kind: 'nap', source: 'voice', start: parseTime(time), end: null },
  ]);
});

test('"start night sleep" starts a night', async () => {
  const app = await startHeadlessApp();
  expect(await app.voice.speakCommand('night', NOON)).toBe('Started Mila’s night sleep.');
  expect(app.getSessions()).toMatchObject([{ kind: 'night', source: 'voice' }]);
});

test('starts a nap while the app is in the background', async () => {
  const app = await startHeadlessApp();
  app.appLifecycle.setForeground(false);
  await app.voice.speakCommand('nap', NOON);
  expect(app.getSessions()).toHaveLength(1);
});

test('starts one nap for two commands that arrive together', async () => {
  const { voice } = await startHeadlessApp();
  const replies = await Promise.all([
    voice.speakCommand('nap', NOON),
    voice.speakCommand('nap', NOON),
  ]);
  expect(replies).toEqual(['Started Mila’s nap.', 'Mila is already asleep.']);
});

test('does not bring back a deleted nap when its command is delivered again', async () => {
  const app = await startHeadlessApp();
  const command = { id: 'command', kind: 'nap', at: NOON, babyId: null };
  await app.voice.deliverCommand(command);
  await app.runtime.store.actions.deleteSession(app.getSessions()[0]);
  await app.voice.deliverCommand(command);
  expect(app.getSessions()).toEqual([]);
});

test('asks for a baby when there is none', async () => {
  const { voice } = await startHeadlessApp({ babies: [] });
  expect(await voice.speakCommand('nap', NOON)).toBe('Open Napling to add your baby first.');
});

test('starts the nap of the selected baby, and names that baby', async () => {
  const app = await startHeadlessApp({ babies: TWINS, settings: { selectedBabyId: TWIN_ID } });
  expect(await app.voice.speakCommand('nap', NOON)).toBe('Started Theo’s nap.');
  expect([app.getSessions(BABY_ID).length, app.getSessions(TWIN_ID).length]).toEqual([0, 1]);
});

test('replies only after the notification, the widget and the Live Activity are updated', async () => {
  const app = await startHeadlessApp({
    sessions: [buildSleepSession('11:00', '11:45')],
    settings: { notifyEnabled: true },
  });
  await app.voice.speakCommand('nap', NOON);
  expect(app.notifier.scheduled).toEqual([]);
  expect(app.widget.getEntryAt(NOON).headline).toBe('Napping');
  expect(app.liveActivities.running).toHaveLength(1);
});
