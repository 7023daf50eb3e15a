import type { Instant } from '@/app/domain/time';

export interface Clock {
  getNow(): Instant;
}

export const systemClock: Clock = { getNow: () => Date.now() };
