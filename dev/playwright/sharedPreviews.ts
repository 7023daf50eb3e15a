import { type RealServer, startRealServer } from '@/test/server/startRealServer';
import { type Browser, type Page, test as baseTest } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  chooseSync,
  openSharingScreen,
  openStorageChoice,
  signInWithEmail,
  submitJoinCode,
} from './accountActions';
import { openPreview, openTab, pressButton } from './openPreview';

interface SharedPreviews {
  owner: Page;
  partner: Page;
}

/** Takes two browser contexts through onboarding, an invite and a join, and leaves both on Home. */
async function openSharedPreviews(browser: Browser, server: RealServer): Promise<SharedPreviews> {
  const [owner, partner] = await Promise.all([browser.newPage(), browser.newPage()]);
  await Promise.all(
    [owner, partner].map((page) => openPreview(page, { api: server.url, now: '2027-01-09T13:00' })),
  );

  await openStorageChoice(owner);
  await chooseSync(owner);
  await signInWithEmail(owner, server, `${randomUUID()}@example.com`);
  await openSharingScreen(owner, 'Partner');
  await pressButton(owner, 'Invite a partner');
  const joinCode = await owner.getByText(/^\w{4}-\w{4}$/).innerText();
  await pressButton(owner, 'Back');
  await openTab(owner, 'Home');

  await submitJoinCode(partner, joinCode);
  await signInWithEmail(partner, server, `${randomUUID()}@example.com`);
  await openTab(partner, 'Home');
  return { owner, partner };
}

/** Adds the fixture `previews`: two phones that share a baby through the real server. */
export const test = baseTest.extend<{ previews: SharedPreviews }>({
  previews: async ({ browser, baseURL }, runTest) => {
    const server = await startRealServer({ corsOrigins: [String(baseURL)] });
    try {
      const previews = await openSharedPreviews(browser, server);
      await runTest(previews);
      await Promise.all([previews.owner.close(), previews.partner.close()]);
    } finally {
      await server.stop();
    }
  },
});
