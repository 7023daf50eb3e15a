import { buildSleepSession, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';

import { getNextGuidanceChange, getNotificationTime, getSuggestedWindow } from '../guidanceQueries';
import { buildNightEndingAt, getStateAt, parseInterval } from './helpers';

const morningNap = buildSleepSession('09:00', '10:00');
const fullDay = [...buildRegularDays(3), buildSleepSession('17:00', '17:30')];

describe('getSuggestedWindow', () => {
  test('gives the nap window', () => {
    const window = getSuggestedWindow(getStateAt('10:50', [morningNap]), 'nap');
    expect(window).toEqual(parseInterval('11:15', '12:00'));
  });

  test('gives the bedtime window', () => {
    const window = getSuggestedWindow(getStateAt('19:00', fullDay), 'night');
    expect(window).toEqual(parseInterval('19:20', '19:40'));
  });

  test('gives none without a recent wake', () => {
    expect(getSuggestedWindow(getStateAt('10:00', []), 'nap')).toBeNull();
  });

  test('gives a window in a night waking only for a nap', () => {
    const state = getStateAt('05:10', [buildNightEndingAt('05:00')]);
    expect(getSuggestedWindow(state, 'night')).toBeNull();
    expect(getSuggestedWindow(state, 'nap')).toEqual(parseInterval('06:15', '07:00'));
  });
});

describe('getNotificationTime', () => {
  const getTimeWithLead10 = (time, sessions, baby) =>
    getNotificationTime(getStateAt(time, sessions, baby), 10, parseTime(time));

  test('precedes the nap window by the lead time', () => {
    expect(getTimeWithLead10('10:00', [morningNap])).toBe(parseTime('11:05'));
  });

  test('precedes the bedtime window by the lead time', () => {
    expect(getTimeWithLead10('17:30', fullDay)).toBe(parseTime('19:10'));
  });

  test.each(['11:05', '11:30', '16:00'])('is null at %s, once that time has come', (time) => {
    expect(getTimeWithLead10(time, [morningNap])).toBeNull();
  });

  test('is null while the baby is asleep', () => {
    expect(getTimeWithLead10('10:50', [morningNap, buildSleepSession('10:50', null)])).toBeNull();
  });

  test('is null without a recent wake', () => {
    expect(getTimeWithLead10('10:00', [])).toBeNull();
  });

  test('follows a night waking only from 04:30', () => {
    const baby = { birthDate: '2026-02-01' };
    expect(getTimeWithLead10('04:35', [buildNightEndingAt('04:29')], baby)).toBeNull();
    expect(getTimeWithLead10('04:35', [buildNightEndingAt('04:30')], baby)).toBe(
      parseTime('07:20'),
    );
  });

  test.each(['2027-01-08 23:00', '03:00', '04:45'])(
    'never falls inside a waking from %s',
    (wake) => {
      expect(getTimeWithLead10(wake, [buildNightEndingAt(wake)])).toBeNull();
    },
  );
});

describe('getNextGuidanceChange', () => {
  test.each([
    ['05:30', '06:15'],
    ['06:15', '06:45'],
    ['06:45', '07:30'],
    ['07:30', '13:30'],
  ])('steps from %s to %s after an early wake', (time, change) => {
    const state = getStateAt(time, [buildNightEndingAt('05:30')]);
    expect(getNextGuidanceChange(state, parseTime(time))).toBe(parseTime(change));
  });

  test.each([
    ['asleep', [buildSleepSession('09:00', null)]],
    ['noRecentWake', []],
  ])('is null in %s', (_type, sessions) => {
    expect(getNextGuidanceChange(getStateAt('10:00', sessions), parseTime('10:00'))).toBeNull();
  });
});
