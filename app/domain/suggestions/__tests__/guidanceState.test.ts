import { buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';

import { getGuidanceState } from '../guidanceState';
import { getStateAt, parseInterval } from './helpers';

describe('asleep', () => {
  test.each(['nap', 'night'])('defaults the toggle to the kind of an open %s', (kind) => {
    const session = buildSleepSession('13:05', null, { kind });
    expect(getStateAt('13:30', [session])).toMatchObject({
      type: 'asleep',
      defaultKind: kind,
      session,
    });
  });

  test.each([
    ['09:10', 60],
    ['12:20', 90],
    ['17:00', 30],
  ])('gives a nap from %s a usual duration of %i min', (start, durationMin) => {
    const state = getStateAt(start, [...buildRegularDays(3), buildSleepSession(start, null)]);
    expect(state.usualNapDuration).toEqual({ lowMin: durationMin, highMin: durationMin });
  });

  test('gives no usual duration from two naps at that time of day', () => {
    const state = getStateAt('09:10', [...buildRegularDays(2), buildSleepSession('09:00', null)]);
    expect(state.usualNapDuration).toBeNull();
  });
});

describe('noRecentWake', () => {
  test('gives the baseline as a duration when nothing is logged', () => {
    expect(getStateAt('12:00', [])).toMatchObject({
      type: 'noRecentWake',
      recommendation: { range: { lowMin: 75, highMin: 120 } },
    });
  });

  test('begins 8 h after the last wake', () => {
    const sessions = [buildSleepSession('07:30', '08:00')];
    expect(getStateAt('15:59', sessions).type).toBe('napWindow');
    expect(getStateAt('16:00', sessions).type).toBe('noRecentWake');
  });

  test('measures the 14 days from now', () => {
    expect(getStateAt('2027-01-22 13:00', buildRegularDays(7)).recommendation.sampleCount).toBe(1);
  });
});

describe('napWindow', () => {
  test.each([
    ['11:14', 'upcoming'],
    ['11:15', 'open'],
    ['11:59', 'open'],
    ['12:00', 'passed'],
    ['16:00', 'passed'],
  ])('keeps its window at %s, as %s', (time, phase) => {
    expect(getStateAt(time, [buildSleepSession('09:00', '10:00')])).toMatchObject({
      type: 'napWindow',
      window: parseInterval('11:15', '12:00'),
      phase,
    });
  });

  test('keeps the age at the last wake across a month boundary', () => {
    const sessions = [buildSleepSession('2027-02-08 23:00', '2027-02-08 23:30')];
    expect(getStateAt('2027-02-09 00:10', sessions).recommendation.baseline.lowMin).toBe(75);
  });

  test('measures from the later end of two overlapping sessions', () => {
    const sessions = [buildSleepSession('09:00', '10:00'), buildSleepSession('09:10', '09:40')];
    expect(getStateAt('10:30', sessions).lastWake).toBe(parseTime('10:00'));
  });

  test('measures from a wake that a fast clock logged in the near future', () => {
    const sessions = [buildSleepSession('07:00', '08:00'), buildSleepSession('10:02', '10:05')];
    expect(getStateAt('10:00', sessions).lastWake).toBe(parseTime('10:05'));
  });

  test('ignores a session from a clock that is a day fast', () => {
    const sessions = [
      buildSleepSession('09:00', '10:00'),
      buildSleepSession('2027-01-10 07:00', '2027-01-10 07:30'),
    ];
    expect(getStateAt('10:30', sessions).lastWake).toBe(parseTime('10:00'));
  });
});

describe.each([
  ['04:59', 'night'],
  ['05:00', 'nap'],
  ['18:59', 'nap'],
  ['19:00', 'night'],
])('at %s', (time, defaultKind) => {
  test(`defaults the toggle to ${defaultKind} with no recent wake`, () => {
    expect(getStateAt(time, [])).toMatchObject({ type: 'noRecentWake', defaultKind });
  });

  test(`defaults the toggle to ${defaultKind} in a nap window`, () => {
    const state = getStateAt(time, [buildSleepSession('04:00', time)]);
    expect(state).toMatchObject({ type: 'napWindow', defaultKind });
  });
});

test('reads only the recent part of three years of history', () => {
  const readKeys = new Set();
  const sessions = new Proxy(buildRegularDays(1095), {
    get(target, key) {
      readKeys.add(key);
      return target[key];
    },
  });
  const state = getGuidanceState({ ...buildBabyLog(), sessions }, parseTime('08:00'));
  expect(state.recommendation.sampleCount).toBe(42);
  expect(readKeys.size).toBeLessThan(100);
});
