import { formatTimeRange } from '@/app/text/formatTime';
import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildDayRange, buildRoutine } from '@/test/summaryBuilders';
import { setTimeZone } from '@/test/timeZone';

import type { SleepSession } from '../../records';
import { toCalendarDate } from '../../time';
import { summarizeDays } from '../daySummary';

function summarizeDay(sessions: SleepSession[], date: string, now = '2027-01-09 18:00') {
  return summarizeDays(buildBabyLog({ sessions }), buildDayRange(date), parseTime(now))[0];
}

describe('nights', () => {
  test('keeps the sessions before and after midnight in one night', () => {
    const sessions = buildRoutine(buildDayRange('2027-01-03'), {
      night: ['19:00-23:50', '00:10-06:00'],
    });

    expect(summarizeDay(sessions, '2027-01-03')?.night).toMatchObject({
      sleepMin: 640,
      longestStretchMin: 350,
      wakingCount: 1,
    });
    expect(summarizeDay(sessions, '2027-01-04')?.night).toBeNull();
  });

  test.each([
    ['night', '11:59', '2027-01-08'],
    ['night', '12:00', '2027-01-09'],
    ['nap', '00:30', '2027-01-09'],
  ] as const)('assigns a %s that starts at %s to %s', (kind, start, expectedDate) => {
    const session = buildSleepSession(start, '13:00', { kind });

    expect(summarizeDay([session], expectedDate)?.sessions).toHaveLength(1);
  });

  test('joins night sessions that touch into one stretch', () => {
    const sessions = buildRoutine(buildDayRange('2027-01-08'), {
      night: ['19:00-00:00', '00:00-06:00'],
    });

    expect(summarizeDay(sessions, '2027-01-08')?.night).toMatchObject({
      longestStretchMin: 660,
      wakingCount: 0,
    });
  });
});

describe('overlaps', () => {
  test('counts two overlapping naps as one, and their shared time once', () => {
    const naps = [buildSleepSession('12:50', '13:36'), buildSleepSession('13:35', '14:10')];

    expect(summarizeDay(naps, '2027-01-09')).toMatchObject({ napMin: 80, napCount: 1 });
  });

  test('adds nothing for a session that lies inside another', () => {
    const naps = [buildSleepSession('12:00', '14:00'), buildSleepSession('12:30', '13:00')];

    expect(summarizeDay(naps, '2027-01-09')?.totalMin).toBe(120);
  });

  test('gives the time that a nap shares with the previous night to that night', () => {
    const sessions = [
      buildSleepSession('2027-01-08 20:00', '07:00', { kind: 'night' }),
      buildSleepSession('06:30', '07:30'),
    ];

    expect(summarizeDay(sessions, '2027-01-08')?.totalMin).toBe(660);
    expect(summarizeDay(sessions, '2027-01-09')?.totalMin).toBe(30);
  });
});

describe('open sessions', () => {
  test.each([
    ['up to now', '2027-01-09 13:40', 40],
    ['as zero before its start', '2027-01-09 12:55', 0],
    ['as zero beyond 16 hours', '2027-01-10 05:01', 0],
  ])('counts an open session %s', (_, now, expectedMin) => {
    const openNap = buildSleepSession('13:00', null);

    expect(summarizeDay([openNap], '2027-01-09', now)?.totalMin).toBe(expectedMin);
  });
});

describe('clock changes', () => {
  test.each([
    ['Europe/Berlin', '2024-10-25', '2024-10-27', [600, 660, 600]],
    ['Europe/Berlin', '2025-03-28', '2025-03-30', [600, 540, 600]],
    ['America/New_York', '2024-11-01', '2024-11-03', [600, 660, 600]],
    ['America/New_York', '2025-03-07', '2025-03-09', [600, 540, 600]],
    ['Australia/Lord_Howe', '2025-04-04', '2025-04-06', [600, 630, 600]],
    ['Australia/Lord_Howe', '2024-10-04', '2024-10-06', [600, 570, 600]],
    ['America/Santiago', '2025-04-04', '2025-04-06', [600, 660, 600]],
    ['America/Santiago', '2024-09-07', '2024-09-09', [540, 600, 600]],
  ])('measures elapsed time in %s from %s to %s', (timeZone, firstDate, lastDate, expectedMin) => {
    setTimeZone(timeZone);
    const range = buildDayRange(firstDate, lastDate);
    const sessions = buildRoutine(range, { night: ['20:00-04:00', '04:00-06:00'] });

    const days = summarizeDays(buildBabyLog({ sessions }), range, parseTime('12:00'));

    expect(days.map(({ totalMin }) => totalMin)).toEqual(expectedMin);
  });

  test('lists each date once from a day that has no midnight', () => {
    setTimeZone('America/Santiago');
    const range = buildDayRange('2024-09-08', '2024-09-09');

    const days = summarizeDays(buildBabyLog(), range, parseTime('12:00'));

    expect(days.map(({ dayStart }) => toCalendarDate(dayStart))).toEqual([
      '2024-09-08',
      '2024-09-09',
    ]);
  });
});

describe.each([
  ['Europe/London', 'America/New_York'],
  ['America/Los_Angeles', 'Asia/Kolkata'],
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
])('logged in %s and read in %s', (loggedTimeZone, readTimeZone) => {
  test('keeps the date and times of a night', () => {
    setTimeZone(loggedTimeZone);
    const sessions = buildRoutine(buildDayRange('2027-01-05'), { night: ['19:30-06:30'] });
    setTimeZone(readTimeZone);

    const night = summarizeDay(sessions, '2027-01-05')?.night;

    expect(night && formatTimeRange(night, '24h')).toBe('19:30 – 06:30');
  });

  test('keeps the date of a feed', () => {
    setTimeZone(loggedTimeZone);
    const feeds = [buildFeed('2027-01-05 00:00'), buildFeed('2027-01-05 23:59')];
    setTimeZone(readTimeZone);

    const range = buildDayRange('2027-01-04', '2027-01-06');
    const days = summarizeDays(buildBabyLog({ feeds }), range, parseTime('12:00'));

    expect(days.map((day) => day.feeds.length)).toEqual([0, 2, 0]);
  });
});

test('counts both of two naps that share wall-clock times after a flight west', () => {
  setTimeZone('Europe/London');
  const napBeforeFlight = buildSleepSession('2027-01-05 12:00', '2027-01-05 13:00');
  setTimeZone('America/Los_Angeles');
  const napAfterFlight = buildSleepSession('2027-01-05 12:30', '2027-01-05 13:30');

  expect(summarizeDay([napBeforeFlight, napAfterFlight], '2027-01-05')).toMatchObject({
    napMin: 120,
    napCount: 2,
  });
});
