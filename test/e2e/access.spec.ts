import { expect, test } from '@playwright/test';

import { openPreview, openTab, pressButton } from '@/dev/playwright/openPreview';

const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'textbox', 'combobox'];

/**
 * `buttons` are pressed in order, by keyboard, to reach the screen. `chartMarks` are as narrow as their data, and
 * each has a full-size alternative: the day's list, or the Previous and Next buttons.
 */
const SCREENS = {
  Welcome: { scenario: null },
  'Baby setup': { scenario: null, buttons: ['Get started'] },
  'Join or sign in': { scenario: null, buttons: ['Join or sign in'] },
  'Home with twins': { scenario: 'twins' },
  'Home during a nap': { scenario: 'napping' },
  'the Rate sheet': { scenario: 'napping', buttons: ['End sleep'] },
  'the Adjust start sheet': { scenario: 'napping', buttons: ['Adjust the start'] },
  'Edit sleep': { scenario: 'napping', buttons: ['End sleep', /Correct the times/] },
  'Add a feed': { buttons: ['Feed'] },
  Handoff: { buttons: ['Handoff'] },
  Timeline: { tab: 'Timeline', chartMarks: /^(Nap|Night), / },
  'a day': { tab: 'Timeline', buttons: [/^Friday 8 January/] },
  Insights: { tab: 'Insights', chartMarks: /^(Mon|Tue|Wed|Thu|Fri|Sat|Sun|Yesterday|Today)/ },
  Export: { tab: 'Settings', buttons: ['Export a report'] },
  Settings: { tab: 'Settings' },
  Storage: { tab: 'Settings', buttons: [/^Storage/] },
  'Voice and widgets': { tab: 'Settings', buttons: ['Voice and widgets'] },
};

async function getControls(page) {
  const controlsByRole = CONTROL_ROLES.map((role) =>
    page.getByRole(role).evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.getAttribute('aria-label') ?? '',
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    ),
  );
  return (await Promise.all(controlsByRole)).flat();
}

for (const [screenName, { scenario = 'upcoming', tab, buttons = [], chartMarks }] of Object.entries(
  SCREENS,
)) {
  test(`every control on ${screenName} has a name and a 48 × 48 target`, async ({ page }) => {
    await openPreview(page, scenario ? { scenario } : {});
    if (tab) await openTab(page, tab);
    for (const name of buttons) {
      await page.getByRole('button', { name, exact: true }).press('Enter');
    }

    const controls = await getControls(page);

    const isTooSmall = ({ name, width, height }) =>
      Math.min(width, height) < MIN_TARGET_SIZE && !chartMarks?.test(name);
    expect(controls).not.toEqual([]);
    expect(controls.filter((control) => control.name === '' || isTooSmall(control))).toEqual([]);
  });
}

test('the focus stays inside an open sheet', async ({ page }) => {
  await openPreview(page, { scenario: 'napping' });
  await pressButton(page, 'Adjust the start');
  const sheet = page.locator('[aria-modal]');
  const buttonCount = await sheet.getByRole('button').count();

  for (let index = 0; index <= buttonCount; index++) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
});

test('a sheet that does not scroll can be dragged down by its content', async ({ page }) => {
  await openPreview(page, { scenario: 'napping' });
  await pressButton(page, 'End sleep');
  const fieldLabel = page.getByText('Falling asleep', { exact: true });

  await fieldLabel.hover();
  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 10 });
  await page.mouse.up();

  await expect(fieldLabel).toBeHidden();
});

test('a dismissed sheet comes back when its save fails', async ({ page }) => {
  await openPreview(page, { scenario: 'napping' });
  await pressButton(page, 'End sleep');
  await page.getByRole('radio', { name: 'Calm' }).click();
  await page.evaluate(() => window.napling.standIns.keyValueStore.failWrites());

  await page.mouse.click(195, 100);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Skip' })).toBeInViewport();
});
