import { BABY_ID, buildBaby, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildShare, openSyncedTestStore, openTestStore } from '@/test/testStore';

const nap = buildSleepSession('2026-10-01 09:00', '2026-10-01 10:00');
const feed = buildFeed('10:05');
const membership = {
  babyId: BABY_ID,
  userId: 'user-1',
  role: 'partner',
  joinedAt: parseTime('08:00'),
};

test('the account survives a restart', async () => {
  const store = await openTestStore();
  const account = { userId: 'user-1', email: 'ana@example.com' };
  await store.sync.setAccount(account);
  expect((await store.restartApp()).getState().account).toEqual(account);
});

test('a joined baby appears with its earlier pages once its record is pulled', async () => {
  const store = await openTestStore({ babies: [] });
  await store.sync.saveMembership(membership);
  await store.exchangeChanges({ sessions: [nap], hasMore: true });
  const restarted = await store.restartApp();
  expect(restarted.getState().logs).toEqual([]);
  await restarted.exchangeChanges({ baby: buildBaby() });
  expect(restarted.getLog().sessions).toEqual([nap]);
});

test.each([
  ['is live', {}],
  ['was gone', { isGone: true, isKeptLocal: true }],
  ['belonged to another account', { userId: 'user-2' }],
])('a saved membership replaces a share that %s, and keeps its cursor', async (_, overrides) => {
  const store = await openSyncedTestStore({ shares: [buildShare(overrides)] });
  await store.sync.saveMembership(membership);
  expect(store.getState().shares[BABY_ID]).toEqual({
    ...membership,
    cursor: 'cursor-1',
    lastSyncedAt: null,
    isGone: false,
  });
});

test('a share that is gone keeps its local copy', async () => {
  const store = await openSyncedTestStore({ sessions: [nap] });
  await store.sync.markShareGone(BABY_ID);
  expect(store.getState()).toMatchObject({
    logs: [{ sessions: [nap] }],
    shares: { [BABY_ID]: { isGone: true } },
  });
});

test('the choice to keep a baby on this phone survives a restart', async () => {
  const store = await openSyncedTestStore();
  await store.sync.keepBabyLocal(BABY_ID);
  const { shares } = (await store.restartApp()).getState();
  expect(shares[BABY_ID]).toMatchObject({ isGone: true, isKeptLocal: true });
});

test('sharing a baby for the first time keeps its id and marks everything pending', async () => {
  const store = await openTestStore({ sessions: [nap], feeds: [feed], syncStatus: 'synced' });
  expect(await store.sync.shareBaby(BABY_ID, 'user-1')).toBe(BABY_ID);
  expect(store.getState()).toMatchObject({
    pendingCounts: { [BABY_ID]: 3 },
    shares: { [BABY_ID]: { userId: 'user-1', role: 'owner', cursor: null } },
  });
});

test('sharing a baby that is already shared changes nothing', async () => {
  const store = await openSyncedTestStore({ sessions: [nap] });
  const state = store.getState();
  await store.sync.shareBaby(BABY_ID, 'user-1');
  expect(store.getState()).toBe(state);
});

test.each([
  ['is gone', { isGone: true }],
  ['belongs to another account', { userId: 'user-2' }],
])('a baby whose share %s is uploaded whole under a new id', async (_, overrides) => {
  const shares = [buildShare(overrides)];
  const store = await openSyncedTestStore({ sessions: [nap], feeds: [feed], shares });
  const babyId = await store.sync.shareBaby(BABY_ID, 'user-1');
  expect(store.getLog(BABY_ID)).toBeNull();
  expect(await store.sync.getOutgoingChanges(babyId, 1000)).toEqual({
    babyId,
    cursor: null,
    baby: buildBaby({ id: babyId }),
    sessions: [{ ...nap, babyId }],
    feeds: [{ ...feed, babyId }],
  });
});

test('the selection and the note follow a baby to its new id', async () => {
  const store = await openSyncedTestStore({
    shares: [buildShare({ isGone: true })],
    settings: { selectedBabyId: BABY_ID, handoffNotes: { [BABY_ID]: 'Blue blanket' } },
  });
  const babyId = await store.sync.shareBaby(BABY_ID, 'user-1');
  const { selectedBabyId, handoffNotes } = store.getState().settings;
  expect([selectedBabyId, handoffNotes]).toEqual([babyId, { [babyId]: 'Blue blanket' }]);
});

test('moving entries puts them in the outbox of the shared baby and removes the other', async () => {
  const store = await openSyncedTestStore({
    babies: [buildBaby(), buildBaby({ id: 'duplicate' })],
    sessions: [{ ...nap, babyId: 'duplicate' }],
    feeds: [{ ...feed, babyId: 'duplicate' }],
  });
  await store.sync.moveEntries('duplicate', BABY_ID);
  expect(store.getLog('duplicate')).toBeNull();
  const outgoing = await store.sync.getOutgoingChanges(BABY_ID, 1000);
  expect(outgoing).toMatchObject({ baby: null, sessions: [nap], feeds: [feed] });
});

test('refuses to move the entries of a baby into itself', async () => {
  const store = await openSyncedTestStore({ sessions: [nap] });
  await expect(store.sync.moveEntries(BABY_ID, BABY_ID)).rejects.toThrow('must differ');
  expect(store.getLog().sessions).toEqual([nap]);
});
