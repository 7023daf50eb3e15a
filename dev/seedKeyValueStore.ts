import type { Baby, Feed, SleepSession } from '@/app/domain/records';
import type { Settings } from '@/app/domain/settings';
import type { Account, Share } from '@/app/domain/sharing';
import type { KeyValueStore } from '@/app/services/keyValueStore';
import { Database } from '@/app/storage/Database';
import type { SyncStatus } from '@/app/storage/entries';

export interface Seed {
  babies?: readonly Baby[];
  sessions?: readonly SleepSession[];
  feeds?: readonly Feed[];
  settings?: Partial<Settings>;
  account?: Account;
  shares?: readonly Share[];
  /** The status of every seeded record. The default is `pending`, as if logged on this phone. */
  syncStatus?: SyncStatus;
}

/** Writes whole records in the stored format, without validating them. */
export async function seedKeyValueStore(keyValueStore: KeyValueStore, seed: Seed): Promise<void> {
  const { babies = [], sessions = [], feeds = [], shares = [], syncStatus = 'pending' } = seed;
  const database = await Database.open(keyValueStore, 0);
  if (seed.settings) await database.settings.save({ ...database.settings.value, ...seed.settings });
  if (seed.account) await database.account.save(seed.account);
  for (const share of shares) await database.getOrCreateBaby(share.babyId).share.save(share);

  const sessionEntries = sessions.map((record) => ({ record, syncStatus }));
  const feedEntries = feeds.map((record) => ({ record, syncStatus }));
  for (const baby of babies) {
    const storage = database.getOrCreateBaby(baby.id);
    const isOfBaby = (entry: { record: { babyId: string } }): boolean =>
      entry.record.babyId === baby.id;
    await storage.profile.save({ record: baby, syncStatus });
    await storage.sessions.putEntries(sessionEntries.filter(isOfBaby));
    await storage.feeds.putEntries(feedEntries.filter(isOfBaby));
  }
}
