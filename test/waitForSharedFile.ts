import { waitFor } from '@testing-library/react-native';

import type { ExportedFile } from '@/app/services/fileSharing';
import type { FakeFileSharing } from '@/dev/standIns/FakeFileSharing';

/** The first file that reaches the share sheet, with its text. */
export function waitForSharedFile(
  fileSharing: FakeFileSharing,
): Promise<ExportedFile & { text: string }> {
  return waitFor(() => {
    const [file] = fileSharing.sharedFiles;
    if (!file) throw new Error('fileSharing.sharedFiles is empty');
    return { ...file, text: fileSharing.readText(file) };
  });
}
