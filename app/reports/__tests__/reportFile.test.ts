import type { BabyLog } from '@/app/domain/records';
import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildDayRange } from '@/test/summaryBuilders';

import { type ReportFormat, validateReportRequest } from '../reportFile';

function validateSevenYears(log: Partial<BabyLog>, format: ReportFormat) {
  const range = buildDayRange('2020-01-09', '2027-01-09');
  return validateReportRequest({ log: buildBabyLog(log), range, format }, parseTime('12:00'));
}

test.each([
  ['pdf', { ok: false, error: 'rangeTooLong' }],
  ['csv', { ok: true, value: { sessionCount: 1, feedCount: 0 } }],
] as const)('validates four years of history as %s', (format, expectedResult) => {
  const sessions = [buildSleepSession('2023-01-09 09:00', '2023-01-09 10:00')];

  expect(validateSevenYears({ sessions }, format)).toEqual(expectedResult);
});

test('does not count the days before logging began towards the PDF limit', () => {
  expect(validateSevenYears({ sessions: [buildSleepSession('09:00', '10:00')] }, 'pdf').ok).toBe(
    true,
  );
});

test.each([
  ['pdf', { ok: true, value: { sessionCount: 0, feedCount: 1 } }],
  ['csv', { ok: false, error: 'emptyRange' }],
] as const)('validates a range with only a feed as %s', (format, expectedResult) => {
  expect(validateSevenYears({ feeds: [buildFeed('08:00')] }, format)).toEqual(expectedResult);
});
