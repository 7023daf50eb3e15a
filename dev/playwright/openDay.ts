import type { Page } from '@playwright/test';

import { openTab } from './openPreview';

/** The middle of a row may be covered by a block, which opens its session instead. */
const LABEL_POSITION = { x: 20, y: 12 };

/** Opens the list for `Today`, or for a weekday such as `Friday`, from Timeline. */
export async function openDay(page: Page, dayName: string): Promise<void> {
  await openTab(page, 'Timeline');
  await page
    .getByRole('button', { name: new RegExp(`^${dayName}.*: `) })
    .click({ position: LABEL_POSITION });
}
