import {
  type CalendarDate,
  type Instant,
  parseCalendarDate,
  setMinuteOfDay,
  toCalendarDate,
} from '../time';
import { NOON_MINUTE } from '../timesOfDay';

/** The time that a new record opens with: noon if `date` is before today, otherwise `now`. */
export function getDefaultTime(date: CalendarDate | undefined, now: Instant): Instant {
  const isPastDate = date !== undefined && date < toCalendarDate(now);
  return isPastDate ? setMinuteOfDay(parseCalendarDate(date), NOON_MINUTE) : now;
}
