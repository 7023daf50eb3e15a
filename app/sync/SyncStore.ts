import type { Baby, BabyLog, Feed, SleepSession } from '@/app/domain/records';
import type { Settings } from '@/app/domain/settings';
import type { Account, Membership, Share } from '@/app/domain/sharing';

/** The part of the app's state that sync reads. Each record is keyed by baby id. */
export interface SyncStoreState {
  settings: Settings;
  /** Ascending by `createdAt`. A log, and each of its arrays, keeps its identity until it changes. */
  logs: readonly BabyLog[];
  account: Account | null;
  /** A baby that was just joined has a share, and no log until its record is pulled. */
  shares: Readonly<Record<string, Share>>;
  pendingCounts: Readonly<Record<string, number>>;
  rejectedCounts: Readonly<Record<string, number>>;
}

export interface RecordSet {
  baby: Baby | null;
  sessions: readonly SleepSession[];
  feeds: readonly Feed[];
}

export interface OutgoingChanges extends RecordSet {
  babyId: string;
  cursor: string | null;
}

export interface IncomingChanges extends RecordSet {
  cursor: string;
  hasMore: boolean;
  rejectedIds: readonly string[];
}

/**
 * What sync needs from the store. A method that touches records waits for the full load. A failed
 * write rejects, and every method is safe to call again.
 */
export interface SyncStore {
  getState(): SyncStoreState;
  subscribe(listener: (state: SyncStoreState, previous: SyncStoreState) => void): () => void;
  waitForFullLoad(): Promise<void>;
  updateSettings(patch: Partial<Settings>): Promise<void>;
  /** Null signs out. Shares and records stay. */
  setAccount(account: Account | null): Promise<void>;

  /** Stores a share that the server reported. A former share of that baby passes on its cursor. */
  saveMembership(membership: Membership): Promise<void>;
  /**
   * Prepares the first upload of a baby, with `userId` as its owner, and resolves to the id under
   * which it syncs. That is a new id when the baby's share is gone or belongs to another account.
   * Changes nothing when `userId` already has a live share of it.
   */
  shareBaby(babyId: string, userId: string): Promise<string>;
  /** After a 403, leaving, or erasing the server's copy. The local copy stays. */
  markShareGone(babyId: string): Promise<void>;
  /** As `markShareGone`, and records that the user keeps the baby on this phone alone. */
  keepBabyLocal(babyId: string): Promise<void>;
  /** Adds one baby's sessions and feeds to another's outbox, and removes it from the phone. */
  moveEntries(sourceBabyId: string, targetBabyId: string): Promise<void>;

  /** The cursor and at most `recordLimit` pending records. A pending baby is always included. */
  getOutgoingChanges(babyId: string, recordLimit: number): Promise<OutgoingChanges>;
  /**
   * Stores the response to `sent`: clears the marks of the records that are unchanged since, merges
   * the incoming records, and stores the cursor last. Ignores the response if the baby was removed
   * or its cursor changed while the request was in flight.
   */
  applyIncomingChanges(sent: OutgoingChanges, incoming: IncomingChanges): Promise<void>;
  /** After a 409: marks every record pending and resets the cursor. */
  restartPush(babyId: string): Promise<void>;
  /**
   * After a 410: resets the cursor. The last page of the pull that follows, even after a restart of
   * the app, drops the synced records that no page contained.
   */
  restartPull(babyId: string): Promise<void>;
  /** An edit puts a rejected record back in the outbox. */
  getRejectedRecords(babyId: string): Promise<RecordSet>;
}
