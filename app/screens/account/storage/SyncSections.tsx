import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Baby } from '@/app/domain/records';
import { useAppState } from '@/app/hooks/useAppState';
import { useIsSignedIn } from '@/app/hooks/useSync';
import { getUnsharedLogs, isBabySyncOn } from '@/app/sync/syncSelectors';

import { MissingBabiesSection } from './MissingBabiesSection';
import { RejectedRecordsSection } from './RejectedRecordsSection';
import { MoveEntriesSection } from '../parts/MoveEntriesSection';
import { SyncStatusCard } from '../parts/SyncStatusCard';

/** What Storage shows only in sync mode. */
export function SyncSections({ selectedBaby }: { selectedBaby: Baby }): ReactElement {
  const isSignedIn = useIsSignedIn();
  const logs = useAppState((state) => state.logs);
  const unsharedLogs = useAppState(useShallow(getUnsharedLogs));
  const syncedLogs = useAppState(
    useShallow((state) => state.logs.filter(({ baby }) => isBabySyncOn(state, baby.id))),
  );

  if (!isSignedIn) return <SyncStatusCard baby={selectedBaby} />;
  return (
    <>
      {logs.map(({ baby }) => (
        <SyncStatusCard key={baby.id} baby={baby} />
      ))}
      <RejectedRecordsSection babyId={selectedBaby.id} />
      <MoveEntriesSection sources={unsharedLogs} targets={syncedLogs} />
      <MissingBabiesSection />
    </>
  );
}
