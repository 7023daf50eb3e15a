import { act, screen } from '@testing-library/react-native';

import { BABY_ID, buildSleepSession } from '@/test/builders';
import {
  openSharingScreen,
  renderConnectedApp,
  renderOwnerApp,
  renderPartnerApp,
  signInWithEmail,
} from '@/test/renderSyncedApp';
import { OWNER_EMAIL } from '@/test/server/signIn';
import { chooseOption, pressButton } from '@/test/userActions';

const SYNCED_TEXT = 'Mila’s log is up to date.';

test('turning sync on signs in and uploads the log', async () => {
  const { server } = await renderConnectedApp({ sessions: [buildSleepSession('09:00', '10:00')] });
  await openSharingScreen('Storage');
  await chooseOption('Sync and share');
  await screen.findByText('Everything logged for Mila will be uploaded to your account.');
  await signInWithEmail(server, OWNER_EMAIL);
  await screen.findByText(SYNCED_TEXT);
  expect(server.getRecordLog(BABY_ID).getRecords().sessions).toHaveLength(1);
});

test('after Stop syncing, the sharing screens send no request', async () => {
  const { network } = (await renderOwnerApp()).services;
  await openSharingScreen('Storage');
  await chooseOption('This phone only');
  await pressButton('Stop syncing');
  network.requests.length = 0;

  for (const name of ['Partner', 'Storage'] as const) {
    await pressButton('Back');
    await openSharingScreen(name);
  }

  expect(network.requests).toEqual([]);
});

describe('after the token expires', () => {
  async function signInAgain(email: string) {
    const { server } = await renderOwnerApp();
    await act(async () => server.expireTokens(OWNER_EMAIL));
    await openSharingScreen('Storage');
    await pressButton('Sign in');
    await signInWithEmail(server, email);
  }

  test('signing in again resumes sync', async () => {
    await signInAgain(OWNER_EMAIL);
    expect(await screen.findByText(SYNCED_TEXT)).toBeOnTheScreen();
  });

  test('another account is asked before the log is uploaded', async () => {
    await signInAgain('robin@example.com');
    await screen.findByText(/Nothing is uploaded until you choose/);
    await pressButton('Upload as a new log');
    expect(await screen.findByText(SYNCED_TEXT)).toBeOnTheScreen();
  });
});

test('a log that is no longer shared can be kept on the phone', async () => {
  const { owner, runtime } = await renderPartnerApp();
  await owner.sync.sharing.eraseServerCopy(BABY_ID);
  await act(() => runtime.sync.syncNow());
  await openSharingScreen('Storage');
  await screen.findByText('No longer shared');
  await pressButton('Keep on this phone only');
  expect(await screen.findByText('Mila’s log isn’t being synced.')).toBeOnTheScreen();
});

test('lists a record that the server rejected', async () => {
  await renderOwnerApp({ sessions: [buildSleepSession('2027-01-08 13:00', '07:00')] });
  await openSharingScreen('Storage');
  expect(await screen.findByRole('button', { name: 'Nap, Yesterday, 13:00' })).toBeOnTheScreen();
});

test('a baby that was removed from the phone can be downloaded again', async () => {
  const { store, sync } = (await renderOwnerApp()).runtime;
  await act(async () => {
    await store.actions.addBaby({
      name: 'Theo',
      birthDate: '2026-09-09',
      premature: false,
      gestationalWeeks: null,
    });
    await store.actions.removeBaby(BABY_ID);
    await sync.syncNow();
  });
  await openSharingScreen('Storage');
  await pressButton('Mila, Download');
  expect(await screen.findByText(SYNCED_TEXT)).toBeOnTheScreen();
});

test.each([
  ['Sign out', 'Sign out now'],
  ['Delete account', 'Delete my account'],
])('%s keeps the log and switches to device only', async (rowName, confirmLabel) => {
  const sessions = [buildSleepSession('09:00', '10:00')];
  const { runtime } = await renderOwnerApp({ sessions });
  await openSharingScreen('Storage');
  await pressButton(rowName);
  await pressButton(confirmLabel);
  expect(runtime.store.getState()).toMatchObject({
    account: null,
    settings: { storageMode: 'local' },
    logs: [{ sessions }],
  });
});
