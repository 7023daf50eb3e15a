import type { DayRange } from '@/app/domain/summaries/dayRange';
import { toCalendarDate } from '@/app/domain/time';

/** `Mila-sleep-2026-12-27-to-2027-01-09.pdf`. Only the letters and digits of `babyName` are kept. */
export function createReportFileName(babyName: string, range: DayRange, extension: string): string {
  const words = babyName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const dates = `${toCalendarDate(range.firstDay)}-to-${toCalendarDate(range.lastDay)}`;
  return `${[...words, 'sleep', dates].join('-')}.${extension}`;
}
