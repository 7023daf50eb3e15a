import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Backup } from '@/app/backup/backup';
import { ConfirmationSheet } from '@/app/components/ConfirmationSheet';
import { useRuntime } from '@/app/context/RuntimeContext';
import { useShowToast } from '@/app/context/ToastContext';
import type { Feed, SleepSession } from '@/app/domain/records';
import { useClockFormat } from '@/app/hooks/useFormats';
import type { RestoreSummary } from '@/app/store/actions/backupActions';
import { formatRecordCounts } from '@/app/text/formatRecords';
import { formatLongDate, formatTime } from '@/app/text/formatTime';

import { BabyContentsRow } from './BabyContentsRow';
import { describeRestore } from './describeBackup';

const FAILURE_MESSAGE = 'The restore didn’t finish. Your phone may be low on space.';
const PARTIAL_RESTORE_MESSAGE = `${FAILURE_MESSAGE} Restoring again, in Settings, adds the rest.`;

interface RestoreSheetProps {
  backup: Backup;
  /** Whether the phone already has a log for the backup to merge with. */
  isMerge: boolean;
  onMerged(summary: RestoreSummary): void;
  onClose(): void;
}

function countEntries(records: readonly (SleepSession | Feed)[], babyId: string): number {
  return records.filter((record) => record.babyId === babyId && !record.deleted).length;
}

export function RestoreSheet({
  backup,
  isMerge,
  onMerged,
  onClose,
}: RestoreSheetProps): ReactElement {
  const { store } = useRuntime();
  const clockFormat = useClockFormat();
  const showToast = useShowToast();
  // During onboarding, Home replaces this screen as soon as one baby is stored, so a toast reports.
  const restore = useMutation({
    mutationFn: () => store.actions.restoreBackup(backup),
    onSuccess(summary) {
      if (isMerge) onMerged(summary);
      else showToast({ message: describeRestore(summary).message });
    },
    onError() {
      if (isMerge || store.getState().logs.length === 0) return;
      showToast({ message: PARTIAL_RESTORE_MESSAGE, isPersistent: true });
    },
  });

  const { createdAt, babies, sessions, feeds } = backup;
  const savedText = `Saved on ${formatLongDate(createdAt)} at ${formatTime(createdAt, clockFormat)}.`;
  return (
    <ConfirmationSheet
      title="Restore this backup?"
      message={isMerge ? `${savedText} Anything newer on this phone is kept.` : savedText}
      confirmLabel={restore.isError ? 'Try again' : 'Restore'}
      isBusy={restore.isPending}
      error={restore.isError ? FAILURE_MESSAGE : undefined}
      onConfirm={() => restore.mutate()}
      onClose={onClose}
    >
      <View className="rounded-card bg-inset px-4 py-1">
        {babies.map(({ id, name }) => (
          <BabyContentsRow
            key={id}
            name={name}
            contents={formatRecordCounts(countEntries(sessions, id), countEntries(feeds, id))}
          />
        ))}
      </View>
    </ConfirmationSheet>
  );
}
