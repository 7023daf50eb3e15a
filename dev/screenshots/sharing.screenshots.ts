import { BABY_ID, buildBaby, buildSleepSession } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { type ApiUser, connectInMemory, createApiUser } from '@/test/server/ApiUser';
import { OWNER_EMAIL, PARTNER_EMAIL } from '@/test/server/signIn';
import type { Page } from '@playwright/test';

import { openSharingScreen } from '@/dev/playwright/accountActions';
import { openTab, pressButton } from '@/dev/playwright/openPreview';
import { signInPreview } from '@/dev/playwright/routeToInMemoryServer';

import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';

const OTHER_BABY_ID = '00000000-0000-4000-8000-000000000002';

const seed = { babies: [buildBaby()] };
const options = { now: '2027-01-09T12:48', seed };

/** Signs the preview in, and returns another user of the same server. */
async function signInBesideOtherUser(page: Page): Promise<ApiUser> {
  return createApiUser(connectInMemory(await signInPreview(page)), PARTNER_EMAIL);
}

async function showMembers(page: Page): Promise<void> {
  const partner = await signInBesideOtherUser(page);
  const { code } = await page.evaluate(
    (id) => window.napling.runtime.sync.api.createInvite(id),
    BABY_ID,
  );
  await partner.api.joinBaby({ code });
  await openSharingScreen(page, 'Partner');
  await page.getByText(PARTNER_EMAIL).waitFor();
}

/** Leaves the preview with one baby, which the returned user owns. */
async function joinAsPartner(page: Page): Promise<ApiUser> {
  const owner = await signInBesideOtherUser(page);
  await owner.syncBaby(OTHER_BABY_ID, { baby: buildBaby({ id: OTHER_BABY_ID }) });
  const { code } = await owner.api.createInvite(OTHER_BABY_ID);
  await page.evaluate(
    async ({ joinCode, ownBabyId }) => {
      const { store, sync } = window.napling.runtime;
      await sync.sharing.joinBaby(joinCode);
      await sync.sharing.eraseServerCopy(ownBabyId);
      await sync.syncNow();
      await store.actions.removeBaby(ownBabyId);
    },
    { joinCode: code, ownBabyId: BABY_ID },
  );
  return owner;
}

function importDays(page: Page, dayCount: number): Promise<unknown> {
  return page.evaluate(
    ({ babyId, ...records }) =>
      window.napling.runtime.store.actions.importRecords(babyId, records, () => undefined),
    { babyId: BABY_ID, sessions: buildRegularDays(dayCount), feeds: [] },
  );
}

async function showInvite(page: Page): Promise<void> {
  await signInPreview(page);
  await openSharingScreen(page, 'Partner');
  await pressButton(page, 'Invite a partner');
  await page.getByText('Send invite').waitFor();
}

defineScreenshot('sharing-storage-device-only', options, (page) =>
  openSharingScreen(page, 'Storage'),
);
defineScreenshot('sharing-storage-synced', options, async (page) => {
  await signInPreview(page);
  await openSharingScreen(page, 'Storage');
});
defineScreenshot('sharing-storage-erase', options, async (page) => {
  await signInPreview(page);
  await openSharingScreen(page, 'Storage');
  await pressButton(page, 'Erase the server’s copy');
});
defineScreenshot('sharing-changes-waiting', options, async (page) => {
  await signInPreview(page);
  await page.route('**/sync', (route) => route.abort());
  await importDays(page, 1);
  await openSharingScreen(page, 'Storage');
});
defineScreenshot('sharing-uploading', options, async (page) => {
  await signInPreview(page);
  let requestCount = 0;
  await page.route('**/sync', (route) => {
    requestCount += 1;
    return requestCount <= 3 ? route.fallback() : undefined;
  });
  await openSharingScreen(page, 'Storage');
  await importDays(page, 300);
  await page.getByRole('progressbar').waitFor();
});
defineScreenshot('sharing-sign-in-again', options, async (page) => {
  (await signInPreview(page)).expireTokens(OWNER_EMAIL);
  await openSharingScreen(page, 'Storage');
});
defineScreenshot('sharing-no-longer-shared', options, async (page) => {
  await (await joinAsPartner(page)).api.eraseBaby(OTHER_BABY_ID);
  await page.evaluate(() => window.napling.runtime.sync.syncNow());
  await openSharingScreen(page, 'Storage');
});
defineScreenshot(
  'sharing-rejected',
  { ...options, seed: { ...seed, sessions: [buildSleepSession('2027-01-08 13:00', '07:00')] } },
  async (page) => {
    await signInPreview(page);
    await openSharingScreen(page, 'Storage');
  },
);
defineScreenshot('sharing-partner-device-only', options, (page) =>
  openSharingScreen(page, 'Partner'),
);
defineScreenshot('sharing-invite', options, showInvite);
defineScreenshot('sharing-invite-12h', { ...options, clock: '12h' }, showInvite);
defineScreenshot('sharing-members', options, showMembers);
defineScreenshot('sharing-members-large-text', { ...options, hasLargeText: true }, showMembers);
defineScreenshot('sharing-members-as-partner', options, async (page) => {
  await joinAsPartner(page);
  await openSharingScreen(page, 'Partner');
});
defineScreenshot('sharing-settings-owner', options, async (page) => {
  await signInPreview(page);
  await openTab(page, 'Settings');
});
defineScreenshot('sharing-settings-partner', options, async (page) => {
  await joinAsPartner(page);
  await openTab(page, 'Settings');
});
defineScreenshot('sharing-privacy', options, openFromTab('Settings', 'Privacy'));
defineScreenshot('sharing-delete-all', options, openFromTab('Settings', 'Delete all data'));
defineScreenshot('sharing-delete-all-synced', options, async (page) => {
  await signInPreview(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
});
