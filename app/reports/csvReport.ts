import { unparse } from 'papaparse';

import { getSessionsStartingIn } from '@/app/domain/logQueries';
import type { BabyLog, SleepSession } from '@/app/domain/records';
import { type DayRange, getSearchPeriod } from '@/app/domain/summaries/dayRange';
import {
  addMinutes,
  getMinutesBetween,
  getUtcOffsetMin,
  type Instant,
  offsetDay,
} from '@/app/domain/time';
import { getTravelOffsetMin, shiftSession } from '@/app/domain/travel';

const HEADER = ['date', 'kind', 'start', 'end', 'duration_min', 'ease', 'mood'];

function formatUtcOffset(offsetMin: number): string {
  const parts = [Math.floor(Math.abs(offsetMin) / 60), Math.abs(offsetMin) % 60];
  const sign = offsetMin < 0 ? '-' : '+';
  return sign + parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** `2027-01-09T13:05:00+01:00`. */
function formatTimestamp(instant: Instant, offsetMin: number): string {
  const wallClockTime = new Date(addMinutes(instant, offsetMin)).toISOString();
  return wallClockTime.replace(/\.\d+Z$/, formatUtcOffset(offsetMin));
}

function createRow({ kind, start, end, ease, mood, utcOffsetMin }: SleepSession): unknown[] {
  // A session stores only the offset at its start. In the device's own time zone, the offset at its
  // end is known too, and differs after a clock change.
  const travelOffsetMin = getTravelOffsetMin(start, utcOffsetMin);
  const formatInstant = (instant: Instant): string =>
    formatTimestamp(instant, travelOffsetMin ?? getUtcOffsetMin(instant));

  const startText = formatInstant(start);
  const [date] = startText.split('T');
  const endText = end === null ? null : formatInstant(end);
  const durationMin = end === null ? null : Math.round(getMinutesBetween(start, end));
  return [date, kind, startText, endText, durationMin, ease, mood];
}

/** The sessions whose local start date is in `range`, oldest first. */
export function selectCsvSessions(log: BabyLog, range: DayRange): SleepSession[] {
  const rangeEnd = offsetDay(range.lastDay, 1);
  return getSessionsStartingIn(log.sessions, getSearchPeriod(range)).filter((session) => {
    const { start } = shiftSession(session);
    return start >= range.firstDay && start < rangeEnd;
  });
}

export function createCsvReport(log: BabyLog, range: DayRange): string {
  return unparse([HEADER, ...selectCsvSessions(log, range).map(createRow)]);
}
