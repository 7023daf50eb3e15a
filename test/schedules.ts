import type { SleepSession } from '@/app/domain/records';
import { addCalendarDays, addMinutes, toCalendarDate } from '@/app/domain/time';

import { buildSleepSession, parseTime } from './builders';

type TimeSpan = readonly [start: string, end: string];

interface DaySchedule {
  naps: readonly TimeSpan[];
  /** Ends on the next date. */
  night: TimeSpan;
}

/** Gaps of 120, 150 and 180 min before the naps, and 120 min before the night. */
const REGULAR_DAY: DaySchedule = {
  naps: [
    ['09:00', '10:00'],
    ['12:30', '14:00'],
    ['17:00', '17:30'],
  ],
  night: ['19:30', '07:00'],
};

const NAP_DURATION_MIN = 30;

/** Repeats `schedule` on the `dayCount` dates before `today`. The last night ends on `today`. */
export function buildRegularDays(
  dayCount: number,
  { schedule = REGULAR_DAY, today = '2027-01-09' } = {},
): SleepSession[] {
  const getDate = (dayIndex: number): string =>
    toCalendarDate(addCalendarDays(parseTime(today), dayIndex - dayCount));
  const [bedtime, wakeTime] = schedule.night;
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = getDate(dayIndex);
    return [
      ...schedule.naps.map(([start, end]) =>
        buildSleepSession(`${date} ${start}`, `${date} ${end}`),
      ),
      buildSleepSession(`${date} ${bedtime}`, `${getDate(dayIndex + 1)} ${wakeTime}`, {
        kind: 'night',
      }),
    ];
  }).flat();
}

/** Naps of 30 min with `gapsMin` between them. The last one ends at `lastWake`. */
export function buildNapsWithGaps(gapsMin: readonly number[], lastWake: string): SleepSession[] {
  const naps: SleepSession[] = [];
  let nextStart = parseTime(lastWake);
  for (const gapAfterMin of [...gapsMin, 0].reverse()) {
    const end = addMinutes(nextStart, -gapAfterMin);
    nextStart = addMinutes(end, -NAP_DURATION_MIN);
    naps.unshift(buildSleepSession(new Date(nextStart).toISOString(), new Date(end).toISOString()));
  }
  return naps;
}
