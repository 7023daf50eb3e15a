import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import type { Member, SharedBaby } from '@/app/api/schemas';
import { useAppState } from '@/app/hooks/useAppState';
import { useIsBabyOnServer } from '@/app/hooks/useIsBabyOnServer';
import { useIsSignedIn, useSync } from '@/app/hooks/useSync';
import { getSyncedBabyIds, isSyncOn } from '@/app/sync/syncSelectors';

/** Loads again each time its screen gains focus. */
export function useMembers(babyId: string, refetchIntervalMs?: number): UseQueryResult<Member[]> {
  const { api } = useSync();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['members', babyId],
    queryFn: () => api.listMembers(babyId),
    enabled: useIsBabyOnServer(babyId) && isFocused,
    refetchInterval: refetchIntervalMs,
  });
}

/** Refreshes the user's roles while sync is on. Returns the account's babies that the phone lacks. */
export function useRefreshedShares(): SharedBaby[] {
  const { sharing } = useSync();
  const userId = useAppState((state) => state.account?.userId);
  const syncedBabyIds = useAppState(useShallow(getSyncedBabyIds));
  const isSignedIn = useIsSignedIn();
  const isEnabled = useAppState(isSyncOn) && isSignedIn;
  const { data = [] } = useQuery({
    queryKey: ['shares', userId, syncedBabyIds],
    queryFn: () => sharing.refreshShares(),
    enabled: isEnabled,
  });
  return isEnabled ? data : [];
}
