import { getDurationMin } from '@/app/domain/intervals';
import { BABY_ID, buildBaby, buildSleepSession, parseTime } from '@/test/builders';
import { openTestStore } from '@/test/testStore';
import { setTimeZone } from '@/test/timeZone';

test('Start and End log one session in whole seconds', async () => {
  const store = await openTestStore();
  await store.tapStart('13:00:00.750');
  await store.tapEnd('13:40:10.250');
  expect(store.getLog()).toMatchObject({
    openSession: null,
    sessions: [{ start: parseTime('13:00'), end: parseTime('13:40:10'), source: 'tap' }],
  });
});

test('Start stores the window that was shown', async () => {
  const store = await openTestStore({ sessions: [buildSleepSession('09:00', '10:00')] });
  await store.tapStart('10:50');
  expect(store.getLog().openSession).toMatchObject({
    suggestedWindowStart: parseTime('11:15'),
    suggestedWindowEnd: parseTime('12:00'),
  });
});

test('Start stores the UTC offset of the device', async () => {
  setTimeZone('America/New_York');
  const store = await openTestStore();
  await store.tapStart('13:00');
  expect(store.getLog().openSession.utcOffsetMin).toBe(-300);
});

test('a session whose start was moved stays open and ends with the longer duration', async () => {
  const store = await openTestStore();
  const started = await store.tapStart('13:15');
  await store.actions.updateSession(started.value, { start: parseTime('13:05') });
  const ended = await store.tapEnd('14:00');
  expect(getDurationMin(ended.value)).toBe(55);
});

test.each(['tapStart', 'tapEnd'])('ignores %s 200 ms after Start', async (secondTap) => {
  const store = await openTestStore();
  const results = await Promise.all([store.tapStart('13:00'), store[secondTap]('13:00:00.200')]);
  expect(results[1]).toEqual({ ok: false, error: { code: 'doubleTap' } });
  expect(store.getLog().sessions).toMatchObject([{ end: null }]);
});

test('ignores Start 200 ms after End', async () => {
  const store = await openTestStore({ sessions: [buildSleepSession('13:00', null)] });
  await store.tapEnd('14:00');
  await store.tapStart('14:00:00.200');
  expect(store.getLog().openSession).toBeNull();
});

test('End 500 ms after Start saves one second', async () => {
  const store = await openTestStore();
  await store.tapStart('13:00');
  await store.tapEnd('13:00:00.500');
  expect(store.getLog().sessions[0].end).toBe(parseTime('13:00:01'));
});

test('End never precedes a start that a faster clock set', async () => {
  const store = await openTestStore({ sessions: [buildSleepSession('13:05', null)] });
  await store.tapEnd('13:02');
  expect(store.getLog().sessions[0].end).toBe(parseTime('13:05:01'));
});

test('End refuses a session that has been open beyond 16 hours', async () => {
  const store = await openTestStore({ sessions: [buildSleepSession('2027-01-08 13:00', null)] });
  expect(await store.tapEnd('07:00')).toEqual({ ok: false, error: { code: 'tooLong' } });
});

test('End reports that no session is open', async () => {
  const store = await openTestStore();
  expect(await store.tapEnd('13:00')).toEqual({ ok: false, error: { code: 'notAsleep' } });
});

test.each([
  ['open', null],
  ['closed', '14:00'],
])('a voice command during a session that is now %s creates nothing', async (_, end) => {
  const session = buildSleepSession('13:00', end);
  const store = await openTestStore({ sessions: [session] });
  const result = await store.actions.startNap('voice', { babyId: BABY_ID, at: parseTime('13:00') });
  expect(result).toEqual({ ok: false, error: { code: 'alreadyAsleep', session } });
  expect(store.getLog().sessions).toEqual([session]);
});

test('a late voice command starts its nap at the time it was spoken, in order', async () => {
  const store = await openTestStore({ sessions: [buildSleepSession('15:00', '16:00')] });
  await store.actions.startNap('voice', { babyId: BABY_ID, at: parseTime('13:00') });
  expect(store.getLog().sessions).toMatchObject([
    { kind: 'nap', source: 'voice', start: parseTime('13:00'), end: null },
    { start: parseTime('15:00') },
  ]);
});

test('twins are timed independently, even when tapped within 500 ms', async () => {
  const store = await openTestStore({ babies: [buildBaby(), buildBaby({ id: 'twin' })] });
  await store.tapStart('13:00');
  await store.tapStart('13:00:00.300', 'twin');
  await store.tapEnd('13:40');
  expect(store.getLog().openSession).toBeNull();
  expect(store.getLog('twin').openSession.start).toBe(parseTime('13:00'));
});
