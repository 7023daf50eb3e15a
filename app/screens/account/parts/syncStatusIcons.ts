import type { IconName } from '@/app/components/ui/Icon';
import type { BabySyncStatus } from '@/app/sync/babySyncStatus';

export const SYNC_STATUS_ICONS: Record<BabySyncStatus['type'], IconName> = {
  deviceOnly: 'phone-portrait',
  notUploaded: 'phone-portrait',
  signInRequired: 'key',
  otherAccount: 'swap-horizontal',
  shareGone: 'cloud-offline',
  babyLimitReached: 'cloud-offline',
  uploading: 'cloud-upload',
  downloading: 'cloud-download',
  retrying: 'time',
  syncing: 'sync',
  recordsRejected: 'cloud',
  synced: 'cloud-done',
};
