import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBaby, buildSleepSession } from '@/test/builders';
import {
  openSharingScreen,
  renderInvitedApp,
  renderOwnerApp,
  renderPartnerApp,
  signInWithEmail,
} from '@/test/renderSyncedApp';
import { OWNER_EMAIL, PARTNER_EMAIL } from '@/test/server/signIn';
import { enterText, findTab, openTab, pressButton } from '@/test/userActions';

async function submitJoinCode(code: string) {
  await pressButton('Join or sign in');
  await enterText('Invite code', code);
  await pressButton('Join');
}

test('a partner joins from the welcome screen without creating a baby', async () => {
  const { server, joinCode, getLog } = await renderInvitedApp();
  await submitJoinCode(joinCode);
  await signInWithEmail(server, PARTNER_EMAIL);
  await findTab('Home');
  expect(getLog().baby).toEqual(buildBaby());
});

test('a wrong invite code can be corrected without signing in again', async () => {
  const { server, joinCode } = await renderInvitedApp();
  await submitJoinCode('2222-2222');
  await signInWithEmail(server, PARTNER_EMAIL);
  expect(await screen.findByRole('alert')).toHaveTextContent(/That invite code didn’t work/);

  await enterText('Invite code', joinCode);
  await pressButton('Join');

  expect(await findTab('Home')).toBeOnTheScreen();
});

test('a partner with their own log is offered to move its entries', async () => {
  const ownBaby = buildBaby({ id: '00000000-0000-4000-8000-000000000002', name: 'Millie' });
  const ownNap = buildSleepSession('09:00', '10:00', { babyId: ownBaby.id });
  const { server, joinCode, owner } = await renderInvitedApp({
    babies: [ownBaby],
    sessions: [ownNap],
  });
  await openSharingScreen('Partner');
  await submitJoinCode(joinCode);
  await signInWithEmail(server, PARTNER_EMAIL);

  await pressButton('Move your log of Millie');
  await pressButton('Move entries');

  await waitFor(() => expect(owner.getSessions()).toMatchObject([{ id: ownNap.id }]));
});

test('Send invite shares the link and the code', async () => {
  const { services } = await renderOwnerApp();
  await openSharingScreen('Partner');
  await pressButton('Invite someone else');
  await pressButton('Send invite');
  expect(services.textSharing.sharedMessages).toEqual([
    expect.stringMatching(
      /^Join Mila’s sleep log in Napling: napling:\/\/join\/(\w{4})(\w{4})\n.*enter \1-\2\./s,
    ),
  ]);
});

test('the owner’s Settings show that the log is shared', async () => {
  await renderOwnerApp();
  await openTab('Settings');
  expect(await screen.findByRole('button', { name: 'Partner, Shared' })).toBeOnTheScreen();
});

test('the owner removes a partner', async () => {
  const { partner } = await renderOwnerApp();
  await openSharingScreen('Partner');
  await pressButton(`Remove ${PARTNER_EMAIL}`);
  await pressButton('Remove');
  await waitFor(() => expect(screen.queryByText(PARTNER_EMAIL)).toBeNull());
  await partner.sync.syncNow();
  expect(partner.getStatus()).toEqual({ type: 'shareGone' });
});

test('a partner sees no owner controls', async () => {
  await renderPartnerApp();
  await openSharingScreen('Partner');
  await screen.findByText(OWNER_EMAIL);
  expect(screen.queryByRole('button', { name: /^(Invite|Remove) / })).toBeNull();

  await pressButton('Back');
  await openSharingScreen('Storage');
  await screen.findByRole('button', { name: 'Sign out' });
  expect(screen.queryByRole('button', { name: 'Erase the server’s copy' })).toBeNull();
});

test('a partner gets the owner controls after the owner deletes their account', async () => {
  const { owner } = await renderPartnerApp();
  await act(() => owner.sync.account.deleteAccount());
  await openSharingScreen('Partner');
  expect(await screen.findByRole('button', { name: 'Invite a partner' })).toBeOnTheScreen();
});

test('a partner who leaves keeps the log on the phone', async () => {
  await renderPartnerApp();
  await openSharingScreen('Partner');
  await pressButton('Leave this log');
  await pressButton('Leave');
  expect(await screen.findByText('Mila’s log isn’t being synced.')).toBeOnTheScreen();
});

test('an invite link fills in the code and sends nothing by itself', async () => {
  const { services, joinCode } = await renderInvitedApp();
  await act(async () => services.deepLinks.openUrl(`napling://join/${joinCode}`));
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(joinCode);
  expect(services.network.requests).toEqual([]);
});
