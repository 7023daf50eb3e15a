import { BABY_ID, buildBaby, buildSleepSession, parseTime } from '@/test/builders';
import { connectInMemory, createApiUser } from '@/test/server/ApiUser';
import { OWNER_EMAIL } from '@/test/server/signIn';
import type { Page } from '@playwright/test';

import { pressButton } from '@/dev/playwright/openPreview';
import { signInPreview } from '@/dev/playwright/routeToInMemoryServer';

import { defineScreenshot } from './defineScreenshot';

const CONFLICT_PROMPT = 'Another phone changed a sleep';

const openNap = buildSleepSession('13:05', null);
const options = { now: '2027-01-09T14:20', seed: { babies: [buildBaby()], sessions: [openNap] } };

function syncNow(page: Page): Promise<unknown> {
  return page.evaluate(() => window.napling.runtime.sync.syncNow());
}

/** Ends the nap here, then replaces that end from another phone. */
async function createEndConflict(page: Page): Promise<void> {
  const otherPhone = await createApiUser(connectInMemory(await signInPreview(page)), OWNER_EMAIL);
  await pressButton(page, 'End sleep');
  await pressButton(page, 'Skip');
  await syncNow(page);
  const session = { ...openNap, end: parseTime('13:55'), updatedAt: parseTime('14:22') };
  await otherPhone.syncBaby(BABY_ID, { sessions: [session] });
  await syncNow(page);
  await page.getByText(CONFLICT_PROMPT).waitFor();
}

defineScreenshot('home-end-conflict', options, createEndConflict);
defineScreenshot('sheet-end-conflict', options, async (page) => {
  await createEndConflict(page);
  await pressButton(page, CONFLICT_PROMPT);
});
defineScreenshot('home-sign-in-again', options, async (page) => {
  (await signInPreview(page)).expireTokens(OWNER_EMAIL);
  await syncNow(page);
  await page.getByText('Sign in again').waitFor();
});
