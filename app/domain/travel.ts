import type { Feed, SleepSession } from './records';
import { getUtcOffsetMin, type Instant, MINUTE_MS } from './time';

/**
 * The amount to add to a record's instants so that the device shows the wall-clock time at which
 * it was logged. Zero for a record that was logged in the device's time zone.
 */
export function getTravelShiftMs(instant: Instant, utcOffsetMin: number | null): number {
  return utcOffsetMin === null ? 0 : (utcOffsetMin - getUtcOffsetMin(instant)) * MINUTE_MS;
}

/** `utcOffsetMin` for a record that was logged in another time zone, otherwise null. */
export function getTravelOffsetMin(instant: Instant, utcOffsetMin: number | null): number | null {
  return getTravelShiftMs(instant, utcOffsetMin) === 0 ? null : utcOffsetMin;
}

/** The instant that is shown as `shifted` for a record with `travelOffsetMin`. */
export function unshiftInstant(shifted: Instant, travelOffsetMin: number | null): Instant {
  // The shift depends on the device's offset at the result, which a first pass estimates.
  const estimate = shifted - getTravelShiftMs(shifted, travelOffsetMin);
  return shifted - getTravelShiftMs(estimate, travelOffsetMin);
}

/** A copy for display and times of day. Never store it, or measure a gap from it. */
export function shiftSession<T extends SleepSession>(session: T): T {
  const shiftMs = getTravelShiftMs(session.start, session.utcOffsetMin);
  if (shiftMs === 0) return session;
  const shiftInstant = (instant: Instant | null): Instant | null =>
    instant === null ? null : instant + shiftMs;
  return {
    ...session,
    start: session.start + shiftMs,
    end: shiftInstant(session.end),
    suggestedWindowStart: shiftInstant(session.suggestedWindowStart),
    suggestedWindowEnd: shiftInstant(session.suggestedWindowEnd),
  };
}

/** A copy for display and times of day. Never store it. */
export function shiftFeed(feed: Feed): Feed {
  const shiftMs = getTravelShiftMs(feed.time, feed.utcOffsetMin);
  return shiftMs === 0 ? feed : { ...feed, time: feed.time + shiftMs };
}
