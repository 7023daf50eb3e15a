import type { Page } from '@playwright/test';

import { pickValue, pressButton } from '@/dev/playwright/openPreview';
import { signInPreview } from '@/dev/playwright/routeToInMemoryServer';

import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';

const DEMO = { scenario: 'upcoming' } as const;

const openExport = openFromTab('Settings', 'Export a report');

async function openSyncedExport(page: Page): Promise<void> {
  await signInPreview(page);
  await openExport(page);
}

async function createLink(page: Page, format: 'PDF' | 'CSV'): Promise<void> {
  await page.getByRole('radio', { name: format }).click();
  await pressButton(page, 'Share as a link');
  await pressButton(page, 'Create link');
}

async function openLinkList(page: Page): Promise<void> {
  await openSyncedExport(page);
  for (const format of ['CSV', 'PDF'] as const) {
    await createLink(page, format);
    await pressButton(page, 'Done');
  }
  await pressButton(page, 'Shared links');
}

async function openOfflineExport(page: Page): Promise<void> {
  await openSyncedExport(page);
  await page.route('**/reports', (route) => route.abort());
}

defineScreenshot('export-options', DEMO, openExport);
defineScreenshot('export-sync', DEMO, openSyncedExport);
defineScreenshot('export-large-text', { scenario: 'long-name', hasLargeText: true }, openExport);
defineScreenshot('export-links', { ...DEMO, clock: '12h' }, openLinkList);

defineScreenshot('export-csv', { scenario: 'year' }, async (page) => {
  await openExport(page);
  await page.getByRole('radio', { name: 'CSV' }).click();
  await page.getByRole('radio', { name: 'All' }).click();
});

defineScreenshot('export-empty-range', DEMO, async (page) => {
  await openExport(page);
  await pickValue(page, /^From/, '2026-09-01');
  await pickValue(page, /^To,/, '2026-09-14');
});

defineScreenshot('export-progress', DEMO, async (page) => {
  await openExport(page);
  await page.evaluate(() => {
    window.napling.runtime.services.fileSharing.writePdfFile = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Share PDF');
});

defineScreenshot('export-failure', DEMO, async (page) => {
  await openExport(page);
  await page.evaluate(() => {
    window.napling.runtime.services.fileSharing.writePdfFile = () =>
      Promise.reject(new Error('disk full'));
  });
  await pressButton(page, 'Share PDF');
});

defineScreenshot('export-link-terms', DEMO, async (page) => {
  await openSyncedExport(page);
  await pressButton(page, 'Share as a link');
});

defineScreenshot('export-link-created', DEMO, async (page) => {
  await openSyncedExport(page);
  await createLink(page, 'PDF');
  await page.getByText('Your link is ready').waitFor();
});

defineScreenshot('export-link-offline', DEMO, async (page) => {
  await openOfflineExport(page);
  await createLink(page, 'CSV');
});

defineScreenshot('export-links-revoke', DEMO, async (page) => {
  await openLinkList(page);
  await pressButton(page, /^Revoke PDF/);
});

defineScreenshot('export-links-empty', DEMO, async (page) => {
  await openSyncedExport(page);
  await pressButton(page, 'Shared links');
});

defineScreenshot('export-links-offline', DEMO, async (page) => {
  await openOfflineExport(page);
  await pressButton(page, 'Shared links');
});
