import type { ReactElement } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { InfoRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { useAppState } from '@/app/hooks/useAppState';
import { formatRecordCounts } from '@/app/text/formatRecords';

import { BabyContentsRow } from './BabyContentsRow';

/** What a backup of this phone would hold. */
export function BackupOverview(): ReactElement {
  const logs = useAppState((state) => state.logs);
  const isFullyLoaded = useAppState((state) => state.loadStatus === 'fullyLoaded');
  return (
    <>
      <EmptyState
        isMoonAwake
        title="Your log in one file"
        message="A copy to keep, or to take to a new phone. It needs no account."
      />
      <ListSection title="In the file">
        {logs.map(({ baby, sessions, feeds }) => (
          <BabyContentsRow
            key={baby.id}
            name={baby.name}
            contents={
              isFullyLoaded ? formatRecordCounts(sessions.length, feeds.length) : 'Counting…'
            }
          />
        ))}
        <InfoRow
          icon="settings"
          label="Settings and notes"
          description="Your sign-in is left out"
        />
        <InfoRow
          icon="lock-open"
          label="No password"
          description="Anyone who has the file can read it"
        />
      </ListSection>
    </>
  );
}
