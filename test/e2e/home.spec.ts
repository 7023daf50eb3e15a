import { expect, test } from '@playwright/test';

import { openPreview, pickValue, pressButton } from '@/dev/playwright/openPreview';

const VIEWPORTS = [
  { width: 375, height: 667 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

for (const viewport of VIEWPORTS) {
  test(`the Start button fills 40% of a ${viewport.width} × ${viewport.height} screen, directly above the tabs`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openPreview(page, { scenario: 'window-passed' });

    const button = await page.getByRole('button', { name: 'Start nap' }).boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();

    expect(button.width).toBe(viewport.width);
    expect(button.height).toBeGreaterThanOrEqual(viewport.height * 0.4);
    expect(button.y + button.height).toBeCloseTo(tabBar.y, 0);
  });
}

test('a nap started after onboarding is still running after a reload', async ({ page }) => {
  await openPreview(page, { now: '2027-01-09T13:05' });
  await pressButton(page, 'Get started');
  await page.getByLabel('Name').fill('Mila');
  await pickValue(page, /Birth date/, '2026-09-09');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start logging');
  await pressButton(page, 'Start nap');
  await page.getByRole('button', { name: 'Undo' }).waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'End sleep' })).toBeVisible();
});

test('dragging a sheet down dismisses it', async ({ page }) => {
  await openPreview(page, { scenario: 'napping' });
  await pressButton(page, 'End sleep');
  const title = page.getByRole('heading', { name: /Mila napped/ });

  await title.hover();
  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 10 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});
