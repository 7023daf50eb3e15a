import type { ReactElement } from 'react';

import { ListSection } from '@/app/components/ListSection';
import { useRuntime } from '@/app/context/RuntimeContext';
import type { BabyLog } from '@/app/domain/records';
import { formatEntryCount } from '@/app/sync/describeSyncStatus';

import { RequestRow } from './RequestRow';

function MoveEntriesRow({ source, target }: { source: BabyLog; target: BabyLog }): ReactElement {
  const { store } = useRuntime();
  const entries = formatEntryCount(source.sessions.length + source.feeds.length);
  return (
    <RequestRow
      icon="git-merge"
      label={`Move your log of ${source.baby.name}`}
      description={`${entries}, into ${target.baby.name}’s shared log`}
      sheet={{
        title: `Move into ${target.baby.name}’s shared log?`,
        message: `Everyone who shares it will see your ${entries}, and your own log of ${source.baby.name} is removed from this phone. Sleeps that you both logged can be merged in Timeline.`,
        confirmLabel: 'Move entries',
        successMessage: 'Entries moved',
        onConfirm: () => store.sync.moveEntries(source.baby.id, target.baby.id),
      }}
    />
  );
}

interface MoveEntriesSectionProps {
  sources: readonly BabyLog[];
  targets: readonly BabyLog[];
}

/** Offers to move each of this phone's own logs into each shared one. */
export function MoveEntriesSection({
  sources,
  targets,
}: MoveEntriesSectionProps): ReactElement | null {
  if (sources.length === 0 || targets.length === 0) return null;
  return (
    <ListSection title="Is it the same baby?" footnote="If not, the logs simply stay separate.">
      {sources.flatMap((source) =>
        targets.map((target) => (
          <MoveEntriesRow key={source.baby.id + target.baby.id} source={source} target={target} />
        )),
      )}
    </ListSection>
  );
}
