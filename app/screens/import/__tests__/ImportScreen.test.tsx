import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

import { buildSleepSession, parseTime } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { openTab, pressButton } from '@/test/userActions';

const HUCKLEBERRY_LINES = [
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes',
  'Sleep,2026-10-21 20:05,2026-10-22 06:20,10:15,,,,',
  'Sleep,2026-10-21 14:00,,,,,,',
  'Feed,2026-10-21 11:00,,,Formula,Bottle,90ml,',
  'Sleep,2026-10-21 09:20,2026-10-21 10:30,01:10,,,,',
];

async function openImport(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton('Import history');
  return app;
}

async function chooseFile(lines: string[], options?: Parameters<typeof renderApp>[0]) {
  const app = await openImport(options);
  app.services.filePicker.setNextText('export.csv', lines.join('\n'));
  await pressButton('Choose a file');
  return app;
}

const findHeading = (name: string) => screen.findByRole('heading', { name });

test('stays on the list of supported apps when the picker is cancelled', async () => {
  await openImport();

  await pressButton('Choose a file');

  expect(screen.getByText('Huckleberry')).toBeOnTheScreen();
});

test('previews a file without saving it', async () => {
  const app = await chooseFile(HUCKLEBERRY_LINES);

  expect(await findHeading('2 sleeps')).toBeOnTheScreen();
  expect(screen.getByText('21 Oct 2026')).toBeOnTheScreen();
  expect(app.getLog().sessions).toEqual([]);
});

test('lists a skipped row under its reason', async () => {
  await chooseFile(HUCKLEBERRY_LINES);

  await pressButton('No end time or duration');

  expect(screen.getByText('Line 3')).toBeOnTheScreen();
});

test('saves the sleeps and feeds of the preview', async () => {
  const app = await chooseFile(HUCKLEBERRY_LINES);

  await pressButton('Import');

  expect(await screen.findByText('Added to Mila’s log: 2 sleeps and 1 feed')).toBeOnTheScreen();
  expect(app.getLog()).toMatchObject({
    sessions: [{ kind: 'nap' }, { kind: 'night' }],
    feeds: [{ amountMl: 90 }],
  });
});

test('undoes only the imported records, also after a double tap on Import', async () => {
  const session = buildSleepSession('09:00', '10:00');
  const app = await chooseFile(HUCKLEBERRY_LINES, { sessions: [session] });
  const importButton = await screen.findByRole('button', { name: 'Import' });
  fireEvent.press(importButton);
  fireEvent.press(importButton);

  await pressButton('Undo import');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect(app.getLog()).toMatchObject({ sessions: [session], feeds: [] });
});

test('shows progress until the save ends', async () => {
  const app = await chooseFile(HUCKLEBERRY_LINES);
  let resolveWrite = () => {};
  const write = new Promise<void>((resolve) => (resolveWrite = resolve));
  jest.spyOn(app.services.keyValueStore, 'setItem').mockReturnValue(write);

  await pressButton('Import');

  expect(await screen.findByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();
  resolveWrite();
  expect(await findHeading('History imported')).toBeOnTheScreen();
});

test('saves each record once when a save fails halfway and is retried', async () => {
  const app = await chooseFile(HUCKLEBERRY_LINES);
  app.services.keyValueStore.failWrites({ afterCount: 1, failureCount: 1 });
  await pressButton('Import');
  await screen.findByText('The import wasn’t saved');

  await pressButton('Try again');

  await findHeading('History imported');
  expect(app.getLog().sessions).toHaveLength(2);
});

test('asks for the child and the date order, and applies both answers', async () => {
  const app = await chooseFile([
    'Baby,Time,Duration',
    'Ada,10/11/26 09:20,70',
    'Leo,10/11/26 09:30,45',
  ]);

  await pressButton('Leo');
  await pressButton('10 November 2026');
  await pressButton('Import');

  await findHeading('History imported');
  expect(app.getLog().sessions).toMatchObject([{ start: parseTime('2026-11-10 09:30') }]);
});

test('points out a file that starts before the birth date', async () => {
  await chooseFile(['Start,End', '2026-09-08 09:20,10:30']);

  expect(await screen.findByText('This file starts before Mila was born.')).toBeOnTheScreen();
});

test.each([
  [['Date,Weight', '2026-10-21,6.1'], 'No sleep columns found'],
  [['Start,End', 'after lunch,14:00'], 'Nothing to import'],
])('answers %j with “%s”', async (lines, title) => {
  await chooseFile(lines);

  expect(await findHeading(title)).toBeOnTheScreen();
});

test.each([
  [21 * 1024 * 1024, 'This file is too large'],
  [1024, 'This file couldn’t be opened'],
])('answers an unreadable file of %d bytes with “%s”', async (sizeBytes, title) => {
  const app = await openImport();
  const readText = () => Promise.reject(new Error('Simulated read failure'));
  app.services.filePicker.nextFile = { name: 'export.csv', sizeBytes, readText };

  await pressButton('Choose a file');

  expect(await findHeading(title)).toBeOnTheScreen();
});

test('drops a file that is cancelled while it is being read', async () => {
  const app = await openImport();
  let resolveRead: ((text: string) => void) | undefined;
  const readText = () => new Promise<string>((resolve) => (resolveRead = resolve));
  app.services.filePicker.nextFile = { name: 'export.csv', sizeBytes: 1024, readText };
  await pressButton('Choose a file');
  await waitFor(() => expect(resolveRead).toBeDefined());

  await pressButton('Cancel');
  resolveRead?.(HUCKLEBERRY_LINES.join('\n'));
  await act(() => setTimeout(50));

  expect(screen.getByRole('heading', { name: 'Bring your history' })).toBeOnTheScreen();
});
