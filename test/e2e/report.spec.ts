import { expect, test } from '@playwright/test';

import { getDaysEndingOn } from '@/app/domain/summaries/dayRange';
import { createReportHtml } from '@/app/reports/pdf/reportHtml';
import { createScenario } from '@/dev/demo/scenarios';
import { openPreview, openTab, pressButton } from '@/dev/playwright/openPreview';
import { buildBaby, buildBabyLog } from '@/test/builders';

/** A4's width and Letter's height, at WebKit's 1.25 CSS pixels to the point. */
const SMALLEST_PAGE_SIZE = { width: 744, height: 990 };

function createDemoReport(dayCount: number) {
  const { now, seed } = createScenario('year');
  const baby = buildBaby({ name: 'W'.repeat(40), birthDate: '2025-02-01' });
  const log = buildBabyLog({ baby, sessions: seed.sessions, feeds: seed.feeds });
  return createReportHtml(log, getDaysEndingOn(now, dayCount), {
    now,
    clockFormat: '12h',
    amountUnit: 'oz',
  });
}

for (const format of ['A4', 'Letter']) {
  for (const { dayCount, pageCount } of [
    { dayCount: 14, pageCount: 2 },
    { dayCount: 365, pageCount: 20 },
  ]) {
    test(`a report of ${dayCount} days prints on ${pageCount} ${format} pages`, async ({
      page,
    }) => {
      await page.setContent(createDemoReport(dayCount));

      const pdf = await page.pdf({ format });

      await expect(page.getByText(`Page ${pageCount} of ${pageCount}`)).toBeVisible();
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(pageCount);
    });
  }
}

test('every page of a report fits the smallest page that iOS prints', async ({ page }) => {
  await page.setViewportSize(SMALLEST_PAGE_SIZE);
  await page.setContent(createDemoReport(365));

  const heights = await page
    .locator('.page')
    .evaluateAll((pages) => pages.map(({ scrollHeight }) => scrollHeight));

  expect(Math.max(...heights)).toBeLessThanOrEqual(SMALLEST_PAGE_SIZE.height);
});

test('the preview downloads a CSV report', async ({ page }) => {
  await openPreview(page, { scenario: 'upcoming' });
  await openTab(page, 'Insights');
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'CSV' }).click();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share CSV');

  expect((await download).suggestedFilename()).toBe('Mila-sleep-2026-12-27-to-2027-01-09.csv');
});
