import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { setTimeZone } from '@/test/timeZone';

import { getGuidanceState } from '../guidanceState';
import { buildNightEndingAt, getStateAt } from './helpers';

describe('nightWaking', () => {
  test.each([
    ['2027-01-08 23:00', '06:00'],
    ['03:00', '06:00'],
    ['05:30', '06:15'],
    ['06:30', '07:15'],
  ])('lasts from a wake at %s until %s, with the toggle on night', (wake, end) => {
    expect(getStateAt(wake, [buildNightEndingAt(wake)])).toMatchObject({
      type: 'nightWaking',
      defaultKind: 'night',
      endsAt: parseTime(end),
    });
  });

  test('gives way to the nap window when it ends', () => {
    expect(getStateAt('06:15', [buildNightEndingAt('05:30')]).type).toBe('napWindow');
  });

  test.each([
    ['06:31', 'napWindow'],
    ['16:59', 'napWindow'],
    ['17:00', 'nightWaking'],
  ])('reads the end of a night at %s as %s', (wake, type) => {
    expect(getStateAt(wake, [buildSleepSession('05:00', wake, { kind: 'night' })]).type).toBe(type);
  });

  test('does not follow a nap', () => {
    expect(getStateAt('03:05', [buildSleepSession('02:00', '03:00')]).type).toBe('napWindow');
  });

  test('gives way to noRecentWake after 8 h', () => {
    expect(getStateAt('05:00', [buildNightEndingAt('2027-01-08 20:30')]).type).toBe('noRecentWake');
  });

  test.each([
    ['Europe/Berlin', '2024-10-26', '2024-10-27T06:00+01:00'],
    ['Europe/Berlin', '2025-03-29', '2025-03-30T06:00+02:00'],
    ['America/New_York', '2026-10-31', '2026-11-01T06:00-05:00'],
    ['Australia/Lord_Howe', '2026-10-03', '2026-10-04T06:00+11:00'],
  ])('ends at 06:00 on the clock in %s after the change on the night of %s', (zone, date, end) => {
    setTimeZone(zone);
    const night = buildSleepSession(`${date} 19:30`, `${date} 23:30`, { kind: 'night' });
    expect(getStateAt(`${date} 23:40`, [night]).endsAt).toBe(parseTime(end));
  });
});

describe('the night so far', () => {
  const openNight = buildSleepSession('01:40', null, { kind: 'night' });

  test('totals the sessions on both sides of midnight', () => {
    const lastFeed = buildFeed('01:20');
    const log = buildBabyLog({
      sessions: [buildNightEndingAt('01:15'), openNight],
      feeds: [buildFeed('2027-01-08 19:00'), lastFeed],
    });
    expect(getGuidanceState(log, parseTime('03:12')).night).toEqual({
      start: parseTime('2027-01-08 19:30'),
      sleepMin: 437,
      wakingCount: 1,
      lastFeed,
    });
  });

  test('leaves out naps and the night before', () => {
    const sessions = [
      ...buildRegularDays(1),
      buildSleepSession('13:00', '14:00'),
      buildSleepSession('19:30', null, { kind: 'night' }),
    ];
    expect(getStateAt('20:00', sessions).night).toMatchObject({ sleepMin: 30, wakingCount: 0 });
  });

  test('counts overlapping sessions as one stretch', () => {
    const state = getStateAt('02:00', [buildNightEndingAt('01:45'), openNight]);
    expect(state.night).toMatchObject({ sleepMin: 390, wakingCount: 0 });
  });

  test('is never negative when a fast clock started the session', () => {
    expect(getStateAt('01:35', [openNight]).night).toMatchObject({ sleepMin: 0, wakingCount: 0 });
  });
});
