import { screen, waitFor } from '@testing-library/react-native';

import { submitBabySetup } from '@/test/onboarding';
import {
  renderConnectedApp,
  renderInvitedApp,
  signInWithEmail,
  submitEmail,
} from '@/test/renderSyncedApp';
import { buildErrorResponse } from '@/test/server/inMemory/RouteError';
import { OWNER_EMAIL } from '@/test/server/signIn';
import { chooseOption, enterText, findTab, pressButton } from '@/test/userActions';

async function chooseSyncInOnboarding() {
  await submitBabySetup({ birthDate: '2026-09-09' });
  await chooseOption('Sync and share');
  await pressButton('Continue with email');
}

async function openSignIn() {
  await pressButton('Join or sign in');
  await pressButton('Sign in to your account');
}

async function renderCodeStep() {
  const app = await renderConnectedApp({ babies: [] });
  await openSignIn();
  await submitEmail(OWNER_EMAIL);
  return app;
}

test('onboarding with the default choice opens no connection', async () => {
  const { network } = (await renderConnectedApp({ babies: [] })).services;
  await submitBabySetup({ birthDate: '2026-09-09' });
  await pressButton('Start logging');
  await findTab('Home');
  expect([...network.requests, ...network.socketUrls]).toEqual([]);
});

test('onboarding with sync uploads the new baby', async () => {
  const { server, getLog } = await renderConnectedApp({ babies: [] });
  await chooseSyncInOnboarding();
  await signInWithEmail(server, OWNER_EMAIL);
  await findTab('Home');
  await waitFor(() =>
    expect(server.getRecordLog(getLog().baby.id).getRecords().baby?.name).toBe('Mila'),
  );
});

test('onboarding with sync does not add a baby that the account already has', async () => {
  const { server, runtime } = await renderInvitedApp();
  await chooseSyncInOnboarding();
  await signInWithEmail(server, OWNER_EMAIL);
  await findTab('Home');
  expect(runtime.store.getState().logs).toHaveLength(1);
});

test('a parent who chose sync while offline can start on the phone', async () => {
  const { services, runtime } = await renderConnectedApp({ babies: [] });
  services.network.setOnline(false);
  await chooseSyncInOnboarding();
  await submitEmail(OWNER_EMAIL);
  await screen.findByText(/can’t connect right now/);

  await pressButton('Start on this phone for now');

  await findTab('Home');
  expect(runtime.store.getState().settings.storageMode).toBe('local');
});

test('a failure after the code was accepted is retried without a new code', async () => {
  const { server, services } = await renderInvitedApp();
  services.network.interceptor = (forward, { path }) =>
    path === '/babies' ? buildErrorResponse('internalError') : forward();
  await openSignIn();
  await signInWithEmail(server, OWNER_EMAIL);
  await screen.findByText('Almost there');
  services.network.interceptor = null;

  await pressButton('Try again');

  expect(await findTab('Home')).toBeOnTheScreen();
});

test('a mistyped address is refused before any request', async () => {
  const { services } = await renderConnectedApp({ babies: [] });
  await openSignIn();
  await submitEmail('alex@example');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an email address like name@example.com.',
  );
  expect(services.network.requests).toEqual([]);
});

test('a wrong code can be corrected', async () => {
  const { server } = await renderCodeStep();
  await enterText('Sign-in code', '000000');
  expect(await screen.findByRole('alert')).toHaveTextContent(/That code didn’t match/);
  await enterText('Sign-in code', server.getSignInCode(OWNER_EMAIL));
  expect(await screen.findByText('No log here yet')).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const { server, setTime } = await renderCodeStep();
  const firstCode = server.getSignInCode(OWNER_EMAIL);
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  await setTime('12:00:30');
  await pressButton('Send a new code');
  expect(server.getSignInCode(OWNER_EMAIL)).not.toBe(firstCode);
});

test('Back from the code step keeps the address', async () => {
  await renderCodeStep();
  await pressButton('Back');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
});
