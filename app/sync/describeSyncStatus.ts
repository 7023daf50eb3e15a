import { getMinutesBetween, type Instant } from '@/app/domain/time';
import { formatCount } from '@/app/text/formatQuantity';

import type { BabySyncStatus } from './babySyncStatus';

export interface SyncStatusText {
  /** A few words, for a row or a notice's title. */
  title: string;
  message: string;
}

export const formatEntryCount = (count: number): string => formatCount(count, 'entry', 'entries');

function formatTimeAgo(instant: Instant, now: Instant): string {
  const elapsedMin = Math.floor(getMinutesBetween(instant, now));
  const elapsedHours = Math.floor(elapsedMin / 60);
  if (elapsedMin < 1) return 'just now';
  if (elapsedMin < 60) return `${elapsedMin} min ago`;
  if (elapsedHours < 24) return `${elapsedHours} h ago`;
  return `${formatCount(Math.floor(elapsedHours / 24), 'day')} ago`;
}

function describeRetry(
  { errorCode, pendingCount, lastSyncedAt }: Extract<BabySyncStatus, { type: 'retrying' }>,
  now: Instant,
): SyncStatusText {
  let title = 'Sync is delayed';
  let cause = 'The server isn’t answering. Everything is saved here, and Napling keeps trying.';
  if (errorCode === null)
    cause = 'This phone couldn’t read or save the log. It may be low on space.';
  if (errorCode === 'unreachable') {
    title = 'Offline';
    cause = 'Everything is saved here, and syncs when you’re back online.';
  }
  return {
    title: pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting to sync` : title,
    message:
      lastSyncedAt === null ? cause : `${cause} Last synced ${formatTimeAgo(lastSyncedAt, now)}.`,
  };
}

export function describeSyncStatus(
  status: BabySyncStatus,
  babyName: string,
  now: Instant,
): SyncStatusText {
  const log = `${babyName}’s log`;
  switch (status.type) {
    case 'deviceOnly':
      return { title: 'This phone only', message: 'Napling sends nothing anywhere.' };
    case 'notUploaded':
      return { title: 'Not synced', message: `${log} isn’t being synced.` };
    case 'signInRequired':
      return {
        title: 'Sign in again',
        message: 'Sync is paused until you sign in. Everything is saved on this phone.',
      };
    case 'otherAccount':
      return {
        title: 'Sync with this account?',
        message: `${log} was synced with another account. Nothing is uploaded until you choose.`,
      };
    case 'shareGone':
      return {
        title: 'No longer shared',
        message: `${log} has stopped syncing. Your copy stays on this phone.`,
      };
    case 'babyLimitReached':
      return {
        title: 'Account is full',
        message: `An account can sync 10 babies of its own, so ${log} stays on this phone.`,
      };
    case 'uploading':
      return {
        title: 'Uploading…',
        message: `${formatEntryCount(status.totalCount - status.sentCount)} to go. You can keep logging.`,
      };
    case 'downloading':
      return {
        title: 'Downloading…',
        message: `${formatEntryCount(status.receivedCount)} so far. You can keep logging.`,
      };
    case 'retrying':
      return describeRetry(status, now);
    case 'syncing':
      return { title: 'Syncing…', message: `Bringing ${log} up to date.` };
    case 'recordsRejected':
      return {
        title: `${formatEntryCount(status.rejectedCount)} not synced`,
        message: `The rest of ${log} is up to date.`,
      };
    case 'synced':
      return {
        title: `Synced ${formatTimeAgo(status.lastSyncedAt, now)}`,
        message: `${log} is up to date.`,
      };
  }
}
