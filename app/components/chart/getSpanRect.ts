import { clampValue } from '@/app/domain/statistics';
import type { Span } from '@/app/domain/timeline/spans';

const MIN_RECT_WIDTH = 6;

/** The vertical extent and corner radius of a mark on a horizontal bar, in points. */
export interface BarShape {
  y: number;
  height: number;
  rx: number;
}

/** `shape` centred on `span` of the bar. A sleep of a few seconds is still wide enough to see. */
export function getSpanRect(
  shape: BarShape,
  { left, right }: Span,
  barWidth: number,
): BarShape & { x: number; width: number } {
  const width = Math.max(MIN_RECT_WIDTH, (right - left) * barWidth);
  const centerX = ((left + right) / 2) * barWidth;
  const x = clampValue(centerX - width / 2, 0, barWidth - width);
  return { ...shape, x, width, rx: Math.min(shape.rx, width / 2.5) };
}
