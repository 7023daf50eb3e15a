import type { Page } from '@playwright/test';

import { PICKER_LABEL } from '@/dev/standIns/pickerText';

import { pressButton } from './openPreview';

/** Opens the picker behind the button `name` and confirms `text`: `2027-01-09` or `13:05`. */
export async function pickValue(page: Page, name: string | RegExp, text: string): Promise<void> {
  await pressButton(page, name);
  await page.getByLabel(PICKER_LABEL).fill(text);
  await pressButton(page, 'Done');
}
