import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { phoneFilePicker } from '../filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** The picker copies the document into the cache under a generated name. */
function mockPickedDocument(name: string, text: string) {
  const copy = new File(Paths.cache, '1f0c.csv');
  copy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name, uri: copy.uri, lastModified: 0 }],
  });
  return copy;
}

test('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFilePicker.pickFile()).toBeNull();
});

test('gives the size in bytes when the provider reports none', async () => {
  mockPickedDocument('sleep.csv', 'Zoë');

  expect(await phoneFilePicker.pickFile()).toMatchObject({ name: 'sleep.csv', sizeBytes: 4 });
});

test('reads the text of the picked document', async () => {
  mockPickedDocument('sleep.csv', 'Zoë');

  const file = await phoneFilePicker.pickFile();

  expect(await file?.readText()).toBe('Zoë');
});

test('deletes the cached copy, never the original, after reading it', async () => {
  const copy = mockPickedDocument('sleep.csv', 'Start,End');

  await (await phoneFilePicker.pickFile())?.readText();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
  expect(copy.exists).toBe(false);
});
