import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-print writes. A PDF stays there if the app is killed before it is moved. */
const PRINT_DIRECTORY_NAME = 'Print';

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export interface ExportedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileSharing {
  /** Replaces an earlier file with the same `name`, as `writePdfFile` does. */
  writeTextFile(name: string, mimeType: string, text: string): Promise<ExportedFile>;
  /** Prints on the region's paper size without margins, so `html` must supply its own. */
  writePdfFile(name: string, html: string): Promise<ExportedFile>;
  readBytes(file: ExportedFile): Promise<Uint8Array>;
  /** Opens the system share sheet with `file`. */
  shareFile(file: ExportedFile): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}

function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export const phoneFileSharing: FileSharing = {
  async writeTextFile(name, mimeType, text) {
    const file = prepareExportFile(name);
    file.write(text);
    return { uri: file.uri, name, mimeType };
  },

  async writePdfFile(name, html) {
    const usesLetter = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '');
    const { uri } = await printToFileAsync({
      html,
      ...(usesLetter ? LETTER_SIZE_PT : A4_SIZE_PT),
      // Android's WebView would otherwise apply the system text size, and pages would overflow.
      textZoom: 100,
    });
    const file = prepareExportFile(name);
    await new File(uri).move(file, { overwrite: true });
    return { uri: file.uri, name, mimeType: 'application/pdf' };
  },

  readBytes: ({ uri }) => new File(uri).bytes(),

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async deleteExportedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
