import type { Instant } from '@/app/domain/time';
import type { Clock } from '@/app/services/clock';

/** A clock that moves only when it is set. */
export class FakeClock implements Clock {
  constructor(private now: Instant) {}

  getNow(): Instant {
    return this.now;
  }

  setNow(now: Instant): void {
    this.now = now;
  }
}
