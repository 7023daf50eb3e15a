import { isBabySyncOn } from '@/app/sync/syncSelectors';

import { useAppState } from './useAppState';
import { useIsSignedIn } from './useSync';

/** Whether the baby syncs and the server has answered for it at least once. */
export function useIsBabyOnServer(babyId: string): boolean {
  const hasCursor = useAppState(
    (state) => isBabySyncOn(state, babyId) && state.shares[babyId]?.cursor !== null,
  );
  return useIsSignedIn() && hasCursor;
}
