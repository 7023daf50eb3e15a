import { screen } from '@testing-library/react-native';

import { BABY_ID, buildSleepSession } from '@/test/builders';
import { renderOwnerApp } from '@/test/renderSyncedApp';
import { PARTNER_EMAIL } from '@/test/server/signIn';
import { openTab, pressButton, toggleSwitch } from '@/test/userActions';

const sessions = [buildSleepSession('09:00', '10:00')];

async function openSheet() {
  await openTab('Settings');
  await pressButton('Delete all data');
}

async function deleteDataAndAccount() {
  await openSheet();
  await toggleSwitch('Also delete my account');
  await pressButton('Delete data and account');
}

test('removes the token and leaves the partner’s log alone', async () => {
  const { partner, services } = await renderOwnerApp({ sessions });
  await openSheet();
  await pressButton('Delete everything');
  await partner.sync.syncNow();
  expect(services.tokenStore.token).toBeNull();
  expect(partner.getSessions()).toEqual(sessions);
});

test('deleting the account too passes the log to the partner', async () => {
  const { partner } = await renderOwnerApp({ sessions });
  await deleteDataAndAccount();
  await screen.findByRole('button', { name: 'Get started' });
  expect(await partner.sync.api.listMembers(BABY_ID)).toMatchObject([
    { email: PARTNER_EMAIL, role: 'owner' },
  ]);
});

test('deletes nothing when the account cannot be deleted', async () => {
  const { services, getLog } = await renderOwnerApp({ sessions });
  services.network.setOnline(false);
  await deleteDataAndAccount();
  await screen.findByText(/can’t connect right now/);
  expect(getLog().sessions).toEqual(sessions);
});

test('warns about changes that have not synced', async () => {
  const { services } = await renderOwnerApp();
  services.network.setOnline(false);
  await pressButton('Start nap');
  await openSheet();
  expect(screen.getByText(/1 change still waiting to sync will be lost/)).toBeOnTheScreen();
});
