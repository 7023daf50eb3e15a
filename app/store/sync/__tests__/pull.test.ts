import { getCoveredMin } from '@/app/domain/intervals';
import { BABY_ID, buildBaby, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildIncomingChanges, openSyncedTestStore } from '@/test/testStore';

const nap = buildSleepSession('09:00', '10:00');

test.each([
  ['newer', 1, 'fussy'],
  ['equally old', 0, 'fussy'],
  ['older', -1, null],
])('after an incoming version that is %s, the later one stands', async (_, offsetMs, expected) => {
  const store = await openSyncedTestStore({ sessions: [nap] });
  const incoming = { ...nap, mood: 'fussy', updatedAt: nap.updatedAt + offsetMs };
  await store.exchangeChanges({ sessions: [incoming] });
  expect(store.getLog().sessions[0].mood).toBe(expected);
});

test('pulled records keep their updatedAt and stay out of the outbox', async () => {
  const store = await openSyncedTestStore();
  const records = { baby: buildBaby({ name: 'Jo' }), sessions: [nap], feeds: [buildFeed('10:05')] };
  await store.exchangeChanges(records);
  expect(store.getState()).toMatchObject({ logs: [records], pendingCounts: { [BABY_ID]: 0 } });
});

test('an incoming tombstone removes an open session', async () => {
  const open = buildSleepSession('13:00', null);
  const store = await openSyncedTestStore({ sessions: [open] });
  const tombstone = { ...open, deleted: true, updatedAt: parseTime('13:01') };
  await store.exchangeChanges({ sessions: [tombstone] });
  expect(store.getLog()).toMatchObject({ sessions: [], openSession: null });
});

test('keeps both of two closed sessions that overlap', async () => {
  const store = await openSyncedTestStore({ sessions: [buildSleepSession('19:50', '20:36')] });
  await store.exchangeChanges({ sessions: [buildSleepSession('20:35', '21:10')] });
  expect(store.getLog().sessions).toHaveLength(2);
  expect(getCoveredMin(store.getLog().sessions)).toBe(80);
});

test.each([
  [true, null],
  [false, parseTime('18:00')],
])('a page with hasMore %s stores its cursor, and the time if last', async (hasMore, expected) => {
  const store = await openSyncedTestStore({}, '18:00');
  await store.exchangeChanges({ cursor: 'cursor-7', hasMore });
  const share = (await store.restartApp()).getState().shares[BABY_ID];
  expect(share).toMatchObject({ cursor: 'cursor-7', lastSyncedAt: expected });
});

test('keeps the former cursor when the records cannot be stored', async () => {
  const store = await openSyncedTestStore();
  store.keyValueStore.failWrites({ failureCount: 1 });
  await expect(store.exchangeChanges({ sessions: [nap] })).rejects.toThrow();
  expect(store.getState().shares[BABY_ID].cursor).toBe('cursor-1');
});

test.each([
  ['the baby was removed', (store) => store.actions.removeBaby(BABY_ID)],
  ['all data was deleted', (store) => store.actions.deleteAllData()],
  ['the cursor was reset', (store) => store.sync.restartPull(BABY_ID)],
])('writes nothing for a response that arrives after %s', async (_, interfere) => {
  const store = await openSyncedTestStore();
  const sent = await store.sync.getOutgoingChanges(BABY_ID, 1000);
  await interfere(store);
  const { writeCount } = store.keyValueStore;
  await store.sync.applyIncomingChanges(sent, buildIncomingChanges({ sessions: [nap] }));
  expect(store.keyValueStore.writeCount).toBe(writeCount);
});

describe('after the cursor expired', () => {
  const erased = buildSleepSession('2026-10-01 09:00', '2026-10-01 10:00');

  async function openExpiredStore() {
    const store = await openSyncedTestStore({ sessions: [erased, nap] });
    await store.sync.restartPull(BABY_ID);
    return store;
  }

  test('drops nothing before the last page', async () => {
    const store = await openExpiredStore();
    await store.exchangeChanges({ sessions: [nap], hasMore: true });
    expect(store.getLog().sessions).toEqual([erased, nap]);
  });

  test('the last page drops what no page held, even across a restart', async () => {
    const store = await openExpiredStore();
    await store.exchangeChanges({ sessions: [nap], hasMore: true });
    const restarted = await store.restartApp();
    await restarted.exchangeChanges();
    expect((await restarted.actions.createBackup()).sessions).toEqual([nap]);
  });

  test('keeps a record that was edited during the pull', async () => {
    const store = await openExpiredStore();
    const sent = await store.sync.getOutgoingChanges(BABY_ID, 1000);
    await store.actions.updateSession(erased, { mood: 'calm' });
    await store.sync.applyIncomingChanges(sent, buildIncomingChanges());
    expect(store.getLog().sessions).toMatchObject([{ id: erased.id }]);
  });

  test('sends again a record of which the server has an older version', async () => {
    const store = await openExpiredStore();
    await store.exchangeChanges({ sessions: [{ ...nap, updatedAt: nap.updatedAt - 1 }] });
    expect((await store.sync.getOutgoingChanges(BABY_ID, 1000)).sessions).toEqual([nap]);
  });

  test('drops nothing if the push is restarted meanwhile', async () => {
    const store = await openExpiredStore();
    await store.sync.restartPush(BABY_ID);
    await store.exchangeChanges();
    expect(store.getLog().sessions).toEqual([erased, nap]);
  });
});
