import { BABY_ID, buildBaby, buildFeed, buildSleepSession } from '@/test/builders';
import { buildIncomingChanges, openSyncedTestStore } from '@/test/testStore';

const nap = buildSleepSession('2026-10-01 09:00', '2026-10-01 10:00');
const feeds = [buildFeed('10:05'), buildFeed('13:05')];
const openPendingStore = () =>
  openSyncedTestStore({ sessions: [nap], feeds, syncStatus: 'pending' });

test('an edit stays in the outbox across a restart', async () => {
  const store = await openSyncedTestStore({ sessions: [nap], feeds });
  await store.actions.updateSession(nap, { mood: 'calm' });
  const outgoing = await (await store.restartApp()).sync.getOutgoingChanges(BABY_ID, 1000);
  expect(outgoing).toMatchObject({
    cursor: 'cursor-1',
    baby: null,
    sessions: [{ id: nap.id, mood: 'calm' }],
    feeds: [],
  });
});

test('the record limit counts the baby, the sessions and the feeds together', async () => {
  const store = await openPendingStore();
  const outgoing = await store.sync.getOutgoingChanges(BABY_ID, 3);
  expect(outgoing).toMatchObject({ baby: buildBaby(), sessions: [nap], feeds: [feeds[0]] });
});

test('a response empties the outbox', async () => {
  const store = await openPendingStore();
  await store.exchangeChanges();
  expect((await store.restartApp()).getState().pendingCounts).toEqual({ [BABY_ID]: 0 });
});

test('a response that echoes the sent records keeps the identity of the logs', async () => {
  const store = await openPendingStore();
  const { logs } = store.getState();
  await store.exchangeChanges({ baby: buildBaby(), sessions: [nap], feeds });
  expect(store.getState().logs).toBe(logs);
});

test('a record that is edited while its request is in flight stays pending', async () => {
  const store = await openPendingStore();
  const sent = await store.sync.getOutgoingChanges(BABY_ID, 1000);
  await store.actions.updateSession(nap, { mood: 'calm' });
  await store.sync.applyIncomingChanges(sent, buildIncomingChanges({ sessions: [nap] }));
  const outgoing = await store.sync.getOutgoingChanges(BABY_ID, 1000);
  expect(outgoing).toMatchObject({ sessions: [{ mood: 'calm' }], feeds: [] });
});

test('a rejected record leaves the outbox, stays in the log and is listed', async () => {
  const store = await openPendingStore();
  await store.exchangeChanges({ rejectedIds: [nap.id] });
  const restarted = await store.restartApp();
  expect(restarted.getState()).toMatchObject({
    logs: [{ sessions: [nap] }],
    pendingCounts: { [BABY_ID]: 0 },
    rejectedCounts: { [BABY_ID]: 1 },
  });
  expect((await restarted.sync.getRejectedRecords(BABY_ID)).sessions).toEqual([nap]);
});

test('an edit puts a rejected record back in the outbox', async () => {
  const store = await openPendingStore();
  await store.exchangeChanges({ rejectedIds: [nap.id] });
  await store.actions.updateSession(nap, { mood: 'calm' });
  expect(store.getState()).toMatchObject({
    pendingCounts: { [BABY_ID]: 1 },
    rejectedCounts: { [BABY_ID]: 0 },
  });
});

test('restarting the push sends everything from a null cursor, including tombstones', async () => {
  const sessions = [{ ...nap, deleted: true }];
  const store = await openSyncedTestStore({ sessions, feeds });
  await store.sync.restartPush(BABY_ID);
  const outgoing = await store.sync.getOutgoingChanges(BABY_ID, 1000);
  expect(outgoing).toEqual({ babyId: BABY_ID, cursor: null, baby: buildBaby(), sessions, feeds });
});

test('accepted records are sent again when the first cursor was not stored', async () => {
  const store = await openSyncedTestStore({ sessions: [nap] });
  await store.sync.restartPush(BABY_ID);
  store.keyValueStore.failWrites({ afterCount: 2, failureCount: 1 });
  await expect(store.exchangeChanges()).rejects.toThrow('Simulated write failure');
  const outgoing = await store.sync.getOutgoingChanges(BABY_ID, 1000);
  expect(outgoing).toMatchObject({ cursor: null, baby: buildBaby(), sessions: [nap] });
});
