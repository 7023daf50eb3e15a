import type { AmountUnit } from '@/app/domain/amounts';
import { getDurationMin } from '@/app/domain/intervals';
import { getSessionsStartingIn } from '@/app/domain/logQueries';
import {
  type BabyLog,
  isClosedSession,
  type SleepKind,
  type SleepSession,
} from '@/app/domain/records';
import { computeDayForecast } from '@/app/domain/suggestions/dayForecast';
import {
  getHistoryPeriod,
  getLastEndedSession,
  getLastFeed,
} from '@/app/domain/suggestions/history';
import { addCalendarDays, getDayStart, type Instant } from '@/app/domain/time';
import { describeAge } from '@/app/text/describeAge';
import { describeForecastEntry } from '@/app/text/describeForecast';
import { formatDuration } from '@/app/text/formatQuantity';
import { formatSessionTimes, formatTimeSince } from '@/app/text/formatRecords';
import { type ClockFormat, formatRelativeDate, formatTime } from '@/app/text/formatTime';
import { describeFeed } from '@/app/text/labels';

import { describeHandoffGuidance, type HandoffGuidanceText } from './describeHandoffGuidance';

export interface EventText {
  /** `10:55`. */
  time: string;
  /** `Yesterday`. Null for today. */
  date: string | null;
  /** `1 h 53 m ago`. Null from 24 hours on. */
  elapsed: string | null;
  /** `Slept 52 min` or `Bottle, 150 ml`. */
  detail: string;
}

export interface SleepRowText {
  key: string;
  kind: SleepKind;
  /** `09:30 – 10:55` or `Nap around 16:30`. */
  text: string;
  duration: string | null;
}

export interface HandoffText {
  name: string;
  age: string;
  currentTime: string;
  guidance: HandoffGuidanceText;
  lastWake: EventText | null;
  lastFeed: EventText | null;
  naps: SleepRowText[];
  forecast: SleepRowText[];
}

interface HandoffOptions {
  now: Instant;
  clockFormat: ClockFormat;
  amountUnit: AmountUnit;
}

function describeEvent(
  time: Instant,
  detail: string,
  { now, clockFormat }: HandoffOptions,
): EventText {
  return {
    time: formatTime(time, clockFormat),
    date: time < getDayStart(now) ? formatRelativeDate(time, now) : null,
    elapsed: formatTimeSince(time, now),
    detail,
  };
}

function describeNap(nap: SleepSession, clockFormat: ClockFormat): SleepRowText {
  const duration = isClosedSession(nap) ? formatDuration(getDurationMin(nap)) : 'still asleep';
  return { key: nap.id, kind: nap.kind, text: formatSessionTimes(nap, clockFormat), duration };
}

function describeNapsToday(log: BabyLog, { now, clockFormat }: HandoffOptions): SleepRowText[] {
  const dayStart = getDayStart(now);
  return getSessionsStartingIn(log.sessions, { start: dayStart, end: addCalendarDays(dayStart, 1) })
    .filter(({ kind }) => kind === 'nap')
    .map((nap) => describeNap(nap, clockFormat));
}

function describeRestOfToday(log: BabyLog, { now, clockFormat }: HandoffOptions): SleepRowText[] {
  return computeDayForecast(log, now).map((entry) => {
    const { label, time, duration } = describeForecastEntry(entry, clockFormat);
    return { key: String(entry.start), kind: entry.kind, text: `${label} ${time}`, duration };
  });
}

/** Everything that Handoff shows or sends, apart from the note. */
export function describeHandoff(log: BabyLog, options: HandoffOptions): HandoffText {
  const { now, clockFormat, amountUnit } = options;
  const historyStart = getHistoryPeriod(now).start;
  const lastSession = getLastEndedSession(log.sessions, historyStart, now);
  const lastFeed = getLastFeed(log.feeds, historyStart, now);
  return {
    name: log.baby.name,
    age: describeAge(log.baby, now),
    currentTime: formatTime(now, clockFormat),
    guidance: describeHandoffGuidance(log, now, clockFormat),
    lastWake:
      lastSession &&
      describeEvent(
        lastSession.end,
        `Slept ${formatDuration(getDurationMin(lastSession))}`,
        options,
      ),
    lastFeed: lastFeed && describeEvent(lastFeed.time, describeFeed(lastFeed, amountUnit), options),
    naps: describeNapsToday(log, options),
    forecast: describeRestOfToday(log, options),
  };
}
