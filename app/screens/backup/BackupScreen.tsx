import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { readBackupFile } from '@/app/backup/backupFile';
import { EmptyState } from '@/app/components/EmptyState';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { useServices } from '@/app/context/RuntimeContext';
import { useAppState } from '@/app/hooks/useAppState';
import type { RestoreSummary } from '@/app/store/actions/backupActions';

import type { ScreenProps } from '../routes';
import { BackupOverview } from './BackupOverview';
import { describeRestore, FILE_ERROR_TEXTS } from './describeBackup';
import { RestoreSheet } from './RestoreSheet';
import { SaveBackupButton } from './SaveBackupButton';

/** Onboarding also opens this screen, before any baby exists. It then only restores. */
export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { filePicker } = useServices();
  const hasBaby = useAppState((state) => state.logs.length > 0);
  const [summary, setSummary] = useState<RestoreSummary | null>(null);
  const openFile = useMutation({
    async mutationFn() {
      const file = await filePicker.pickFile();
      return file && readBackupFile(file);
    },
  });
  const result = openFile.isError ? ({ ok: false, error: 'unreadable' } as const) : openFile.data;
  const title = hasBaby ? 'Backup' : 'Restore a backup';
  const openFileProps = { isBusy: openFile.isPending, onPress: () => openFile.mutate() };

  if (summary) {
    return (
      <StackScreen title={title} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState isMoonAwake {...describeRestore(summary)} />
      </StackScreen>
    );
  }

  if (result && !result.ok) {
    const footer = (
      <>
        <Button label="Choose another file" {...openFileProps} />
        <Button variant="secondary" label="Cancel" onPress={openFile.reset} />
      </>
    );
    return (
      <StackScreen title={title} footer={footer}>
        <EmptyState {...FILE_ERROR_TEXTS[result.error]} />
      </StackScreen>
    );
  }

  const footer = hasBaby ? (
    <>
      <SaveBackupButton />
      <Button variant="secondary" label="Restore a backup" {...openFileProps} />
    </>
  ) : (
    <Button icon="folder-open-outline" label="Choose a backup file" {...openFileProps} />
  );
  return (
    <StackScreen title={title} footer={footer}>
      {hasBaby ? (
        <BackupOverview />
      ) : (
        <EmptyState
          isMoonAwake
          title="Welcome back"
          message="A backup brings over every sleep, feed and setting. Your other phone can save one in Settings, under Backup."
        />
      )}
      {result && (
        <RestoreSheet
          backup={result.value}
          isMerge={hasBaby}
          onMerged={setSummary}
          onClose={openFile.reset}
        />
      )}
    </StackScreen>
  );
}
