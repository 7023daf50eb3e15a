import { DEFAULT_SETTINGS, type Settings } from '@/app/domain/settings';
import type { Account } from '@/app/domain/sharing';
import type { Instant } from '@/app/domain/time';
import type { KeyValueStore } from '@/app/services/keyValueStore';

import { BabyStorage } from './BabyStorage';
import { JsonStore } from './JsonStore';
import { ACCOUNT_KEY, getBabyPrefix, parseBabyIds, QUARANTINE_PREFIX, SETTINGS_KEY } from './keys';
import { accountSchema, settingsSchema } from './schemas';
import { StoredValue } from './StoredValue';

/** Everything that the app stores. Calls that return a promise must not run concurrently. */
export class Database {
  readonly settings: StoredValue<Settings>;
  readonly account: StoredValue<Account | null>;
  private readonly babies = new Map<string, BabyStorage>();

  private constructor(private readonly jsonStore: JsonStore) {
    this.settings = new StoredValue(jsonStore, SETTINGS_KEY, settingsSchema, DEFAULT_SETTINGS);
    this.account = new StoredValue(jsonStore, ACCOUNT_KEY, accountSchema, null);
  }

  /** Loads everything except the closed sessions and the feeds before `historyStart`. */
  static async open(keyValueStore: KeyValueStore, historyStart: Instant): Promise<Database> {
    const database = new Database(await JsonStore.open(keyValueStore));
    await database.settings.load();
    await database.account.load();
    for (const babyId of parseBabyIds(database.jsonStore.getKeys())) {
      await database.getOrCreateBaby(babyId).loadSince(historyStart);
    }
    return database;
  }

  /** Loads one more month of history. Resolves to false when none was left. */
  async loadNextPartition(): Promise<boolean> {
    const table = this.getBabies()
      .flatMap((baby) => baby.getHistoryTables())
      .find((candidate) => !candidate.isFullyLoaded());
    await table?.loadNextPartition();
    return table !== undefined;
  }

  countQuarantined(): number {
    return this.jsonStore.countQuarantined();
  }

  getBabies(): BabyStorage[] {
    return [...this.babies.values()];
  }

  findBaby(babyId: string): BabyStorage | undefined {
    return this.babies.get(babyId);
  }

  getBaby(babyId: string): BabyStorage {
    const baby = this.findBaby(babyId);
    if (!baby) throw new Error(`no baby is stored with babyId ${babyId}`);
    return baby;
  }

  /** Nothing is stored for a new `babyId` until one of its values is written. */
  getOrCreateBaby(babyId: string): BabyStorage {
    const baby = this.findBaby(babyId) ?? new BabyStorage(this.jsonStore, babyId);
    this.babies.set(babyId, baby);
    return baby;
  }

  /** A history whose profile was quarantined, with no share through which it could come back. */
  findOrphanedBaby(): BabyStorage | undefined {
    return this.getBabies().find(
      ({ profile, share }) =>
        !profile.value && !share.value && this.jsonStore.countQuarantined(profile.key) > 0,
    );
  }

  /** Removes every key of `babyId`, including quarantined ones, and leaves no tombstones. */
  async removeBaby(babyId: string): Promise<void> {
    const prefix = getBabyPrefix(babyId);
    // If the removal is interrupted, no cursor may claim that the removed records are still here.
    await this.findBaby(babyId)?.resetCursor();
    await this.jsonStore.removeValues([
      ...this.jsonStore.getKeys(prefix),
      ...this.jsonStore.getKeys(QUARANTINE_PREFIX + prefix),
    ]);
    this.babies.delete(babyId);
  }
}
