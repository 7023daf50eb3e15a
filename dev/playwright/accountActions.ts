import type { Page } from '@playwright/test';

import { openTab, pickValue, pressButton } from './openPreview';

export async function openSharingScreen(page: Page, name: 'Storage' | 'Partner'): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${name},`));
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
}

/** Completes the email and code steps. */
export async function signInWithEmail(
  page: Page,
  server: { getSignInCode(email: string): string },
  email: string,
): Promise<void> {
  await submitEmail(page, email);
  const codeInput = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeInput.waitFor();
  await codeInput.fill(server.getSignInCode(email));
}

export async function submitJoinCode(page: Page, code: string): Promise<void> {
  await pressButton(page, 'Join or sign in');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await pressButton(page, 'Join');
}

export async function openStorageChoice(page: Page): Promise<void> {
  await pressButton(page, 'Get started');
  await page.getByLabel('Name').fill('Mila');
  await pickValue(page, /Birth date/, '2026-09-09');
  await pressButton(page, 'Continue');
}

export async function chooseSync(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Sync and share' }).click();
  await pressButton(page, 'Continue with email');
}
