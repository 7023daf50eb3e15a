import type { ReactElement } from 'react';

import { isLongOpenNap } from '@/app/domain/openSession';
import type { BabyLog } from '@/app/domain/records';
import type { GuidanceState } from '@/app/domain/suggestions/guidanceState';
import type { Instant } from '@/app/domain/time';
import { useAppState } from '@/app/hooks/useAppState';
import { useSyncStatus } from '@/app/hooks/useSync';
import { getEndConflict } from '@/app/store/selectors';
import { isActionRequired } from '@/app/sync/babySyncStatus';
import { describeSyncStatus } from '@/app/sync/describeSyncStatus';

import { AddSleepPrompt } from './AddSleepPrompt';
import { EndConflictPrompt } from './EndConflictPrompt';
import { LongNapPrompt } from './LongNapPrompt';
import { QuarantinePrompt } from './QuarantinePrompt';
import { SyncPrompt } from './SyncPrompt';

/** The guidance card has room for one prompt: the first of these that applies. */
export function usePrompt(
  { baby, openSession }: BabyLog,
  guidance: GuidanceState,
  now: Instant,
): ReactElement | null {
  const conflict = useAppState((state) => getEndConflict(state, baby.id));
  const hasNewQuarantine = useAppState(
    (state) => state.quarantinedCount > state.settings.acknowledgedQuarantineCount,
  );
  const syncStatus = useSyncStatus(baby.id);

  if (hasNewQuarantine) return <QuarantinePrompt />;
  if (conflict)
    return <EndConflictPrompt key={conflict.localVersion.id} conflict={conflict} now={now} />;
  if (openSession && isLongOpenNap(openSession, now))
    return <LongNapPrompt session={openSession} />;
  if (isActionRequired(syncStatus) || syncStatus.type === 'downloading') {
    return <SyncPrompt label={describeSyncStatus(syncStatus, baby.name, now).title} />;
  }
  if (guidance.type === 'noRecentWake') return <AddSleepPrompt label="Add the last sleep" />;
  if (guidance.type !== 'asleep' && guidance.phase === 'passed')
    return <AddSleepPrompt label="Add a sleep that isn’t logged" />;
  return null;
}
