import type { DurationRange } from '@/app/domain/baseline';

/** `75–120 min`. */
export function formatMinuteRange({ lowMin, highMin }: DurationRange): string {
  return `${lowMin}–${highMin} min`;
}

/** `12–15 h`. Both edges must be whole hours. */
export function formatHourRange({ lowMin, highMin }: DurationRange): string {
  return `${lowMin / 60}–${highMin / 60} h`;
}
