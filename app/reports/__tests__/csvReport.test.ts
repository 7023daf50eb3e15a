import type { SleepSession } from '@/app/domain/records';
import { buildBabyLog, buildSleepSession } from '@/test/builders';
import { buildDayRange } from '@/test/summaryBuilders';
import { setTimeZone } from '@/test/timeZone';

import { createCsvReport } from '../csvReport';

function exportRows(sessions: SleepSession[], firstDate: string, lastDate?: string) {
  const csv = createCsvReport(buildBabyLog({ sessions }), buildDayRange(firstDate, lastDate));
  return csv.split('\r\n').slice(1);
}

test('writes only the header for a range without sessions', () => {
  expect(createCsvReport(buildBabyLog(), buildDayRange('2027-01-09'))).toBe(
    'date,kind,start,end,duration_min,ease,mood',
  );
});

test.each([
  ['UTC', '+00:00'],
  ['Europe/Berlin', '+01:00'],
  ['America/St_Johns', '-03:30'],
  ['Asia/Kathmandu', '+05:45'],
  ['Pacific/Kiritimati', '+14:00'],
])('writes local times in %s with the offset %s', (timeZone, offset) => {
  setTimeZone(timeZone);
  const nap = buildSleepSession('13:05', '14:00', { ease: 'effort', mood: 'calm' });

  expect(exportRows([nap], '2027-01-09')).toEqual([
    `2027-01-09,nap,2027-01-09T13:05:00${offset},2027-01-09T14:00:00${offset},55,effort,calm`,
  ]);
});

test('writes a night across midnight as one row', () => {
  const night = buildSleepSession('2027-01-08 19:30', '06:10', { kind: 'night' });

  expect(exportRows([night], '2027-01-08', '2027-01-09')).toEqual([
    '2027-01-08,night,2027-01-08T19:30:00+00:00,2027-01-09T06:10:00+00:00,640,,',
  ]);
});

test('dates a night session that starts after midnight by its start', () => {
  const night = buildSleepSession('00:10', '06:00', { kind: 'night' });

  expect(exportRows([night], '2027-01-09')).toEqual([expect.stringMatching(/^2027-01-09,night,/)]);
});

test('leaves the end and the duration of an open session empty', () => {
  expect(exportRows([buildSleepSession('13:05', null)], '2027-01-09')).toEqual([
    '2027-01-09,nap,2027-01-09T13:05:00+00:00,,,,',
  ]);
});

test('keeps seconds in the times and rounds the duration', () => {
  expect(exportRows([buildSleepSession('13:05:10', '13:45:50')], '2027-01-09')).toEqual([
    '2027-01-09,nap,2027-01-09T13:05:10+00:00,2027-01-09T13:45:50+00:00,41,,',
  ]);
});

test('includes the sessions that start from the first midnight to the last second', () => {
  const sessions = [
    buildSleepSession('2027-01-06 23:59:59', '2027-01-07 00:00'),
    buildSleepSession('2027-01-07 00:00', '2027-01-07 01:00'),
    buildSleepSession('2027-01-08 23:59:59', '2027-01-09 00:00'),
    buildSleepSession('2027-01-09 00:00', '2027-01-09 01:00'),
  ];

  const starts = exportRows(sessions, '2027-01-07', '2027-01-08').map((row) => row.split(',')[2]);

  expect(starts).toEqual(['2027-01-07T00:00:00+00:00', '2027-01-08T23:59:59+00:00']);
});

test.each([
  ['2024-10-26', '2024-10-27', '2024-10-26T20:00:00+02:00,2024-10-27T06:00:00+01:00,660'],
  ['2025-03-29', '2025-03-30', '2025-03-29T20:00:00+01:00,2025-03-30T06:00:00+02:00,540'],
])('writes both offsets of the clock change after %s', (date, nextDate, expectedTimes) => {
  setTimeZone('Europe/Berlin');
  const night = buildSleepSession(`${date} 20:00`, `${nextDate} 06:00`, { kind: 'night' });

  expect(exportRows([night], date)).toEqual([`${date},night,${expectedTimes},,`]);
});

test('keeps the date and offset of a session that was logged in another time zone', () => {
  setTimeZone('Asia/Tokyo');
  const nap = buildSleepSession('09:00', '10:00');
  setTimeZone('America/New_York');

  expect(exportRows([nap], '2027-01-09')).toEqual([
    '2027-01-09,nap,2027-01-09T09:00:00+09:00,2027-01-09T10:00:00+09:00,60,,',
  ]);
});
