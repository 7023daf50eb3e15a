import { buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';

import {
  getDuplicateOpenSessions,
  getSessionsOverlappingOpenSession,
  isEndConflict,
  mergeSessionFields,
} from '../sessionConflicts';

test('reads open sessions up to 30 minutes after the earliest as duplicates', () => {
  const sessions = ['13:00', '13:30', '13:30:01'].map((start) => buildSleepSession(start, null));
  expect(getDuplicateOpenSessions(sessions)).toEqual([sessions[1]]);
});

test('finds the sessions that reach past the start of the open one', () => {
  const touching = buildSleepSession('11:00', '13:00');
  const covering = buildSleepSession('12:30', '13:10');
  const later = buildSleepSession('15:00', null);
  const sessions = [touching, covering, buildSleepSession('13:00', null), later];
  expect(getSessionsOverlappingOpenSession(buildBabyLog({ sessions }))).toEqual([covering, later]);
});

test('merges with the ease of the first start and the mood of the last end', () => {
  const earlier = buildSleepSession('13:00', '14:00', { ease: 'easy', mood: 'calm' });
  const later = buildSleepSession('13:30', '14:30', { ease: 'hard', mood: 'fussy' });
  expect(mergeSessionFields(earlier, later)).toMatchObject({ ease: 'easy', mood: 'fussy' });
});

test.each([
  ['15:00', '14:00', '15:00'],
  [null, '14:00', '14:00'],
  ['14:00', null, '14:00'],
  [null, null, null],
])('merges the ends %s and %s into %s', (earlierEnd, laterEnd, expected) => {
  const earlier = buildSleepSession('13:00', earlierEnd);
  const later = buildSleepSession('13:40', laterEnd);
  expect(mergeSessionFields(earlier, later).end).toBe(expected && parseTime(expected));
});

test.each([
  [null, true],
  ['14:15:01', true],
  ['13:44', true],
  ['14:15', false],
])('for an end of 14:00, an incoming end of %s is a conflict: %s', (end, expected) => {
  const local = buildSleepSession('13:00', '14:00');
  expect(isEndConflict(local, buildSleepSession('13:00', end))).toBe(expected);
});
