import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import { getDurationMin } from '../../intervals';
import type { BabyLog } from '../../records';
import { computeTimelineDay } from '../timelineDay';

const NIGHT = { kind: 'night' } as const;

function computeDay(date: string, records: Partial<BabyLog>, now = '23:00') {
  return computeTimelineDay(buildBabyLog(records), parseTime(`${date} 12:00`), parseTime(now));
}

test('splits a night at midnight into two blocks of one session', () => {
  const session = buildSleepSession('2027-01-08 19:30', '06:10', NIGHT);
  const blocks = ['2027-01-08', '2027-01-09'].flatMap(
    (date) => computeDay(date, { sessions: [session] }).blocks,
  );
  expect(blocks.map(getDurationMin)).toEqual([270, 370]);
  expect(blocks.map((block) => block.session)).toEqual([session, session]);
});

test('counts overlapping time once', () => {
  const sessions = [buildSleepSession('19:50', '20:36'), buildSleepSession('20:35', '21:10')];
  expect(computeDay('2027-01-09', { sessions }).sleepMin).toBe(80);
});

test('counts a nap that crosses midnight on its start date', () => {
  const sessions = [buildSleepSession('2027-01-08 23:30', '00:30')];
  expect(computeDay('2027-01-08', { sessions }).napCount).toBe(1);
  expect(computeDay('2027-01-09', { sessions }).napCount).toBe(0);
});

test('draws an open session up to now', () => {
  const sessions = [buildSleepSession('13:05', null)];
  expect(computeDay('2027-01-09', { sessions }, '13:45').sleepMin).toBe(40);
});

test('stops drawing a forgotten open session after 16 hours', () => {
  const sessions = [buildSleepSession('2027-01-08 13:00', null)];
  expect(computeDay('2027-01-09', { sessions }).sleepMin).toBe(300);
});

test('gives no negative total to a session that a fast clock started', () => {
  const sessions = [buildSleepSession('13:05', null)];
  expect(computeDay('2027-01-09', { sessions }, '13:00').sleepMin).toBe(0);
});

test('shows only the windows that sessions stored', () => {
  const window = { start: parseTime('09:00'), end: parseTime('09:40') };
  const sessions = [
    buildSleepSession('09:20', '10:00', {
      suggestedWindowStart: window.start,
      suggestedWindowEnd: window.end,
    }),
    buildSleepSession('12:00', '13:00'),
  ];
  expect(computeDay('2027-01-09', { sessions }).suggestedWindows).toEqual([window]);
});

test('puts a feed at midnight on the day that begins', () => {
  const feeds = [buildFeed('00:00')];
  expect(computeDay('2027-01-08', { feeds }).feeds).toEqual([]);
  expect(computeDay('2027-01-09', { feeds }).feeds).toEqual(feeds);
});

describe.each([
  ['Europe/Berlin', '2024-10-26', '2024-10-27', 1500, 660],
  ['Europe/Berlin', '2025-03-29', '2025-03-30', 1380, 540],
  ['America/New_York', '2024-11-02', '2024-11-03', 1500, 660],
  ['America/New_York', '2025-03-08', '2025-03-09', 1380, 540],
  ['Australia/Lord_Howe', '2025-04-05', '2025-04-06', 1470, 630],
  ['Australia/Lord_Howe', '2025-10-04', '2025-10-05', 1410, 570],
  ['America/Havana', '2024-11-02', '2024-11-03', 1500, 660],
  ['America/Havana', '2025-03-08', '2025-03-09', 1380, 540],
])('in %s on the night of %s', (timeZone, evening, morning, expectedDayMin, expectedSleepMin) => {
  beforeEach(() => setTimeZone(timeZone));

  test('gives the day its elapsed length', () => {
    expect(getDurationMin(computeDay(morning, {}).period)).toBe(expectedDayMin);
  });

  test('totals the elapsed time of the night', () => {
    const sessions = [buildSleepSession(`${evening} 20:00`, `${morning} 06:00`, NIGHT)];
    const sleepMin =
      computeDay(evening, { sessions }).sleepMin + computeDay(morning, { sessions }).sleepMin;
    expect(sleepMin).toBe(expectedSleepMin);
  });
});

describe.each([
  ['Europe/London', 'America/New_York'],
  ['America/Los_Angeles', 'Asia/Kolkata'],
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
  ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
])('logged in %s and read in %s', (loggedTimeZone, deviceTimeZone) => {
  test('keeps a night at its wall-clock times', () => {
    setTimeZone(loggedTimeZone);
    const sessions = [buildSleepSession('2027-01-05 19:30', '2027-01-06 06:30', NIGHT)];
    setTimeZone(deviceTimeZone);
    expect(computeDay('2027-01-05', { sessions }).blocks).toMatchObject([
      { start: parseTime('2027-01-05 19:30') },
    ]);
    expect(computeDay('2027-01-06', { sessions }).blocks).toMatchObject([
      { end: parseTime('2027-01-06 06:30') },
    ]);
  });

  test('keeps a feed at its wall-clock time', () => {
    setTimeZone(loggedTimeZone);
    const feeds = [buildFeed('2027-01-06 01:00')];
    setTimeZone(deviceTimeZone);
    expect(computeDay('2027-01-06', { feeds }).feeds).toMatchObject([
      { time: parseTime('2027-01-06 01:00') },
    ]);
  });
});

test('counts both of two naps that share a wall-clock time after a flight west', () => {
  setTimeZone('Europe/London');
  const londonNap = buildSleepSession('13:00', '14:00');
  setTimeZone('America/New_York');
  const sessions = [londonNap, buildSleepSession('13:30', '14:30')];
  expect(computeDay('2027-01-09', { sessions }).sleepMin).toBe(120);
});
