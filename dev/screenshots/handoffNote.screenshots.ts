import type { Page } from '@playwright/test';

import { openTab, pressButton } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';

async function openNote(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Handoff note/);
}

defineScreenshot('note-empty', { scenario: 'first-launch' }, openNote);
defineScreenshot('note-written', { scenario: 'upcoming' }, openNote);
defineScreenshot('note-large-text', { scenario: 'long-name', hasLargeText: true }, openNote);
defineScreenshot('note-too-long', { scenario: 'upcoming' }, async (page) => {
  await openNote(page);
  await page.getByRole('textbox').fill('The sleep sack is on the cot rail. '.repeat(15));
});
