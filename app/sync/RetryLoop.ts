import { getRetryAfterMs } from '@/app/api/ApiError';
import type { Instant } from '@/app/domain/time';
import type { Clock } from '@/app/services/clock';

import { getBackoffDelayMs } from './backoff';

/** Runs `task` on request, one run at a time, and repeats it with backoff until it succeeds. */
export class RetryLoop {
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** Set by `Retry-After`. A requested run skips the backoff, but not this. */
  private blockedUntil: Instant = 0;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly clock: Clock,
  ) {}

  /** Resolves after a run that starts later than this call. Never rejects. */
  requestRun(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runTask());
    }
    return this.lastRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runTask(): Promise<void> {
    this.isRunQueued = false;
    if (this.isStopped || this.clock.getNow() < this.blockedUntil) return;
    clearTimeout(this.retryTimer);
    try {
      await this.task();
      this.failureCount = 0;
    } catch (error) {
      if (!this.isStopped) this.scheduleRetry(getRetryAfterMs(error));
    }
  }

  private scheduleRetry(retryAfterMs: number): void {
    this.failureCount += 1;
    if (retryAfterMs > 0) this.blockedUntil = this.clock.getNow() + retryAfterMs;
    const delayMs = retryAfterMs + getBackoffDelayMs(this.failureCount);
    this.retryTimer = setTimeout(() => {
      // The clock may have been set back in the meantime.
      this.blockedUntil = 0;
      void this.requestRun();
    }, delayMs);
  }
}
