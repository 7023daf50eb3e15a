import { screen } from '@testing-library/react-native';

import { parseBackup, serializeBackup } from '@/app/backup/backupFile';
import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import { buildBaby, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { openTab, pressButton } from '@/test/userActions';

const nap = buildSleepSession('2027-01-08 09:00', '2027-01-08 10:00');
const BACKUP = {
  createdAt: parseTime('2027-01-08 20:15'),
  settings: DEFAULT_SETTINGS,
  babies: [buildBaby()],
  sessions: [nap, buildSleepSession('2027-01-08 12:00', '2027-01-08 12:01', { deleted: true })],
  feeds: [buildFeed('2027-01-08 10:05'), buildFeed('2027-01-08 13:05')],
};
const BACKUP_TEXT = serializeBackup(BACKUP);

async function openBackupScreen(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton('Backup');
  return app;
}

async function chooseFile(text, options) {
  const app = await openBackupScreen(options);
  app.services.filePicker.setNextText('backup.json', text);
  await pressButton('Restore a backup');
  return app;
}

test('shares a file that holds the log', async () => {
  const { services } = await openBackupScreen({ sessions: [nap] });
  await pressButton('Save a backup');
  const [{ name, uri }] = services.fileSharing.sharedFiles;
  expect(name).toBe('napling-backup-2027-01-09.json');
  expect(parseBackup(services.fileSharing.contents.get(uri)).value.sessions).toEqual([nap]);
});

test('offers a retry when the file cannot be written', async () => {
  const { services } = await openBackupScreen();
  jest.spyOn(services.fileSharing, 'writeTextFile').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Save a backup');
  await pressButton('Try again');
  expect(services.fileSharing.sharedFiles).toHaveLength(1);
});

test('shows what a file holds before it restores anything', async () => {
  const app = await chooseFile(BACKUP_TEXT);
  expect(await screen.findByText(/Saved on 8 January 2027 at 20:15/)).toBeOnTheScreen();
  expect(screen.getByText('1 sleep and 2 feeds')).toBeOnTheScreen();
  expect(app.getLog().sessions).toEqual([]);
});

test('restores beside the entries that the phone already has', async () => {
  const newerNap = buildSleepSession('09:00', '10:00');
  const app = await chooseFile(BACKUP_TEXT, { sessions: [newerNap] });
  await pressButton('Restore');
  expect(await screen.findByText('1 sleep and 2 feeds came back.')).toBeOnTheScreen();
  expect(app.getLog().sessions).toEqual([nap, newerNap]);
});

test('offers a retry when the restore cannot be stored', async () => {
  const app = await chooseFile(BACKUP_TEXT);
  app.services.keyValueStore.failWrites({ failureCount: 1 });
  await pressButton('Restore');
  await pressButton('Try again');
  expect(app.getLog().sessions).toEqual([nap]);
});

test('names what is wrong with a file, and accepts another', async () => {
  const { services } = await chooseFile(BACKUP_TEXT.slice(0, 200));
  expect(await screen.findByText('This backup is damaged')).toBeOnTheScreen();
  services.filePicker.setNextText('backup.json', BACKUP_TEXT);
  await pressButton('Choose another file');
  expect(await screen.findByText('Restore this backup?')).toBeOnTheScreen();
});

test('says so when the system cannot read the file', async () => {
  const { services } = await openBackupScreen();
  jest.spyOn(services.filePicker, 'pickFile').mockRejectedValueOnce(new Error('not downloaded'));
  await pressButton('Restore a backup');
  expect(await screen.findByText('That file didn’t open')).toBeOnTheScreen();
});

test('a restore during onboarding leads to Home', async () => {
  const app = await renderApp({ babies: [] });
  await pressButton('Restore a backup');
  app.services.filePicker.setNextText('backup.json', BACKUP_TEXT);
  await pressButton('Choose a backup file');
  await pressButton('Restore');
  expect(await screen.findByRole('button', { name: 'Start nap' })).toBeOnTheScreen();
  expect(app.getLog().sessions).toEqual([nap]);
});

test('Home says so when only the first of two babies could be restored', async () => {
  const twin = buildBaby({ id: '00000000-0000-4000-8000-000000000002' });
  const { services } = await renderApp({ babies: [] });
  await pressButton('Restore a backup');
  const backup = { ...BACKUP, babies: [buildBaby(), twin], sessions: [], feeds: [] };
  services.filePicker.setNextText('backup.json', serializeBackup(backup));
  await pressButton('Choose a backup file');
  services.keyValueStore.failWrites({ afterCount: 2 });
  await pressButton('Restore');
  expect(await screen.findByText(/Restoring again, in Settings, adds the rest/)).toBeOnTheScreen();
});
