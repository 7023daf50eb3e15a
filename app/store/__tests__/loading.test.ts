import { BABY_ID, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { openTestStore, seedTestStore } from '@/test/testStore';

const oldNap = buildSleepSession('2026-10-01 09:00', '2026-10-01 10:00');
const recentNap = buildSleepSession('2026-12-26 09:00', '2026-12-26 10:00');

test('publishes the recent history before the rest', async () => {
  const store = await seedTestStore({ sessions: [oldNap, recentNap] });
  const states = [];
  store.subscribe(({ loadStatus, logs }) => states.push([loadStatus, logs[0].sessions]));
  await store.actions.load();
  await store.actions.waitForFullLoad();
  expect(states).toEqual([
    ['recentLoaded', [recentNap]],
    ['fullyLoaded', [oldNap, recentNap]],
  ]);
});

test('an open session survives a kill', async () => {
  const store = await openTestStore();
  const started = await store.tapStart('13:00');
  expect((await store.restartApp()).getLog().openSession).toEqual(started.value);
});

test('the recent history includes an open session that is months old', async () => {
  const open = buildSleepSession('2026-10-02 09:00', null);
  const store = await seedTestStore({ sessions: [oldNap, open] });
  await store.actions.load();
  expect(store.getLog().sessions).toEqual([open]);
});

test('a write to a month that is not loaded keeps its other records', async () => {
  const store = await seedTestStore({ feeds: [buildFeed('2026-10-01 09:00')] });
  await store.actions.addFeed(BABY_ID, buildFeed('2026-10-02 09:00'));
  expect((await store.restartApp()).getLog().feeds).toHaveLength(2);
});

test('finds an overlap with a night from a month that is not loaded', async () => {
  const night = buildSleepSession('2026-10-31 19:30', '2026-11-01 06:00');
  const store = await seedTestStore({ sessions: [night] });
  const fields = buildSleepSession('2026-11-01 05:00', '2026-11-01 07:00');
  expect((await store.actions.addSession(BABY_ID, fields)).error).toEqual({ overlap: night });
});

test('a backup waits for the whole history', async () => {
  const store = await seedTestStore({ sessions: [oldNap, recentNap] });
  expect((await store.actions.createBackup()).sessions).toEqual([oldNap, recentNap]);
});

test('a failed read is reported, and loading again recovers', async () => {
  const store = await seedTestStore({ sessions: [recentNap] });
  store.keyValueStore.failReads();
  await store.actions.load();
  expect(store.getState().loadStatus).toBe('failed');
  store.keyValueStore.recover();
  await store.actions.load();
  expect(store.getLog().sessions).toEqual([recentNap]);
});

test('writes nothing while the storage cannot be read', async () => {
  const store = await seedTestStore({ settings: { theme: 'dark' } });
  const { writeCount } = store.keyValueStore;
  store.keyValueStore.failReads();
  await expect(store.actions.updateSettings({ leadMin: 5 })).rejects.toThrow();
  expect(store.keyValueStore.writeCount).toBe(writeCount);
});

test('a failed read of older history is reported, and can be repeated', async () => {
  const store = await seedTestStore({ sessions: [oldNap, recentNap] });
  await store.actions.load();
  store.keyValueStore.failReads();
  await expect(store.actions.createBackup()).rejects.toThrow('Simulated read failure');
  expect(store.getState().loadStatus).toBe('historyFailed');
  store.keyValueStore.recover();
  await store.actions.waitForFullLoad();
  expect(store.getLog().sessions).toEqual([oldNap, recentNap]);
});

test('concurrent writes to one month all land', async () => {
  const store = await openTestStore();
  const feeds = ['08:00', '09:00', '10:00'].map((time) => buildFeed(time));
  await Promise.all(feeds.map((feed) => store.actions.addFeed(BABY_ID, feed)));
  expect((await store.restartApp()).getLog().feeds).toHaveLength(3);
});

test('Start and End write only the open sessions and the current month', async () => {
  const store = await openTestStore({ sessions: [oldNap, recentNap] });
  const setItem = jest.spyOn(store.keyValueStore, 'setItem');
  await store.tapStart('13:00');
  await store.tapEnd('14:00');
  const partitions = setItem.mock.calls.map(([key]) => key.split('/').at(-1));
  expect(partitions).toEqual(['open', '2027-01', 'open']);
});

test('a new feed keeps the identity of the sessions', async () => {
  const store = await openTestStore({ sessions: [recentNap] });
  const { sessions } = store.getLog();
  await store.actions.addFeed(BABY_ID, buildFeed('10:00'));
  expect(store.getLog().sessions).toBe(sessions);
});

test('a session that moves month is stored once', async () => {
  const store = await openTestStore({ sessions: [oldNap] });
  await store.actions.updateSession(oldNap, { start: parseTime('2026-09-30 23:00') });
  const keys = [...store.keyValueStore.values]
    .filter(([, text]) => text.includes(oldNap.id))
    .map(([key]) => key);
  expect(keys).toEqual([`babies/${BABY_ID}/sessions/2026-09`]);
});
