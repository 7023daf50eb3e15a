import { BABY_ID, buildSleepSession, parseTime } from '@/test/builders';
import { openSyncedTestStore } from '@/test/testStore';

import { getOpenSessionOverlap } from '../selectors';

const open = buildSleepSession('13:00', null);
const getOverlap = (store) => getOpenSessionOverlap(store.getState(), BABY_ID);

async function pullOpenSessionBeside(localSession) {
  const store = await openSyncedTestStore({ sessions: [localSession] });
  await store.exchangeChanges({ sessions: [open] });
  return store;
}

describe('two phones started the same sleep', () => {
  const duplicate = buildSleepSession('13:02', null);

  test('it reads as one open session from the earlier start, without an edit', async () => {
    const store = await pullOpenSessionBeside(duplicate);
    expect(store.getState()).toMatchObject({
      logs: [{ sessions: [open], openSession: open }],
      openSessionOverlaps: [],
      pendingCounts: { [BABY_ID]: 0 },
    });
  });

  test('End closes the earlier one and tombstones the other', async () => {
    const store = await pullOpenSessionBeside(duplicate);
    await store.tapEnd('14:00');
    expect((await store.sync.getOutgoingChanges(BABY_ID, 10)).sessions).toMatchObject([
      { id: duplicate.id, deleted: true },
      { id: open.id, deleted: false, end: parseTime('14:00') },
    ]);
  });

  test('deleting it leaves the baby awake', async () => {
    const store = await pullOpenSessionBeside(duplicate);
    await store.actions.deleteSession(open);
    expect(store.getLog().sessions).toEqual([]);
  });

  test('moving its start back keeps it one session', async () => {
    const store = await pullOpenSessionBeside(duplicate);
    await store.actions.updateSession(open, { start: parseTime('12:30') });
    expect(store.getLog().sessions).toMatchObject([{ start: parseTime('12:30') }]);
  });
});

describe.each([
  ['a closed one', '16:00'],
  ['an open one', null],
])('an open session overlaps %s', (_, otherEnd) => {
  const other = buildSleepSession('15:00', otherEnd);

  test('the state names both', async () => {
    const store = await pullOpenSessionBeside(other);
    expect(getOverlap(store)).toEqual({ openSession: open, otherSession: other });
  });

  test('"same sleep" leaves one session from the earlier start', async () => {
    const store = await pullOpenSessionBeside(other);
    await store.actions.mergeSessions(open, other);
    expect(store.getLog().sessions).toMatchObject([{ start: parseTime('13:00'), end: other.end }]);
  });

  test('"has ended" closes it and keeps the other', async () => {
    const store = await pullOpenSessionBeside(other);
    await store.actions.updateSession(open, { end: parseTime('14:00') });
    expect(store.getLog().sessions).toMatchObject([{ end: parseTime('14:00') }, other]);
  });

  test('"still going" changes no session and is remembered', async () => {
    const store = await pullOpenSessionBeside(other);
    await store.actions.acceptOpenSessionOverlap(getOverlap(store));
    const restarted = await store.restartApp();
    expect(restarted.getLog().sessions).toEqual([open, other]);
    expect(getOverlap(restarted)).toBeNull();
  });

  test('a further overlap after "still going" is reported', async () => {
    const store = await pullOpenSessionBeside(other);
    await store.actions.acceptOpenSessionOverlap(getOverlap(store));
    const further = buildSleepSession('17:00', '17:30');
    await store.exchangeChanges({ sessions: [further] });
    expect(getOverlap(store).otherSession).toEqual(further);
  });
});
