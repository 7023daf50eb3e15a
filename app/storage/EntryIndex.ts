import type { VersionedRecord } from '@/app/domain/records';

import type { Entry, SyncStatus } from './entries';
import { OPEN_PARTITION } from './partitions';
import type { RowFormat } from './rowFormats';

interface Partition<T extends VersionedRecord> {
  name: string;
  entries: Map<string, Entry<T>>;
  /** Sorted and without tombstones. Null after a change. */
  cachedRecords: T[] | null;
}

/** The in-memory contents of a `RecordTable`. A change costs the size of its partition. */
export class EntryIndex<T extends VersionedRecord> {
  /** Ascending by name. */
  private readonly partitions: Partition<T>[] = [];
  private readonly partitionsByRecordId = new Map<string, Partition<T>>();
  private readonly statusCounts = { pending: 0, synced: 0, rejected: 0, unconfirmed: 0 };
  private cachedRecords: T[] | null = null;

  constructor(private readonly format: RowFormat<T, unknown>) {}

  getEntry(id: string): Entry<T> | undefined {
    return this.partitionsByRecordId.get(id)?.entries.get(id);
  }

  getEntries(): Entry<T>[] {
    return this.partitions.flatMap(({ entries }) => [...entries.values()]);
  }

  getEntriesByStatus(syncStatus: SyncStatus): Entry<T>[] {
    const matches: Entry<T>[] = [];
    // Newest first, where pending entries usually are.
    for (const { entries } of [...this.partitions].reverse()) {
      if (matches.length === this.statusCounts[syncStatus]) break;
      for (const entry of entries.values()) {
        if (entry.syncStatus === syncStatus) matches.push(entry);
      }
    }
    return matches;
  }

  countEntries(syncStatus: SyncStatus): number {
    return this.statusCounts[syncStatus];
  }

  /** Ascending and without tombstones. The array keeps its identity until a record changes. */
  getRecords(): readonly T[] {
    if (this.cachedRecords) return this.cachedRecords;
    const months = this.partitions.filter(({ name }) => name !== OPEN_PARTITION);
    const records = ([] as T[]).concat(...months.map((month) => this.getSortedRecords(month)));
    for (const open of this.getOpenRecords()) {
      const index = records.findLastIndex((record) => this.compareRecords(record, open) < 0) + 1;
      records.splice(index, 0, open);
    }
    this.cachedRecords = records;
    return records;
  }

  /** Ascending. */
  getOpenRecords(): readonly T[] {
    return this.getSortedRecords(this.getOrCreatePartition(OPEN_PARTITION));
  }

  protected getPartitionEntries(name: string): ReadonlyMap<string, Entry<T>> {
    return this.getOrCreatePartition(name).entries;
  }

  /** Puts `entries` in the partition `name`. Returns the other partitions that held any of them. */
  protected indexEntries(name: string, entries: readonly Entry<T>[]): string[] {
    const partition = this.getOrCreatePartition(name);
    const formerNames: string[] = [];
    for (const entry of entries) {
      const { id } = entry.record;
      const formerPartition = this.partitionsByRecordId.get(id);
      if (formerPartition && formerPartition !== partition) {
        formerNames.push(formerPartition.name);
        this.unindexEntry(id);
      }
      const previous = partition.entries.get(id);
      if (previous) this.statusCounts[previous.syncStatus] -= 1;
      if (previous?.record !== entry.record) this.invalidateRecords(partition);
      this.statusCounts[entry.syncStatus] += 1;
      partition.entries.set(id, entry);
      this.partitionsByRecordId.set(id, partition);
    }
    return formerNames;
  }

  protected unindexEntry(id: string): void {
    const partition = this.partitionsByRecordId.get(id);
    const entry = partition?.entries.get(id);
    if (!partition || !entry) return;
    this.statusCounts[entry.syncStatus] -= 1;
    partition.entries.delete(id);
    this.partitionsByRecordId.delete(id);
    this.invalidateRecords(partition);
  }

  private invalidateRecords(partition: Partition<T>): void {
    partition.cachedRecords = null;
    this.cachedRecords = null;
  }

  private getOrCreatePartition(name: string): Partition<T> {
    const index = this.partitions.findLastIndex((partition) => partition.name <= name);
    const existing = this.partitions[index];
    if (existing?.name === name) return existing;
    const partition: Partition<T> = { name, entries: new Map(), cachedRecords: null };
    this.partitions.splice(index + 1, 0, partition);
    return partition;
  }

  private getSortedRecords(partition: Partition<T>): T[] {
    partition.cachedRecords ??= Array.from(partition.entries.values(), ({ record }) => record)
      .filter((record) => !record.deleted)
      .sort((first, second) => this.compareRecords(first, second));
    return partition.cachedRecords;
  }

  /** The id breaks ties, so that every phone has the same order. */
  private compareRecords(first: T, second: T): number {
    const differenceMs = this.format.getInstant(first) - this.format.getInstant(second);
    return differenceMs || (first.id < second.id ? -1 : 1);
  }
}
