import { act, screen } from '@testing-library/react-native';

import { createNetworkStandIns } from '@/dev/standIns/network/networkStandIns';

import { BABY_ID } from './builders';
import { renderApp, type RenderedApp } from './renderApp';
import { InMemoryServer } from './server/InMemoryServer';
import { PARTNER_EMAIL, signIn, signInAndSync } from './server/signIn';
import { startDevice, startPartnerDevice, type TestDevice } from './TestDevice';
import { enterText, openTab, pressButton } from './userActions';

type RenderOptions = Parameters<typeof renderApp>[0];

interface ConnectedApp extends RenderedApp {
  server: InMemoryServer;
}

/** The app in device-only mode, with a server in reach. */
export async function renderConnectedApp(
  options?: RenderOptions,
  server = new InMemoryServer(),
): Promise<ConnectedApp> {
  return { ...(await renderApp({ ...options, services: createNetworkStandIns(server) })), server };
}

/** The app of a baby's owner, whose partner has joined on another device. */
export async function renderOwnerApp(
  options?: RenderOptions,
): Promise<ConnectedApp & { partner: TestDevice }> {
  const app = await renderConnectedApp(options);
  await act(() => signInAndSync(app.runtime.sync, app.server));
  return { ...app, partner: await act(() => startPartnerDevice(app.server, app.runtime.sync)) };
}

/** A new install, unless `options` has babies, whose user holds an invite from `owner`. */
export async function renderInvitedApp(
  options?: RenderOptions,
): Promise<ConnectedApp & { owner: TestDevice; joinCode: string }> {
  const server = new InMemoryServer();
  const owner = await startDevice(server);
  await signInAndSync(owner.sync, server);
  const { code } = await owner.sync.api.createInvite(BABY_ID);
  return {
    ...(await renderConnectedApp({ babies: [], ...options }, server)),
    owner,
    joinCode: code,
  };
}

/** The app of a partner who has joined the baby of `owner`. */
export async function renderPartnerApp(): Promise<ConnectedApp & { owner: TestDevice }> {
  const app = await renderInvitedApp();
  const { sync } = app.runtime;
  await act(async () => {
    await signIn(sync, app.server, PARTNER_EMAIL);
    await sync.sharing.joinBaby(app.joinCode);
    await sync.syncNow();
  });
  return app;
}

export async function openSharingScreen(name: 'Storage' | 'Partner'): Promise<void> {
  await openTab('Settings');
  await pressButton(new RegExp(`^${name},`));
}

export async function submitEmail(email: string): Promise<void> {
  await enterText('Email', email);
  await pressButton('Send code');
}

/** Completes the email and code steps. */
export async function signInWithEmail(server: InMemoryServer, email: string): Promise<void> {
  await submitEmail(email);
  await screen.findByText('Check your email');
  await enterText('Sign-in code', server.getSignInCode(email));
}
