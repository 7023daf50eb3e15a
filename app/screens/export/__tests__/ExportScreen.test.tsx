import { screen } from '@testing-library/react-native';

import type { FakeFileSharing } from '@/dev/standIns/FakeFileSharing';
import { buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, openTab, pickValue, pressButton } from '@/test/userActions';
import { waitForSharedFile } from '@/test/waitForSharedFile';

let fileSharing: FakeFileSharing;

beforeEach(async () => {
  const sessions = [
    buildSleepSession('2026-10-05 09:00', '2026-10-05 10:00'),
    buildSleepSession('09:00', '10:00'),
  ];
  ({ fileSharing } = (await renderApp({ sessions })).services);
  await openTab('Settings');
  await pressButton('Export a report');
});

test('shares a PDF of the last 14 days by default', async () => {
  await pressButton('Share PDF');

  expect(await waitForSharedFile(fileSharing)).toMatchObject({
    name: 'Mila-sleep-2026-12-27-to-2027-01-09.pdf',
    mimeType: 'application/pdf',
    text: expect.stringContaining('<title>Sleep report for Mila</title>'),
  });
});

test('shares a report for custom dates', async () => {
  await pickValue(/^From/, '2026-10-01');
  await pickValue(/^To,/, '2026-10-31');
  await pressButton('Share PDF');

  expect((await waitForSharedFile(fileSharing)).name).toBe(
    'Mila-sleep-2026-10-01-to-2026-10-31.pdf',
  );
});

test('starts "All" on the day of the first session', async () => {
  await chooseOption('All');

  expect(screen.getByRole('button', { name: 'From, 5 Oct 2026' })).toBeOnTheScreen();
});

test('explains an empty range and disables sharing', async () => {
  await pickValue(/^To,/, '2027-01-05');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose dates that have sleep logged.');
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('shows progress until the report has been shared', async () => {
  let finishSharing: (() => void) | undefined;
  jest
    .spyOn(fileSharing, 'shareFile')
    .mockReturnValue(new Promise((resolve) => (finishSharing = resolve)));

  await pressButton('Share PDF');
  expect(await screen.findByRole('button', { name: 'Preparing the report' })).toBeBusy();

  finishSharing?.();
  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

test('shares the report on a second try after a failure', async () => {
  jest.spyOn(fileSharing, 'writePdfFile').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Share PDF');
  await screen.findByText(/^The report couldn’t be made/);

  await pressButton('Share PDF');

  expect((await waitForSharedFile(fileSharing)).mimeType).toBe('application/pdf');
});

test('offers no link in device-only mode', () => {
  expect(screen.queryByRole('button', { name: /link/ })).toBeNull();
});
