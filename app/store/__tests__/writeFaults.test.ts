import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import { BABY_ID, buildBaby, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildShare, openSyncedTestStore } from '@/test/testStore';

const november = buildSleepSession('2026-11-30 23:00', '2026-12-01 01:00');
const december = buildSleepSession('2026-12-01 09:00', '2026-12-01 10:00');
const january = buildSleepSession('2027-01-01 00:30', '2027-01-01 06:00');
const SESSIONS = [november, december, january];
const FEEDS = [buildFeed('2026-12-01 10:05')];

const newRecords = {
  sessions: [
    buildSleepSession('2026-11-05 09:00', '2026-11-05 10:00'),
    buildSleepSession('09:00', '10:00'),
  ],
  feeds: [buildFeed('2026-12-05 10:05'), buildFeed('10:05')],
};

/** Two sessions trade months, so each month's write both gains a record and loses one. */
const changedRecords = {
  sessions: [
    { ...november, start: parseTime('2026-12-01 00:10'), updatedAt: parseTime('12:00') },
    { ...december, start: parseTime('2026-11-30 22:00'), updatedAt: parseTime('12:00') },
    ...newRecords.sessions,
  ],
  feeds: newRecords.feeds,
};
const renamedBaby = buildBaby({ name: 'Milena', updatedAt: parseTime('12:00') });
const backup = { ...changedRecords, babies: [renamedBaby], settings: DEFAULT_SETTINGS };

const OPERATIONS = [
  { name: 'Start', writeCount: 1, run: (store) => store.tapStart('13:00') },
  {
    name: 'End',
    writeCount: 2,
    openSessions: [buildSleepSession('13:00', null)],
    run: (store) => store.tapEnd('14:00'),
  },
  {
    name: 'End with a duplicate in the next month',
    writeCount: 3,
    openSessions: ['2027-01-31 23:55', '2027-02-01 00:05'].map((t) => buildSleepSession(t, null)),
    run: (store) => store.tapEnd('2027-02-01 06:00'),
  },
  {
    name: 'an edit across months',
    writeCount: 2,
    run: (store) => store.actions.updateSession(january, { start: parseTime('2026-12-31 20:00') }),
  },
  {
    name: 'a pull',
    writeCount: 8,
    run(store) {
      const isBehind = store.getState().shares[BABY_ID].cursor === 'cursor-1';
      return store.exchangeChanges(isBehind ? { ...changedRecords, baby: renamedBaby } : {});
    },
  },
  {
    name: 'an import',
    writeCount: 4,
    run: (store) => store.actions.importRecords(BABY_ID, newRecords),
  },
  { name: 'a restore', writeCount: 8, run: (store) => store.actions.restoreBackup(backup) },
];

/** What the user and the server can observe, without the ids that each run generates. */
function getContents(store) {
  const { baby, sessions, feeds } = store.getLog();
  return {
    name: baby.name,
    sessions: sessions.map(({ start, end }) => ({ start, end })),
    feedTimes: feeds.map(({ time }) => time),
    pendingCount: store.getState().pendingCounts[BABY_ID],
    cursor: store.getState().shares[BABY_ID].cursor,
  };
}

describe.each(OPERATIONS)('$name', ({ writeCount, openSessions = [], run }) => {
  const writeIndexes = Array.from({ length: writeCount }, (_, index) => index);

  async function runWithFault(fault) {
    const sessions = [...SESSIONS, ...openSessions];
    const store = await openSyncedTestStore({ sessions, feeds: FEEDS });
    store.keyValueStore.writeCount = 0;
    store.keyValueStore.failWrites(fault);
    const [{ status }] = await Promise.allSettled([run(store)]);
    store.keyValueStore.recover();
    return { store, isConfirmed: status === 'fulfilled' };
  }

  let faultFreeStore;
  beforeAll(async () => {
    faultFreeStore = (await runWithFault({ failureCount: 0 })).store;
  });

  test(`takes ${writeCount} writes`, () => {
    expect(faultFreeStore.keyValueStore.writeCount).toBe(writeCount);
  });

  test.each(writeIndexes)('after write %i fails, the state shows what is stored', async (index) => {
    const { store } = await runWithFault({ afterCount: index, failureCount: 1 });
    expect(getContents(await store.restartApp())).toEqual(getContents(store));
  });

  test.each(writeIndexes)('after write %i fails, a retry completes it', async (index) => {
    const { store, isConfirmed } = await runWithFault({ afterCount: index, failureCount: 1 });
    if (!isConfirmed) await run(store);
    expect(getContents(await store.restartApp())).toEqual(getContents(faultFreeStore));
  });

  test.each(writeIndexes)('a kill before write %i keeps each earlier record', async (index) => {
    const { store } = await runWithFault({ afterCount: index });
    const { sessions, feeds } = (await store.restartApp()).getLog();
    const expectedIds = [...SESSIONS, ...openSessions.slice(0, 1), ...FEEDS].map(({ id }) => id);
    const ids = [...sessions, ...feeds].map(({ id }) => id);
    expect(ids.filter((id) => expectedIds.includes(id)).sort()).toEqual(expectedIds.sort());
  });

  test.each(writeIndexes)('after a kill before write %i, a repeat completes it', async (index) => {
    const { store, isConfirmed } = await runWithFault({ afterCount: index });
    const restarted = await store.restartApp();
    if (!isConfirmed) await run(restarted);
    expect(getContents(restarted)).toEqual(getContents(faultFreeStore));
  });
});

test('an outdated copy left by a kill does not outlive its dropped record', async () => {
  const store = await openSyncedTestStore({ sessions: [buildSleepSession('13:00', null)] });
  store.keyValueStore.failWrites({ afterCount: 1 });
  await store.tapEnd('14:00');
  store.keyValueStore.recover();
  const restarted = await store.restartApp();
  await restarted.exchangeChanges();
  await restarted.sync.restartPull(BABY_ID);
  await restarted.exchangeChanges();
  expect((await restarted.restartApp()).getLog().sessions).toEqual([]);
});

describe.each([0, 1, 2, 3, 4, 5, 6, 7, 8])('a kill before write %i of a new baby id', (index) => {
  async function restartAfterKill() {
    const shares = [buildShare({ isGone: true })];
    const store = await openSyncedTestStore({ sessions: SESSIONS, shares });
    store.keyValueStore.failWrites({ afterCount: index });
    await expect(store.sync.shareBaby(BABY_ID, 'user-1')).rejects.toThrow();
    store.keyValueStore.recover();
    return store.restartApp();
  }

  test('leaves only whole copies', async () => {
    const { logs } = (await restartAfterKill()).getState();
    expect(new Set(logs.map(({ sessions }) => sessions.length))).toEqual(new Set([3]));
  });

  test('leaves one copy after a repeat', async () => {
    const store = await restartAfterKill();
    const babyId = await store.sync.shareBaby(BABY_ID, 'user-1');
    expect(store.getState().pendingCounts).toEqual({ [babyId]: 4 });
  });
});
