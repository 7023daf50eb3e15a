import type { Instant } from './time';

export const SHARE_ROLES = ['owner', 'partner'] as const;

type ShareRole = (typeof SHARE_ROLES)[number];

/** The signed-in user. The token is kept apart, in the secure store. */
export interface Account {
  userId: string;
  email: string;
}

/** One account's access to one baby on the server. */
export interface Membership {
  babyId: string;
  userId: string;
  role: ShareRole;
  joinedAt: Instant;
}

/** A membership, and how far this phone has synced it. */
export interface Share extends Membership {
  /** Null before the first response, and whenever everything must be pulled again. */
  cursor: string | null;
  /** When the last page of a pull was stored. */
  lastSyncedAt: Instant | null;
  /** The user left or was removed, or the server's copy was erased. */
  isGone: boolean;
  /** Only with `isGone`: the user knows, and keeps the baby on this phone alone. */
  isKeptLocal?: boolean;
  /** The id to which the baby is being copied, to be uploaded as a new log. */
  newBabyId?: string;
}
