import { getLogsToUpload } from '@/app/sync/syncSelectors';
import type { SyncStoreState } from '@/app/sync/SyncStore';

/** Names the babies that turning sync on would upload. Null when there are none. */
export function describeUpload(state: SyncStoreState): string | null {
  const names = getLogsToUpload(state).map(({ baby }) => baby.name);
  if (state.settings.storageMode === 'sync' || names.length === 0) return null;
  return `Everything logged for ${names.join(' and ')} will be uploaded to your account.`;
}
