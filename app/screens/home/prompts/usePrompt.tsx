import type { ReactElement } from 'react';

import { isLongOpenNap } from '@/app/domain/openSession';
import type { BabyLog } from '@/app/domain/records';
import type { GuidanceState } from '@/app/domain/suggestions/guidanceState';
import type { Instant } from '@/app/domain/time';
import { useAppState } from '@/app/hooks/useAppState';
import { useSyncStatus } from '@/app/hooks/useSync';
import { useAppNavigation } from '@/app/screens/routes';
import { getEndConflict } from '@/app/store/selectors';
import { isActionRequired } from '@/app/sync/babySyncStatus';
import { describeSyncStatus } from '@/app/sync/describeSyncStatus';

import { EndConflictPrompt } from './EndConflictPrompt';
import { LongNapPrompt } from './LongNapPrompt';
import { PromptRow } from './PromptRow';
import { QuarantinePrompt } from './QuarantinePrompt';

/** Null unless a sleep is probably missing from the log. */
function getAddSleepLabel(guidance: GuidanceState): string | null {
  if (guidance.type === 'asleep') return null;
  if (guidance.type === 'noRecentWake') return 'Add the last sleep';
  return guidance.phase === 'passed' ? 'Add a sleep that isn’t logged' : null;
}

/** The guidance card has room for one prompt: the first of these that applies. */
export function usePrompt(
  { baby, openSession }: BabyLog,
  guidance: GuidanceState,
  now: Instant,
): ReactElement | null {
  const { navigate } = useAppNavigation();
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
    const { title } = describeSyncStatus(syncStatus, baby.name, now);
    return <PromptRow icon="cloud-outline" label={title} onPress={() => navigate('Storage')} />;
  }

  const label = getAddSleepLabel(guidance);
  if (label === null) return null;
  return (
    <PromptRow
      icon="add-circle-outline"
      label={label}
      onPress={() => navigate('EditSession', {})}
    />
  );
}
