import { getSum } from '@/app/domain/statistics';
import { getPendingCount } from '@/app/sync/syncSelectors';
import type { SyncStoreState } from '@/app/sync/SyncStore';
import { formatCount } from '@/app/text/formatQuantity';

/** What deleting this phone's data leaves on the server. Null when nothing is known to be there. */
export function describeServerCopy(state: SyncStoreState): string | null {
  const shares = Object.values(state.shares).filter((share) => !share.isGone);
  if (shares.length === 0) return state.account && 'Your account stays on the server.';

  const text = 'Your account and the server’s copy stay, and so does a partner’s log.';
  const pendingCount = getSum(shares.map(({ babyId }) => getPendingCount(state, babyId)));
  if (pendingCount === 0) return text;
  return `${text} ${formatCount(pendingCount, 'change')} still waiting to sync will be lost.`;
}
