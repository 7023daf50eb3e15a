/** A range of durations that includes both ends. */
export interface DurationRange {
  lowMin: number;
  highMin: number;
}

/** The typical time awake before a nap. */
export function getBaseline(ageMonths: number): DurationRange {
  if (ageMonths <= 1) return { lowMin: 45, highMin: 60 };
  if (ageMonths <= 2) return { lowMin: 60, highMin: 90 };
  if (ageMonths <= 4) return { lowMin: 75, highMin: 120 };
  if (ageMonths <= 7) return { lowMin: 120, highMin: 180 };
  if (ageMonths <= 10) return { lowMin: 150, highMin: 210 };
  if (ageMonths <= 14) return { lowMin: 180, highMin: 240 };
  if (ageMonths <= 24) return { lowMin: 240, highMin: 330 };
  return { lowMin: 300, highMin: 360 };
}

/** The typical total sleep in 24 hours (National Sleep Foundation, 2015). */
export function getTypicalDailySleep(ageMonths: number): DurationRange {
  if (ageMonths <= 3) return { lowMin: 14 * 60, highMin: 17 * 60 };
  if (ageMonths <= 11) return { lowMin: 12 * 60, highMin: 15 * 60 };
  if (ageMonths <= 35) return { lowMin: 11 * 60, highMin: 14 * 60 };
  return { lowMin: 10 * 60, highMin: 13 * 60 };
}

export function getMidpointMin({ lowMin, highMin }: DurationRange): number {
  return (lowMin + highMin) / 2;
}

export function getWidthMin({ lowMin, highMin }: DurationRange): number {
  return highMin - lowMin;
}
