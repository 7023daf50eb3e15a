import type { SleepKind } from '@/app/domain/records';
import { clampValue } from '@/app/domain/statistics';
import type { Span } from '@/app/domain/timeline/spans';

// In points. From the top: feed marks, the track with its blocks, suggested windows.

export const BAR_HEIGHT = 48;
export const FEED_MARK = { cy: 5, r: 2.5 };
export const TRACK = { y: 10, height: 26, rx: 6 };
export const WINDOW_MARK = { y: 39, height: 4, rx: 2 };

/** A nap is lower than a night, so that colour is not the only difference. */
export const BLOCKS: Record<SleepKind, typeof TRACK> = {
  night: TRACK,
  nap: { y: 13, height: 20, rx: 5 },
};

const MIN_SHAPE_WIDTH = 3;

/** `shape` across `span` of the bar. A sleep of a few seconds is still wide enough to see. */
export function getRect(
  shape: typeof TRACK,
  { left, right }: Span,
  barWidth: number,
): typeof TRACK & { x: number; width: number } {
  const width = Math.max(MIN_SHAPE_WIDTH, (right - left) * barWidth);
  const x = clampValue(left * barWidth, 0, barWidth - width);
  return { ...shape, x, width, rx: Math.min(shape.rx, width / 3) };
}
