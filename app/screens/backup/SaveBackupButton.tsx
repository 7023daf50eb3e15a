import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { BACKUP_MIME_TYPE, getBackupFileName, serializeBackup } from '@/app/backup/backupFile';
import { Button } from '@/app/components/ui/Button';
import { useServices } from '@/app/context/RuntimeContext';
import { useActions } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';

/** Writes the backup file and opens the share sheet, where the user chooses its destination. */
export function SaveBackupButton(): ReactElement {
  const { fileSharing } = useServices();
  const { createBackup } = useActions();
  const save = useSave();
  const shareBackup = useMutation({
    async mutationFn() {
      const backup = await createBackup();
      const name = getBackupFileName(backup);
      const file = await fileSharing.writeTextFile(name, BACKUP_MIME_TYPE, serializeBackup(backup));
      await fileSharing.shareFile(file);
    },
  });
  return (
    <Button
      icon="share-outline"
      label="Save a backup"
      isBusy={shareBackup.isPending}
      onPress={() => save(() => shareBackup.mutateAsync())}
    />
  );
}
