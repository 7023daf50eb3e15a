import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { phoneFileSharing } from '../fileSharing';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function mockRegion(regionCode: string | null) {
  (getLocales as jest.Mock).mockReturnValue([{ regionCode }]);
}

function writePrintedFile(text: string) {
  const file = new File(Paths.cache, 'Print', '5d1e.pdf');
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

beforeEach(() => {
  mockRegion('GB');
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: writePrintedFile(`%PDF ${options?.html}`).uri,
    numberOfPages: 1,
  }));
});

afterEach(() => phoneFileSharing.deleteExportedFiles());

test('writes text as UTF-8', async () => {
  const file = await phoneFileSharing.writeTextFile('sleep.csv', 'text/csv', 'Zoë');

  expect([...(await phoneFileSharing.readBytes(file))]).toEqual([0x5a, 0x6f, 0xc3, 0xab]);
});

test('moves a printed PDF to the given name', async () => {
  const { uri } = await phoneFileSharing.writePdfFile('Mila.pdf', 'report');

  expect(uri).toBe('file:///mock/cache/exports/Mila.pdf');
  expect(await new File(uri).text()).toBe('%PDF report');
});

test('replaces an earlier PDF with the same name', async () => {
  await phoneFileSharing.writePdfFile('Mila.pdf', 'first');
  const { uri } = await phoneFileSharing.writePdfFile('Mila.pdf', 'second');

  expect(await new File(uri).text()).toBe('%PDF second');
});

test.each([
  ['US', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('prints in region %s on %d × %d points', async (regionCode, width, height) => {
  mockRegion(regionCode);

  await phoneFileSharing.writePdfFile('Mila.pdf', 'report');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'report',
    width,
    height,
    textZoom: 100,
  });
});

test('opens the share sheet with the file and its MIME type', async () => {
  const file = await phoneFileSharing.writeTextFile('sleep.csv', 'text/csv', 'date');

  await phoneFileSharing.shareFile(file);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/exports/sleep.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'sleep.csv',
  });
});

test('deletes exported files', async () => {
  const { uri } = await phoneFileSharing.writeTextFile('sleep.csv', 'text/csv', 'date');

  await phoneFileSharing.deleteExportedFiles();

  expect(new File(uri).exists).toBe(false);
});

test('deletes a PDF that was printed but never moved', async () => {
  const printedFile = writePrintedFile('%PDF');

  await phoneFileSharing.deleteExportedFiles();

  expect(printedFile.exists).toBe(false);
});
