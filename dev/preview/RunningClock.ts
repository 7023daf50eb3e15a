import type { Instant } from '@/app/domain/time';
import type { Clock } from '@/app/services/clock';

/** Runs at normal speed from whichever time it was last set to. */
export class RunningClock implements Clock {
  private offsetMs = 0;

  getNow(): Instant {
    return Date.now() + this.offsetMs;
  }

  setNow(now: Instant): void {
    this.offsetMs = now - Date.now();
  }
}
