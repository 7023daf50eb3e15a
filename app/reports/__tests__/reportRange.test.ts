import { buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildDayRange } from '@/test/summaryBuilders';
import { setTimeZone } from '@/test/timeZone';

import { moveRangeEdge, resolveRangeChoice } from '../reportRange';

test.each([
  ['Europe/Berlin', '2025-03-31 00:10', '2025-03-18', '2025-03-31'],
  ['America/New_York', '2024-11-03 23:50', '2024-10-21', '2024-11-03'],
])('counts 14 calendar days across a clock change in %s', (timeZone, now, firstDate, lastDate) => {
  setTimeZone(timeZone);

  expect(resolveRangeChoice(14, buildBabyLog(), parseTime(now))).toEqual(
    buildDayRange(firstDate, lastDate),
  );
});

test('starts the whole history on the date that its first night belongs to', () => {
  const log = buildBabyLog({ sessions: [buildSleepSession('01:00', '06:00', { kind: 'night' })] });

  expect(resolveRangeChoice('all', log, parseTime('12:00'))).toEqual(
    buildDayRange('2027-01-08', '2027-01-09'),
  );
});

test.each([
  ['firstDay', '2027-01-08'],
  ['lastDay', '2026-12-20'],
] as const)('moves the other edge along when %s crosses it', (edge, date) => {
  const range = buildDayRange('2027-01-01', '2027-01-05');

  expect(moveRangeEdge(range, edge, parseTime(`${date} 15:00`))).toEqual(buildDayRange(date));
});
