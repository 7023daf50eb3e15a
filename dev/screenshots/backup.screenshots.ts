import { BACKUP_MIME_TYPE, serializeBackup } from '@/app/backup/backupFile';
import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import type { Page } from '@playwright/test';

import { createScenario } from '@/dev/demo/scenarios';
import { pressButton } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';

const { now, seed } = createScenario('twins');
const BACKUP_TEXT = serializeBackup({
  createdAt: now,
  settings: DEFAULT_SETTINGS,
  babies: [...(seed.babies ?? [])],
  sessions: seed.sessions,
  feeds: seed.feeds,
});

const openBackup = openFromTab('Settings', 'Backup');

async function chooseBackup(page: Page, text = BACKUP_TEXT): Promise<void> {
  await openBackup(page);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore a backup');
  const file = { name: 'backup.json', mimeType: BACKUP_MIME_TYPE, buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

defineScreenshot('backup', { scenario: 'upcoming' }, openBackup);
defineScreenshot('backup-large-text', { scenario: 'long-name', hasLargeText: true }, openBackup);
defineScreenshot('backup-onboarding', {}, (page) => pressButton(page, 'Restore a backup'));
defineScreenshot('backup-confirm', { scenario: 'upcoming', clock: '12h' }, chooseBackup);

defineScreenshot('backup-restored', { scenario: 'upcoming' }, async (page) => {
  await chooseBackup(page);
  await pressButton(page, 'Restore');
});

defineScreenshot('backup-restore-failed', { scenario: 'upcoming' }, async (page) => {
  await chooseBackup(page);
  await page.evaluate(() => window.napling.standIns.keyValueStore.failWrites());
  await pressButton(page, 'Restore');
});

defineScreenshot('backup-wrong-file', { scenario: 'upcoming' }, (page) =>
  chooseBackup(page, 'date,kind,start,end'),
);

defineScreenshot('backup-damaged', { scenario: 'upcoming' }, (page) =>
  chooseBackup(page, BACKUP_TEXT.slice(0, 200)),
);
