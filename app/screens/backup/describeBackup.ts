import { type BackupError, MAX_BACKUP_SIZE_MB } from '@/app/backup/backupFile';
import type { RestoreSummary } from '@/app/store/actions/backupActions';
import { formatRecordCounts } from '@/app/text/formatRecords';

/** `unreadable`: the system could not hand the file over. */
type FileError = BackupError | 'unreadable';

interface Outcome {
  title: string;
  message: string;
}

export const FILE_ERROR_TEXTS: Record<FileError, Outcome> = {
  notBackup: {
    title: 'That isn’t a backup',
    message: 'Backups are .json files. For a CSV file, there’s Import history in Settings.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'Part of it is missing or changed, so nothing was restored.',
  },
  newerVersion: {
    title: 'Napling needs an update',
    message: 'This backup comes from a newer version. It will open once the app is updated.',
  },
  tooLarge: {
    title: 'That file is too large',
    message: `A backup can be up to ${MAX_BACKUP_SIZE_MB} MB, so this is probably another kind of file.`,
  },
  unreadable: {
    title: 'That file didn’t open',
    message: 'If it’s in a cloud drive, it may need to download to this phone first.',
  },
};

export function describeRestore({ sessionCount, feedCount, otherCount }: RestoreSummary): Outcome {
  const title = 'Backup restored';
  if (sessionCount + feedCount > 0) {
    return { title, message: `${formatRecordCounts(sessionCount, feedCount)} came back.` };
  }
  return otherCount > 0
    ? { title, message: 'This phone now has everything in the backup.' }
    : { title: 'Already up to date', message: 'This phone had everything in that backup.' };
}
