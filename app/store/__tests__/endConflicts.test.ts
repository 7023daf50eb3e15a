import { BABY_ID, buildSleepSession, parseTime } from '@/test/builders';
import { openSyncedTestStore } from '@/test/testStore';

import { getEndConflict } from '../selectors';

const nap = buildSleepSession('13:00', null);

function pullEnd(store, end, updatedAt = '16:30') {
  const session = { ...nap, end: end && parseTime(end), updatedAt: parseTime(updatedAt) };
  return store.exchangeChanges({ sessions: [session] });
}

async function endAndRateAt14() {
  const store = await openSyncedTestStore({ sessions: [nap] });
  await store.tapEnd('14:00');
  await store.actions.updateSession(nap, { ease: 'easy', mood: 'calm' });
  await store.exchangeChanges();
  return store;
}

const getConflict = (store) => getEndConflict(store.getState(), BABY_ID);

test('a later end wins, and the version of this phone is offered across a restart', async () => {
  const store = await endAndRateAt14();
  await pullEnd(store, '16:30');
  const restarted = await store.restartApp();
  expect(restarted.getLog().sessions[0].end).toBe(parseTime('16:30'));
  expect(getConflict(restarted)).toMatchObject({
    localVersion: { end: parseTime('14:00'), ease: 'easy', mood: 'calm' },
    currentVersion: { end: parseTime('16:30') },
  });
});

test('reverting sends the end and the ratings as a newer edit', async () => {
  const store = await endAndRateAt14();
  await pullEnd(store, '16:30');
  await store.actions.revertEndConflict(getConflict(store));
  expect((await store.sync.getOutgoingChanges(BABY_ID, 10)).sessions).toMatchObject([
    { end: parseTime('14:00'), ease: 'easy', mood: 'calm', updatedAt: parseTime('16:30:00.001') },
  ]);
  expect(getConflict(store)).toBeNull();
});

test('a reverted offer does not return when the session is reopened here', async () => {
  const store = await endAndRateAt14();
  await pullEnd(store, '16:30');
  await store.actions.revertEndConflict(getConflict(store));
  await store.actions.reopenSession(nap);
  expect(getConflict(store)).toBeNull();
});

test('a dismissed offer does not return', async () => {
  const store = await endAndRateAt14();
  await pullEnd(store, '16:30');
  await store.actions.dismissEndConflict(getConflict(store));
  await pullEnd(store, '17:30', '17:30');
  expect(getConflict(await store.restartApp())).toBeNull();
});

test('a second conflict over the same session replaces the first offer', async () => {
  const store = await endAndRateAt14();
  await pullEnd(store, null, '14:10');
  await store.tapEnd('15:00');
  await pullEnd(store, '16:30');
  expect(store.getState().endConflicts).toMatchObject([
    { localVersion: { end: parseTime('15:00') } },
  ]);
});

test('the offer for a reopened session lapses when it is ended here again', async () => {
  const store = await endAndRateAt14();
  await pullEnd(store, null);
  expect(getConflict(store).currentVersion.end).toBeNull();
  await store.tapEnd('17:00');
  expect(getConflict(store)).toBeNull();
});

test('offers nothing when the end moves by 15 minutes', async () => {
  const store = await endAndRateAt14();
  await pullEnd(store, '14:15');
  expect(getConflict(store)).toBeNull();
});

test('offers nothing for a session that the partner ended', async () => {
  const store = await openSyncedTestStore({ sessions: [nap] }, '14:05');
  await pullEnd(store, '14:00', '14:00');
  await store.actions.updateSession(nap, { mood: 'calm' });
  await pullEnd(store, '16:30');
  expect(getConflict(store)).toBeNull();
});
