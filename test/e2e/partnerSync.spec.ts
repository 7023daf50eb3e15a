import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from '@/dev/playwright/openPreview';
import { test } from '@/dev/playwright/sharedPreviews';

function advanceClock(page: Page, durationMs: number) {
  return page.evaluate((offsetMs) => {
    const { clock } = window.napling;
    clock.setNow(clock.getNow() + offsetMs);
  }, durationMs);
}

test('a nap started on one phone can be ended on the other', async ({
  previews: { owner, partner },
}) => {
  await pressButton(owner, 'Start nap');
  await advanceClock(partner, 45 * 60_000);
  await pressButton(partner, 'End sleep');
  await expect(owner.getByRole('button', { name: 'Start nap' })).toBeVisible();
});

test('a nap logged in airplane mode reaches the partner on reconnecting', async ({
  previews: { owner, partner },
}) => {
  const partnerNap = partner.getByText('45 min · 1 nap');
  await owner.context().setOffline(true);
  await pressButton(owner, 'Start nap');
  await Promise.all([owner, partner].map((page) => advanceClock(page, 45 * 60_000)));
  await pressButton(owner, 'End sleep');
  await pressButton(owner, 'Skip');
  await openTab(owner, 'Settings');
  await openTab(partner, 'Timeline');
  await expect(owner.getByText('1 change waiting to sync')).toBeVisible();
  await expect(partnerNap).toBeHidden();

  await owner.context().setOffline(false);

  await expect(partnerNap).toBeVisible();
  await expect(owner.getByText('Synced just now')).toBeVisible();
});
