import { buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';

import { validateSession } from '../validateSession';

function validateTimes(start, end, sessions = [], previous) {
  const context = { log: buildBabyLog({ sessions }), now: parseTime('18:00'), previous };
  return validateSession(buildSleepSession(start, end), context);
}

test.each([
  ['10:00', '10:00', { end: 'notAfterStart' }],
  ['10:00', '09:00', { end: 'notAfterStart' }],
  ['01:00', '17:00:01', { end: 'tooLong' }],
  ['17:00', '18:00:01', { end: 'inFuture' }],
  ['18:01', null, { start: 'inFuture' }],
  ['1999-12-31 23:00', '2000-01-01 01:00', { start: 'outOfRange' }],
])('rejects %s to %s with %j', (start, end, expected) => {
  expect(validateTimes(start, end)).toEqual(expected);
});

test('accepts exactly 16 hours', () => {
  expect(validateTimes('02:00', '18:00')).toBeNull();
});

test('accepts a session that touches its neighbours', () => {
  const sessions = [buildSleepSession('09:00', '10:00'), buildSleepSession('11:00', null)];
  expect(validateTimes('10:00', '11:00', sessions)).toBeNull();
});

test.each([
  ['09:30', '10:30'],
  ['10:30', '11:30'],
  ['10:15', '10:45'],
  ['09:00', '12:00'],
  ['09:00', null],
])('names the session that %s to %s overlaps', (start, end) => {
  const other = buildSleepSession('10:00', '11:00');
  expect(validateTimes(start, end, [other])).toEqual({ overlap: other });
});

test('rejects a session after the start of an open one, however old that is', () => {
  const open = buildSleepSession('2027-01-02 13:00', null);
  expect(validateTimes('10:00', '11:00', [open])).toEqual({ overlap: open });
});

test('does not compare an edited session with itself', () => {
  const previous = buildSleepSession('10:00', '11:00');
  expect(validateTimes('10:30', '11:30', [previous], previous)).toBeNull();
});

test('accepts an edit that keeps an overlap left by a sync', () => {
  const sessions = [buildSleepSession('10:00', '11:00'), buildSleepSession('10:50', '12:00')];
  expect(validateTimes('09:45', '11:00', sessions, sessions[0])).toBeNull();
});

test('rejects an end for an open session that runs into a later one', () => {
  const sessions = [buildSleepSession('10:00', null), buildSleepSession('13:00', '14:00')];
  expect(validateTimes('10:00', '13:30', sessions, sessions[0])).toEqual({ overlap: sessions[1] });
});

test('accepts an end for an open session that started inside another', () => {
  const sessions = [buildSleepSession('10:00', '11:00'), buildSleepSession('10:55', null)];
  expect(validateTimes('10:55', '12:00', sessions, sessions[1])).toBeNull();
});
