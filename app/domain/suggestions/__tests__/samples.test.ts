import { buildSleepSession, parseTime } from '@/test/builders';
import { buildNapsWithGaps } from '@/test/schedules';

import { getNapSamples, getRatingWeight } from '../samples';

function getGapsMin(sessions) {
  return getNapSamples(sessions, parseTime('18:00')).map(({ gapMin }) => gapMin);
}

describe('getNapSamples', () => {
  test('measures from the end of one session to the start of the next nap', () => {
    const sessions = [buildSleepSession('09:00', '10:00'), buildSleepSession('11:30', '12:15')];
    expect(getGapsMin(sessions)).toEqual([90]);
  });

  test('takes the gap after a night but not the gap before one', () => {
    const sessions = [
      buildSleepSession('2027-01-08 16:00', '2027-01-08 17:00'),
      buildSleepSession('2027-01-08 19:30', '07:00', { kind: 'night' }),
      buildSleepSession('08:40', '09:30'),
    ];
    expect(getGapsMin(sessions)).toEqual([100]);
  });

  test('keeps gaps above 0 and up to 480 min', () => {
    expect(getGapsMin(buildNapsWithGaps([0, 1, 480, 481], '18:00'))).toEqual([1, 480]);
  });

  test('keeps a gap whose nap started within 14 days', () => {
    expect(getGapsMin(buildNapsWithGaps([80, 90], '2026-12-26 18:30'))).toEqual([90]);
  });

  test('ignores naps after the reference time', () => {
    expect(getGapsMin(buildNapsWithGaps([80, 90], '20:00'))).toEqual([80]);
  });

  test('takes one gap on each side of a nap that two phones logged', () => {
    const sessions = [
      buildSleepSession('07:00', '07:30'),
      buildSleepSession('09:00', '10:30'),
      buildSleepSession('09:05', '09:40'),
      buildSleepSession('12:10', '13:00'),
    ];
    expect(getGapsMin(sessions)).toEqual([90, 100]);
  });
});

test.each([
  ['hard', 'fussy', 0.4],
  ['hard', 'calm', 0.4],
  ['effort', 'calm', 0.7],
  ['easy', 'fussy', 0.7],
  [null, 'fussy', 0.7],
  ['easy', 'calm', 1],
  ['easy', null, 0.8],
  [null, 'calm', 0.8],
  [null, null, 0.8],
])('weighs an onset rated %s after a wake rated %s as %d', (ease, mood, weight) => {
  const previous = buildSleepSession('09:00', '10:00', { mood, ease: 'hard' });
  const next = buildSleepSession('11:30', '12:15', { ease, mood: 'fussy' });
  expect(getRatingWeight({ previous, next, gapMin: 90 })).toBe(weight);
});
