import { shallow } from 'zustand/vanilla/shallow';

import type { BabyLog } from '@/app/domain/records';
import { getDuplicateOpenSessions } from '@/app/domain/sessionConflicts';
import { getSum } from '@/app/domain/statistics';
import type { BabyStorage } from '@/app/storage/BabyStorage';
import type { Database } from '@/app/storage/Database';
import type { SyncStatus } from '@/app/storage/entries';

import { findEndConflicts, findOpenSessionOverlap } from './findConflicts';
import { getLog } from './selectors';
import type { AppState, LoadStatus } from './state';

/** Keeps the identity of an unchanged value, so that its subscribers and caches stay idle. */
function reuseIfEqual<T>(previous: T | null | undefined, next: T): T {
  return previous && shallow(previous, next) ? previous : next;
}

/** Null when `storage` has no profile. */
export function deriveLog(storage: BabyStorage, previousState: AppState): BabyLog | null {
  const baby = storage.profile.value?.record;
  if (!baby) return null;
  const previous = getLog(previousState, baby.id);
  const records = storage.sessions.getRecords();
  const openSessions = storage.sessions.getOpenRecords();
  const duplicates = getDuplicateOpenSessions(openSessions);
  const sessions =
    duplicates.length === 0
      ? records
      : reuseIfEqual(
          previous?.sessions,
          records.filter((session) => !duplicates.includes(session)),
        );
  const feeds = storage.feeds.getRecords();
  return reuseIfEqual(previous, { baby, sessions, openSession: openSessions[0] ?? null, feeds });
}

function countByBaby(babies: BabyStorage[], syncStatus: SyncStatus): Record<string, number> {
  return Object.fromEntries(
    babies.map((baby) => [
      baby.babyId,
      getSum(baby.getTables().map((table) => table.countEntries(syncStatus))),
    ]),
  );
}

/** The state that shows what `database` holds. Returns `previous` when nothing changed. */
export function deriveState(
  database: Database,
  loadStatus: LoadStatus,
  previous: AppState,
): AppState {
  const babies = database.getBabies();
  const logs = babies
    .flatMap((baby) => deriveLog(baby, previous) ?? [])
    .sort((first, second) => first.baby.createdAt - second.baby.createdAt);
  const shares = babies.flatMap(({ share }) => share.value ?? []);
  const overlaps = logs.flatMap(
    (log) => findOpenSessionOverlap(log, database.getBaby(log.baby.id).acceptedOverlap.value) ?? [],
  );
  return reuseIfEqual(previous, {
    loadStatus,
    settings: database.settings.value,
    logs: reuseIfEqual(previous.logs, logs),
    quarantinedCount: database.countQuarantined(),
    account: database.account.value,
    shares: reuseIfEqual(
      previous.shares,
      Object.fromEntries(shares.map((share) => [share.babyId, share])),
    ),
    pendingCounts: reuseIfEqual(previous.pendingCounts, countByBaby(babies, 'pending')),
    rejectedCounts: reuseIfEqual(previous.rejectedCounts, countByBaby(babies, 'rejected')),
    endConflicts: reuseIfEqual(previous.endConflicts, babies.flatMap(findEndConflicts)),
    openSessionOverlaps: reuseIfEqual(previous.openSessionOverlaps, overlaps),
  });
}
