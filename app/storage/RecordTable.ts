import type { VersionedRecord } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';

import { type Entry, isNewerThanStored, type Table } from './entries';
import { EntryIndex } from './EntryIndex';
import type { JsonStore } from './JsonStore';
import { getMonthPartition, getPartition } from './partitions';
import type { RowFormat } from './rowFormats';

interface RecordTableOptions<T extends VersionedRecord> {
  jsonStore: JsonStore;
  keyPrefix: string;
  babyId: string;
  format: RowFormat<T, unknown>;
  beforeQuarantine: () => Promise<void>;
}

/**
 * One baby's sessions or feeds, with one key for each partition: a month, or the open sessions.
 * Calls that return a promise must not run concurrently.
 *
 * - A partition is loaded before it is written, and the index changes only after the write.
 * - A record that moves is written to its new partition before it leaves the former one. If both
 *   copies survive a crash, loading keeps the newer.
 */
export class RecordTable<T extends VersionedRecord> extends EntryIndex<T> implements Table<T> {
  /** Ascending. Loading takes them from the end, so the loaded history never has a gap. */
  private readonly unloadedPartitions: string[];
  /** Partitions whose stored value still holds an outdated copy of a record. */
  private readonly stalePartitions = new Set<string>();

  constructor(private readonly options: RecordTableOptions<T>) {
    super(options.format);
    const keys = options.jsonStore.getKeys(options.keyPrefix);
    this.unloadedPartitions = keys.map((key) => key.slice(options.keyPrefix.length)).sort();
  }

  isFullyLoaded(): boolean {
    return this.unloadedPartitions.length === 0;
  }

  /** Loads the open records, and those at or after `instant`. */
  loadSince(instant: Instant): Promise<void> {
    return this.loadPartitionsFrom(getMonthPartition(instant));
  }

  /** Loads the newest partition that is not loaded yet. */
  async loadNextPartition(): Promise<void> {
    const name = this.unloadedPartitions.at(-1);
    if (name === undefined) return;
    const { jsonStore, keyPrefix, babyId, format, beforeQuarantine } = this.options;
    const rows = await jsonStore.readValue(keyPrefix + name, format.rowsSchema, beforeQuarantine);
    const entries = (rows ?? []).map((row) => format.decodeRow(row, babyId));
    const newestCopies = entries.filter(({ record }) => isNewerThanStored(this, record));
    if (newestCopies.length < entries.length) this.stalePartitions.add(name);
    this.moveEntriesTo(name, newestCopies);
    this.unloadedPartitions.pop();
  }

  /**
   * Writes each partition in the order in which `entries` first names it. When a write fails, the
   * partitions before it stay written.
   */
  async putEntries(entries: readonly Entry<T>[]): Promise<void> {
    for (const [name, group] of this.groupByPartition(entries)) {
      await this.loadPartitionsFrom(name);
      const contents = new Map(this.getPartitionEntries(name));
      for (const entry of group) contents.set(entry.record.id, entry);
      await this.writePartition(name, contents);
      this.moveEntriesTo(name, group);
    }
    // Every entry is durable by now, so this failure is not the caller's. The next write retries.
    await this.removeStaleCopies().catch(() => undefined);
  }

  /** Removes those of `entries` that are stored, without leaving tombstones. */
  async removeEntries(entries: readonly Entry<T>[]): Promise<void> {
    const storedEntries = entries.flatMap(({ record }) => this.getEntry(record.id) ?? []);
    for (const [name, group] of this.groupByPartition(storedEntries)) {
      // An outdated copy that outlived its record would become the newest one.
      await this.removeStaleCopies();
      const contents = new Map(this.getPartitionEntries(name));
      for (const { record } of group) contents.delete(record.id);
      await this.writePartition(name, contents);
      for (const { record } of group) this.unindexEntry(record.id);
    }
  }

  private async loadPartitionsFrom(firstName: string): Promise<void> {
    while ((this.unloadedPartitions.at(-1) ?? '') >= firstName) await this.loadNextPartition();
  }

  private groupByPartition(entries: readonly Entry<T>[]): Map<string, Entry<T>[]> {
    const groups = new Map<string, Entry<T>[]>();
    for (const entry of entries) {
      const name = getPartition(entry.record, this.options.format);
      const group = groups.get(name) ?? [];
      group.push(entry);
      groups.set(name, group);
    }
    return groups;
  }

  private moveEntriesTo(name: string, entries: readonly Entry<T>[]): void {
    for (const formerName of this.indexEntries(name, entries)) this.stalePartitions.add(formerName);
  }

  private async removeStaleCopies(): Promise<void> {
    for (const name of this.stalePartitions) {
      await this.writePartition(name, this.getPartitionEntries(name));
    }
  }

  private async writePartition(
    name: string,
    contents: ReadonlyMap<string, Entry<T>>,
  ): Promise<void> {
    const { jsonStore, keyPrefix, format } = this.options;
    await jsonStore.writeValue(keyPrefix + name, Array.from(contents.values(), format.encodeRow));
    this.stalePartitions.delete(name);
  }
}
