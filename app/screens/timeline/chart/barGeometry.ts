import type { BarShape } from '@/app/components/chart/getSpanRect';
import type { SleepKind } from '@/app/domain/records';

// In points. From the top: feed marks, the track with its blocks, suggested windows.

export const BAR_HEIGHT = 48;
export const FEED_MARK = { cy: 5, r: 2.5 };
export const TRACK = { y: 10, height: 26, rx: 6 };
export const WINDOW_MARK = { y: 39, height: 4, rx: 2 };

/** A nap is lower than a night, so that colour is not the only difference. */
export const BLOCKS: Record<SleepKind, BarShape> = {
  night: TRACK,
  nap: { y: 13, height: 20, rx: 5 },
};
