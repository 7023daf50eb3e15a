import type { BabyLog } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import type { Database } from '@/app/storage/Database';

/** What an action works with. It has the database to itself until its promise settles. */
export interface ActionContext {
  database: Database;
  now: Instant;
  /** The log as the database holds it now, which can be ahead of the published state. */
  readLog(babyId: string): BabyLog;
  /** When Start or End was last tapped with effect, by baby id. */
  lastTapTimes: Map<string, Instant>;
}
