import type { ReactElement } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { ProgressState } from '@/app/components/ProgressState';
import { Button } from '@/app/components/ui/Button';
import { useSync, useSyncStatus } from '@/app/hooks/useSync';
import { isActionRequired } from '@/app/sync/babySyncStatus';
import { formatEntryCount } from '@/app/sync/describeSyncStatus';

/** Shown while a baby has a share on this phone but its profile has not arrived. */
export function DownloadState({ babyId }: { babyId: string }): ReactElement {
  const { syncNow } = useSync();
  const status = useSyncStatus(babyId);

  if (isActionRequired(status)) {
    return <EmptyState title="No longer shared" message="A new invite will bring this log back." />;
  }
  if (status.type === 'retrying') {
    return (
      <EmptyState
        title="The download has paused"
        message="It carries on by itself when Napling can connect."
      >
        <Button label="Try now" onPress={syncNow} />
      </EmptyState>
    );
  }
  const message =
    status.type === 'downloading'
      ? `${formatEntryCount(status.receivedCount)} so far`
      : 'This takes a moment.';
  return <ProgressState title="Downloading the log" message={message} />;
}
