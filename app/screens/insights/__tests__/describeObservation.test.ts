import type { Feed, SleepSession } from '@/app/domain/records';
import { computeInsights } from '@/app/domain/summaries/insights';
import type { Observation } from '@/app/domain/summaries/observations';
import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildDayRange, buildRoutine, type TimeRange } from '@/test/summaryBuilders';
import { setTimeZone } from '@/test/timeZone';

import { describeObservation } from '../describeObservation';

function getSentence(
  type: Observation['type'],
  sessions: SleepSession[],
  { feeds = [] as Feed[], now = '12:00' } = {},
) {
  const { observations } = computeInsights(buildBabyLog({ sessions, feeds }), 4, parseTime(now));
  const observation = observations.find((candidate) => candidate.type === type);
  return observation ? describeObservation(observation, '24h') : null;
}

/** One night for each argument, from 2 January on. */
function buildNights(...nights: TimeRange[][]) {
  return nights.flatMap((night, index) =>
    buildRoutine(buildDayRange(`2027-01-0${index + 2}`), { night }),
  );
}

function buildDays(firstDate: string, lastDate: string, nap: TimeRange = '12:00-12:52') {
  return buildRoutine(buildDayRange(firstDate, lastDate), { naps: [nap], night: ['19:30-06:30'] });
}

test.each([
  'napLength',
  'bedtime',
  'morningWake',
  'nightWakings',
  'weeklyChange',
  'feeds',
] as const)('makes no %s observation from two days', (type) => {
  const feeds = [buildFeed('2027-01-07 08:00'), buildFeed('2027-01-08 08:00')];

  expect(getSentence(type, buildDays('2027-01-07', '2027-01-08'), { feeds })).toBeNull();
});

test('averages the naps before today', () => {
  const sessions = [...buildDays('2027-01-06', '2027-01-08'), buildSleepSession('11:55', null)];

  expect(getSentence('napLength', sessions)).toBe('Naps averaged 52 min this week');
});

describe('usual times', () => {
  test('rounds the median bedtime to 5 minutes, ignoring one late night', () => {
    const sessions = buildNights(['19:20-06:00'], ['19:32-06:00'], ['23:00-06:00']);

    expect(getSentence('bedtime', sessions)).toBe('Nights began around 19:30');
  });

  test('finds a bedtime on both sides of midnight', () => {
    const sessions = buildNights(
      ['23:40-06:00'],
      ['23:50-06:00'],
      ['00:10-06:00'],
      ['00:20-06:00'],
    );

    expect(getSentence('bedtime', sessions)).toBe('Nights began around 00:00');
  });

  test('names no bedtime when the nights began hours apart', () => {
    const sessions = buildNights(['19:00-06:00'], ['21:00-06:00'], ['23:00-06:00']);

    expect(getSentence('bedtime', sessions)).toBeNull();
  });

  test.each([
    ['2026-10-23', '2026-10-25', '2026-10-26 12:00'],
    ['2027-03-26', '2027-03-28', '2027-03-29 12:00'],
  ])('keeps the wall-clock wake across the clock change after %s', (firstDate, lastDate, now) => {
    setTimeZone('Europe/Berlin');

    expect(getSentence('morningWake', buildDays(firstDate, lastDate), { now })).toBe(
      'Nights ended around 06:30',
    );
  });
});

describe('night wakings', () => {
  const unbroken: TimeRange[] = ['19:00-06:00'];
  const wokeTwice: TimeRange[] = ['19:00-23:00', '23:20-03:00', '03:20-06:00'];

  test.each([
    ['No night wakings were logged', [unbroken, unbroken, unbroken]],
    ['Wakings were logged on 1 of 3 nights', [unbroken, wokeTwice, unbroken]],
    ['Nights had about 2 wakings', [wokeTwice, wokeTwice, wokeTwice]],
  ])('reads "%s"', (expectedSentence, nights) => {
    expect(getSentence('nightWakings', buildNights(...nights))).toBe(expectedSentence);
  });
});

describe('change from the week before', () => {
  test.each<[TimeRange, string]>([
    ['12:00-13:25', 'Daily sleep was 25 min more than the week before'],
    ['12:00-12:45', 'Daily sleep was 15 min less than the week before'],
    ['12:00-13:14', 'Daily sleep was about the same as the week before'],
  ])('compares a nap of %s with one of an hour', (nap, expectedSentence) => {
    const sessions = [
      ...buildDays('2026-12-29', '2027-01-01', '12:00-13:00'),
      ...buildDays('2027-01-02', '2027-01-08', nap),
    ];

    expect(getSentence('weeklyChange', sessions)).toBe(expectedSentence);
  });

  test('needs four complete days in the earlier week', () => {
    expect(getSentence('weeklyChange', buildDays('2026-12-30', '2027-01-08'))).toBeNull();
  });
});

test('averages feeds over the days that have any', () => {
  const feeds = ['06 08:00', '07 08:00', '07 15:00', '08 08:00', '08 11:00', '08 15:00'].map(
    (time) => buildFeed(`2027-01-${time}`),
  );

  expect(getSentence('feeds', buildDays('2027-01-02', '2027-01-08'), { feeds })).toBe(
    'Days had about 2 logged feeds',
  );
});
