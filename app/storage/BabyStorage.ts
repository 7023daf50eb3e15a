import type { Feed, SleepSession, VersionedRecord } from '@/app/domain/records';
import type { Share } from '@/app/domain/sharing';
import type { Instant } from '@/app/domain/time';

import type { Table } from './entries';
import type { JsonStore } from './JsonStore';
import { getBabyPrefix } from './keys';
import { ProfileTable } from './ProfileTable';
import { RecordTable } from './RecordTable';
import { FEED_ROW_FORMAT, SESSION_ROW_FORMAT } from './rowFormats';
import {
  type AcceptedOverlap,
  acceptedOverlapSchema,
  profileSchema,
  replacedSessionsSchema,
  shareSchema,
} from './schemas';
import { StoredValue } from './StoredValue';

/** Everything that is stored for one baby id. */
export class BabyStorage {
  /** Empty between joining a share and pulling its baby, and after a quarantine. */
  readonly profile: ProfileTable;
  readonly sessions: RecordTable<SleepSession>;
  readonly feeds: RecordTable<Feed>;
  readonly share: StoredValue<Share | null>;
  /** This phone's versions of the sessions whose end a pull changed. */
  readonly replacedSessions: StoredValue<SleepSession[]>;
  readonly acceptedOverlap: StoredValue<AcceptedOverlap | null>;

  constructor(
    jsonStore: JsonStore,
    readonly babyId: string,
  ) {
    const prefix = getBabyPrefix(babyId);
    const tableOptions = { jsonStore, babyId, beforeQuarantine: this.resetCursor.bind(this) };
    this.profile = new ProfileTable(jsonStore, `${prefix}profile`, profileSchema, null);
    this.sessions = new RecordTable({
      ...tableOptions,
      keyPrefix: `${prefix}sessions/`,
      format: SESSION_ROW_FORMAT,
    });
    this.feeds = new RecordTable({
      ...tableOptions,
      keyPrefix: `${prefix}feeds/`,
      format: FEED_ROW_FORMAT,
    });
    this.share = new StoredValue(jsonStore, `${prefix}share`, shareSchema, null);
    this.replacedSessions = new StoredValue(
      jsonStore,
      `${prefix}replacedSessions`,
      replacedSessionsSchema,
      [],
    );
    this.acceptedOverlap = new StoredValue(
      jsonStore,
      `${prefix}acceptedOverlap`,
      acceptedOverlapSchema,
      null,
    );
  }

  getHistoryTables(): RecordTable<VersionedRecord>[] {
    return [this.sessions, this.feeds];
  }

  getTables(): Table<VersionedRecord>[] {
    return [...this.getHistoryTables(), this.profile];
  }

  /** Loads everything except the closed sessions and the feeds before `instant`. */
  async loadSince(instant: Instant): Promise<void> {
    // The share comes first, because a quarantine of any record resets its cursor.
    await this.share.load();
    await this.profile.load(() => this.resetCursor());
    await this.replacedSessions.load();
    await this.acceptedOverlap.load();
    await this.sessions.loadSince(instant);
    await this.feeds.loadSince(instant);
  }

  /** Does nothing when the baby has no share. */
  async updateShare(patch: Partial<Share>): Promise<void> {
    if (this.share.value) await this.share.save({ ...this.share.value, ...patch });
  }

  /** Makes the next sync pull every record again. */
  resetCursor(): Promise<void> {
    return this.updateShare({ cursor: null });
  }
}
