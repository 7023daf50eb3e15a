import type { Page } from '@playwright/test';

import type { ScenarioName } from '@/dev/demo/scenarios';
import type { Seed } from '@/dev/seedKeyValueStore';
import { PICKER_LABEL } from '@/dev/standIns/pickerText';

export interface PreviewOptions {
  scenario?: ScenarioName;
  /** Records of the caller's own, in place of a scenario. */
  seed?: Seed;
  /** Local time, such as `2027-01-09T13:05`. */
  now?: string;
  clock?: '12h';
  /** The sync server's URL. */
  api?: string;
}

/** Phones taller than this have a notch and a home indicator. */
const HOME_BUTTON_PHONE_MAX_HEIGHT = 736;

async function emulateSafeArea(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) > HOME_BUTTON_PHONE_MAX_HEIGHT;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

/** Opens the preview with a phone's safe areas and waits for the first screen. */
export async function openPreview(
  page: Page,
  { seed, ...parameters }: PreviewOptions = {},
): Promise<void> {
  await emulateSafeArea(page);
  page.on('pageerror', (error) => console.error('Uncaught error in the preview:', error));
  if (seed) await page.addInitScript(`window.naplingSeed = ${JSON.stringify(seed)}`);
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await page.getByRole('heading').first().waitFor();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Opens the picker behind the button `name` and confirms `text`: `2027-01-09` or `13:05`. */
export async function pickValue(page: Page, name: string | RegExp, text: string): Promise<void> {
  await pressButton(page, name);
  await page.getByLabel(PICKER_LABEL).fill(text);
  await pressButton(page, 'Done');
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
