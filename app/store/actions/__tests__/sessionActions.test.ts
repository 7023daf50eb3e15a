import { BABY_ID, buildSleepSession, parseTime } from '@/test/builders';
import { openSyncedTestStore, openTestStore } from '@/test/testStore';
import { setTimeZone } from '@/test/timeZone';

const morningNap = buildSleepSession('09:00:15', '10:00:45');
const noonNap = buildSleepSession('12:00', '13:00');

test('adds a past session in order, as manual and without a window', async () => {
  const store = await openTestStore({ sessions: [noonNap] });
  await store.actions.addSession(BABY_ID, buildSleepSession('08:00', '09:00'));
  expect(store.getLog().sessions).toMatchObject([
    { start: parseTime('08:00'), source: 'manual', suggestedWindowStart: null },
    noonNap,
  ]);
});

test('rejects an edit that overlaps another session and keeps the record', async () => {
  const store = await openTestStore({ sessions: [morningNap, noonNap] });
  const result = await store.actions.updateSession(morningNap, { end: parseTime('12:30') });
  expect(result).toEqual({ ok: false, error: { overlap: noonNap } });
  expect((await store.restartApp()).getLog().sessions).toEqual([morningNap, noonNap]);
});

test('rejects a start that is not a number', async () => {
  const store = await openTestStore({ sessions: [noonNap] });
  const result = await store.actions.updateSession(noonNap, { start: NaN });
  expect(result).toEqual({ ok: false, error: { start: 'outOfRange' } });
});

test('an edit changes only the fields that have a value in its patch', async () => {
  const store = await openTestStore({ sessions: [morningNap] }, '18:00');
  await store.actions.updateSession(morningNap, { ease: 'easy', end: undefined });
  expect(store.getLog().sessions).toEqual([
    { ...morningNap, ease: 'easy', updatedAt: parseTime('18:00') },
  ]);
});

test('an edit keeps a change that was pulled while the form was open', async () => {
  const store = await openSyncedTestStore({ sessions: [noonNap] });
  const pulled = { ...noonNap, mood: 'calm', updatedAt: parseTime('14:00') };
  await store.exchangeChanges({ sessions: [pulled] });
  await store.actions.updateSession(noonNap, { ease: 'hard' });
  expect(store.getLog().sessions).toMatchObject([{ ease: 'hard', mood: 'calm' }]);
});

test('rates a session that overlaps another after a sync', async () => {
  const store = await openTestStore({ sessions: [noonNap, buildSleepSession('12:30', '13:30')] });
  await store.actions.updateSession(noonNap, { mood: 'calm' });
  expect(store.getLog().sessions[0].mood).toBe('calm');
});

test('rates a session that a faster clock ended in the future', async () => {
  const store = await openTestStore({ sessions: [noonNap] }, '12:57');
  await store.actions.updateSession(noonNap, { mood: 'calm' });
  expect(store.getLog().sessions[0].mood).toBe('calm');
});

test.each([
  ['follows a clock change at home', 60, 120],
  ['stays as logged in another time zone', -300, -300],
])('the offset of a moved session %s', async (_, utcOffsetMin, expected) => {
  setTimeZone('Europe/Berlin');
  const session = buildSleepSession('2026-10-26 13:00', '2026-10-26 14:00', { utcOffsetMin });
  const store = await openTestStore({ sessions: [session] });
  const { start, end } = buildSleepSession('2026-10-24 13:00', '2026-10-24 14:00');
  await store.actions.updateSession(session, { start, end });
  expect(store.getLog().sessions[0].utcOffsetMin).toBe(expected);
});

test('reopening clears the end and the mood, and keeps the ease', async () => {
  const session = { ...noonNap, ease: 'easy', mood: 'calm' };
  const store = await openTestStore({ sessions: [session] });
  await store.actions.reopenSession(session);
  expect(store.getLog().openSession).toMatchObject({ id: session.id, ease: 'easy', mood: null });
});

test('refuses to reopen a session that another one follows', async () => {
  const store = await openTestStore({ sessions: [morningNap, noonNap] });
  expect((await store.actions.reopenSession(morningNap)).error).toEqual({ overlap: noonNap });
});

test('a deletion is newer than a version that a faster clock stamped', async () => {
  const session = buildSleepSession('13:05', null);
  const store = await openSyncedTestStore({ sessions: [session] }, '13:02');
  await store.actions.deleteSession(session);
  expect(store.getLog()).toMatchObject({ sessions: [], openSession: null });
  expect((await store.sync.getOutgoingChanges(BABY_ID, 10)).sessions).toEqual([
    { ...session, deleted: true, updatedAt: parseTime('13:05:00.001') },
  ]);
});

test('restores a deleted session', async () => {
  const store = await openTestStore({ sessions: [noonNap] });
  await store.actions.deleteSession(noonNap);
  await store.actions.restoreSession(noonNap);
  expect(store.getLog().sessions).toMatchObject([{ id: noonNap.id, deleted: false }]);
});

test('refuses to restore an open session while another is open', async () => {
  const store = await openTestStore();
  const first = await store.tapStart('13:00');
  await store.actions.deleteSession(first.value);
  const second = await store.tapStart('13:01');
  const result = await store.actions.restoreSession(first.value);
  expect(result).toEqual({ ok: false, error: { overlap: second.value } });
});

test('merges two overlapping sessions into the earlier one', async () => {
  const sessions = [buildSleepSession('19:50', '20:36'), buildSleepSession('20:35', '21:10')];
  const store = await openTestStore({ sessions }, '22:00');
  await store.actions.mergeSessions(sessions[1], sessions[0]);
  expect(store.getLog().sessions).toMatchObject([
    { id: sessions[0].id, start: parseTime('19:50'), end: parseTime('21:10') },
  ]);
});

test('refuses a merge that would last over 16 hours', async () => {
  const sessions = [buildSleepSession('00:00', '10:00'), buildSleepSession('09:00', '17:00')];
  const store = await openTestStore({ sessions });
  expect((await store.actions.mergeSessions(...sessions)).error).toEqual({ end: 'tooLong' });
  expect(store.getLog().sessions).toEqual(sessions);
});
