import type { Baby } from '@/app/domain/records';

import type { Entry, SyncStatus, Table } from './entries';
import { StoredValue } from './StoredValue';

/** A baby's own record as a table of at most one entry, so that it merges like the other types. */
export class ProfileTable extends StoredValue<Entry<Baby> | null> implements Table<Baby> {
  getEntry(id: string): Entry<Baby> | undefined {
    return this.getEntries().find(({ record }) => record.id === id);
  }

  getEntries(): Entry<Baby>[] {
    return this.value ? [this.value] : [];
  }

  getEntriesByStatus(syncStatus: SyncStatus): Entry<Baby>[] {
    return this.getEntries().filter((entry) => entry.syncStatus === syncStatus);
  }

  countEntries(syncStatus: SyncStatus): number {
    return this.getEntriesByStatus(syncStatus).length;
  }

  async putEntries(entries: readonly Entry<Baby>[]): Promise<void> {
    for (const entry of entries) await this.save(entry);
  }
}
