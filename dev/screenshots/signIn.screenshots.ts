import { BABY_ID, buildBaby } from '@/test/builders';
import { connectInMemory, createApiClient, createApiUser } from '@/test/server/ApiUser';
import type { InMemoryServer } from '@/test/server/InMemoryServer';
import { OWNER_EMAIL, PARTNER_EMAIL } from '@/test/server/signIn';
import type { Page } from '@playwright/test';

import {
  chooseSync,
  openSharingScreen,
  openStorageChoice,
  signInWithEmail,
  submitEmail,
  submitJoinCode,
} from '@/dev/playwright/accountActions';
import { pressButton } from '@/dev/playwright/openPreview';
import { routeToInMemoryServer } from '@/dev/playwright/routeToInMemoryServer';

import { defineScreenshot } from './defineScreenshot';

const now = '2027-01-09T20:41';

async function openEmailStep(page: Page): Promise<InMemoryServer> {
  const server = await routeToInMemoryServer(page);
  await pressButton(page, 'Join or sign in');
  await pressButton(page, 'Sign in to your account');
  return server;
}

async function openCodeStep(page: Page, code: string): Promise<void> {
  await openEmailStep(page);
  await submitEmail(page, OWNER_EMAIL);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

defineScreenshot('account-storage-choice', { now }, openStorageChoice);
defineScreenshot('account-storage-choice-large-text', { now, hasLargeText: true }, async (page) => {
  await openStorageChoice(page);
  await page.getByRole('radio', { name: 'Sync and share' }).click();
});
defineScreenshot('account-email', { now }, async (page) => {
  await openEmailStep(page);
});
defineScreenshot('account-email-offline', { now }, async (page) => {
  await page.route('**/auth/code', (route) => route.abort());
  await openStorageChoice(page);
  await chooseSync(page);
  await submitEmail(page, OWNER_EMAIL);
  await page.getByRole('alert').waitFor();
});
defineScreenshot('account-email-rate-limited', { now }, async (page) => {
  const api = createApiClient(connectInMemory(await openEmailStep(page)));
  await Promise.all(Array.from({ length: 5 }, () => api.requestCode({ email: OWNER_EMAIL })));
  await submitEmail(page, OWNER_EMAIL);
  await page.getByRole('alert').waitFor();
});
defineScreenshot('account-code', { now }, (page) => openCodeStep(page, '4820'));
defineScreenshot('account-code-wrong', { now }, async (page) => {
  await openCodeStep(page, '123456');
  await page.getByRole('alert').waitFor();
});
defineScreenshot('account-empty', { now }, async (page) => {
  await signInWithEmail(page, await openEmailStep(page), OWNER_EMAIL);
  await page.getByText('No log here yet').waitFor();
});
defineScreenshot('account-join', { now }, (page) => pressButton(page, 'Join or sign in'));
defineScreenshot('account-join-wrong', { now }, async (page) => {
  const server = await routeToInMemoryServer(page);
  await submitJoinCode(page, 'K7MW-4QXD');
  await signInWithEmail(page, server, PARTNER_EMAIL);
  await page.getByRole('alert').waitFor();
});
defineScreenshot('account-joined', { scenario: 'first-days' }, async (page) => {
  const server = await routeToInMemoryServer(page);
  const owner = await createApiUser(connectInMemory(server), OWNER_EMAIL);
  await owner.syncBaby(BABY_ID, { baby: buildBaby() });
  await openSharingScreen(page, 'Partner');
  await submitJoinCode(page, (await owner.api.createInvite(BABY_ID)).code);
  await signInWithEmail(page, server, PARTNER_EMAIL);
  await page.getByText('Is it the same baby?').waitFor();
});
