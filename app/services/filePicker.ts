import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Can be called once. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** The copy holds a family's history, so it does not stay in the cache after it has been read. */
async function readAndDeleteCopy(copy: File): Promise<string> {
  try {
    return await copy.text();
  } finally {
    copy.delete();
  }
}

export const phoneFilePicker: FilePicker = {
  async pickFile() {
    // There is no type filter, because Android's providers give a CSV file many different types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { name: asset.name, sizeBytes: copy.size, readText: () => readAndDeleteCopy(copy) };
  },
};
