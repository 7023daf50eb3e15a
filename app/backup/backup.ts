import type { Baby, Feed, SleepSession } from '@/app/domain/records';
import type { Settings } from '@/app/domain/settings';
import type { Instant } from '@/app/domain/time';

/** Every record, including tombstones, and the settings. No account, share or cursor. */
export interface Backup {
  createdAt: Instant;
  settings: Settings;
  babies: Baby[];
  sessions: SleepSession[];
  feeds: Feed[];
}
