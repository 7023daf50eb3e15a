import type { SleepSession } from '@/app/domain/records';
import { type DayRange, listDays } from '@/app/domain/summaries/dayRange';
import { type CalendarDate, offsetDay, parseCalendarDate, toCalendarDate } from '@/app/domain/time';

import { buildSleepSession } from './builders';

export type TimeRange = `${string}-${string}`;

export interface Routine {
  naps?: TimeRange[];
  /** A time before 12:00 is on the next date. */
  night?: TimeRange[];
}

export function buildDayRange(firstDate: CalendarDate, lastDate = firstDate): DayRange {
  return { firstDay: parseCalendarDate(firstDate), lastDay: parseCalendarDate(lastDate) };
}

/** The same sessions on each day of `range`, such as `{ naps: ['12:00-13:30'], night: ['19:30-06:30'] }`. */
export function buildRoutine(range: DayRange, { naps = [], night = [] }: Routine): SleepSession[] {
  return listDays(range).flatMap((day) => {
    const buildSession = (times: TimeRange, kind: SleepSession['kind']): SleepSession => {
      const [start = '', end = ''] = times.split('-').map((time) => {
        const dayOffset = kind === 'night' && time < '12:00' ? 1 : 0;
        return `${toCalendarDate(offsetDay(day, dayOffset))} ${time}`;
      });
      return buildSleepSession(start, end, { kind });
    };
    return [
      ...naps.map((times) => buildSession(times, 'nap')),
      ...night.map((times) => buildSession(times, 'night')),
    ];
  });
}
