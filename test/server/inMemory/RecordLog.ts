import type { ApiTypes } from '@/app/api/schemas';
import { MAX_SESSION_DURATION_MIN } from '@/app/domain/records';
import { getMinutesBetween } from '@/app/domain/time';

import { RouteError } from './RouteError';

type ApiRecord = ApiTypes['Baby' | 'SleepSession' | 'Feed'];

const PAGE_SIZE = 2000;

/** Covers the rules between fields. The real server also checks each field's type and range. */
function findRejectionCode(record: ApiRecord, babyId: string): ApiTypes['RejectionCode'] | null {
  if (('name' in record ? record.id : record.babyId) !== babyId) return 'babyMismatch';
  if ('name' in record && record.deleted) return 'babyDeleted';
  if (!('start' in record) || record.end === null) return null;
  const durationMin = getMinutesBetween(Date.parse(record.start), Date.parse(record.end));
  if (durationMin <= 0) return 'endNotAfterStart';
  return durationMin > MAX_SESSION_DURATION_MIN ? 'sessionTooLong' : null;
}

/** One baby's records. A cursor is `epoch.revision.purgedRevision`. */
export class RecordLog {
  /** Ascending by revision. */
  private rows = new Map<string, { record: ApiRecord; revision: number }>();
  private epoch = 0;
  revision = 0;
  private purgedRevision = 0;

  getRecords(): Pick<ApiTypes['SyncResponse'], 'baby' | 'sessions' | 'feeds'> {
    return groupRecords([...this.rows.values()].map(({ record }) => record));
  }

  exchangeChanges({
    babyId,
    cursor,
    baby,
    sessions,
    feeds,
  }: ApiTypes['SyncRequest']): ApiTypes['SyncResponse'] {
    const cursorRevision = cursor === null ? 0 : this.parseCursor(cursor);
    const rejected: ApiTypes['Rejection'][] = [];
    const winners = new Set<ApiRecord>();
    for (const record of [...(baby ? [baby] : []), ...sessions, ...feeds]) {
      const code = findRejectionCode(record, babyId);
      const stored = this.rows.get(record.id)?.record;
      if (code) rejected.push({ id: record.id, code });
      else if (stored && stored.updatedAt >= record.updatedAt) winners.add(stored);
      else this.writeRecord(record);
    }

    const changedRows = [...this.rows.values()].filter(({ revision }) => revision > cursorRevision);
    const page = changedRows.slice(0, PAGE_SIZE - winners.size);
    const hasMore = page.length < changedRows.length;
    const nextRevision = hasMore ? page.at(-1)?.revision : this.revision;
    return {
      ...groupRecords([...new Set([...page.map(({ record }) => record), ...winners])]),
      cursor: `${this.epoch}.${nextRevision}.${this.purgedRevision}`,
      hasMore,
      rejected,
    };
  }

  /** As if every tombstone were older than 180 days. */
  purgeTombstones(): void {
    for (const { record, revision } of this.rows.values()) {
      if (!record.deleted) continue;
      this.rows.delete(record.id);
      this.purgedRevision = revision;
    }
  }

  /** Returns the function that restores this moment's records under a new epoch. */
  createSnapshot(): () => void {
    const rows = new Map(this.rows);
    return () => {
      this.rows = rows;
      this.epoch += 1;
    };
  }

  private writeRecord(record: ApiRecord): void {
    this.revision += 1;
    this.rows.delete(record.id);
    this.rows.set(record.id, { record, revision: this.revision });
  }

  private parseCursor(cursor: string): number {
    if (!/^\d+\.\d+\.\d+$/.test(cursor)) throw new RouteError('invalidCursor');
    const [epoch, revision = 0, purgedRevision = 0] = cursor.split('.').map(Number);
    if (epoch !== this.epoch || revision > this.revision) throw new RouteError('cursorConflict');
    if (Math.max(revision, purgedRevision) < this.purgedRevision)
      throw new RouteError('cursorExpired');
    return revision;
  }
}

function groupRecords(records: ApiRecord[]): ReturnType<RecordLog['getRecords']> {
  return {
    baby: records.find((record) => 'name' in record) ?? null,
    sessions: records.filter((record) => 'start' in record),
    feeds: records.filter((record) => 'time' in record),
  };
}
