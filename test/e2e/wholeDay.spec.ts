import { expect, type Page, test } from '@playwright/test';

import { openDay } from '@/dev/playwright/openDay';
import { openPreview, openTab, pickValue, pressButton } from '@/dev/playwright/openPreview';
import { parseTime } from '@/test/builders';

/** Sets the clock, and comes back to Home so that it reads the new time. */
async function openHomeAt(page: Page, time: string) {
  await openTab(page, 'Timeline');
  await page.evaluate((now) => window.napling.clock.setNow(now), parseTime(time));
  await openTab(page, 'Home');
}

async function pressButtonAt(page: Page, time: string, name: string) {
  await openHomeAt(page, time);
  await pressButton(page, name);
}

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('logs, corrects and reviews a whole day', async ({ page }) => {
  await page.clock.setFixedTime(parseTime('06:40'));
  await openPreview(page, { scenario: 'first-launch', now: '2027-01-09T06:40' });

  await test.step('adds last night', async () => {
    await pressButton(page, 'Add the last sleep');
    await pickValue(page, /^End time/, '06:10');
    await pressButton(page, 'Save');
    await expect(page.getByText('Awake for 30 min')).toBeVisible();
  });

  await test.step('logs a bottle', async () => {
    await pressButtonAt(page, '07:00', 'Feed');
    await page.getByRole('combobox', { name: 'Type' }).selectOption('Bottle');
    await page.getByLabel('Amount (ml)').fill('150');
    await pressButton(page, 'Save');
    await expect(page.getByText('Feed saved')).toBeVisible();
  });

  await test.step('times and rates a nap', async () => {
    await pressButtonAt(page, '08:30', 'Start nap');
    await pressButtonAt(page, '09:45', 'End sleep');
    await page.getByRole('radio', { name: 'Easy' }).click();
    await pressButton(page, 'Save');
  });

  await test.step('adds a nap that was not timed', async () => {
    await openHomeAt(page, '15:00');
    await openTab(page, 'Timeline');
    await pressButton(page, 'Add a sleep or feed');
    await pressButton(page, 'A sleep');
    await pickValue(page, /^Start time/, '12:30');
    await pickValue(page, /^End time/, '14:00');
    await pressButton(page, 'Save');
  });

  await test.step('corrects the first nap after an overlap error', async () => {
    await pressButton(page, 'Nap, 08:30 – 09:45');
    await pickValue(page, /^End time/, '13:00');
    await pressButton(page, 'Save');
    await expect(page.getByText('This overlaps the nap at 12:30 – 14:00.')).toBeVisible();
    await pickValue(page, /^End time/, '10:00');
    await page.getByRole('combobox', { name: 'Woke up' }).selectOption('Calm');
    await pressButton(page, 'Save');
  });

  await test.step('undoes a deletion', async () => {
    await pressButton(page, 'Nap, 12:30 – 14:00');
    await pressButton(page, 'Delete');
    await pressButton(page, 'Undo');
    await expect(getButton(page, 'Nap, 12:30 – 14:00')).toBeVisible();
  });

  await test.step('leaves a note for the sitter', async () => {
    await openTab(page, 'Settings');
    await pressButton(page, /^Handoff note/);
    await page.getByRole('textbox').fill('Back by 17:00.');
    await pressButton(page, 'Save');
    await pressButtonAt(page, '15:10', 'Handoff');
    await expect(page.getByText('Back by 17:00.').filter({ visible: true })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('times a night with a feed in it', async () => {
    await pressButtonAt(page, '19:15', 'Start night');
    await pressButtonAt(page, '23:30', 'Feed');
    await pressButton(page, 'Save');
    await pressButtonAt(page, '2027-01-10 06:45', 'End sleep');
    await pressButton(page, 'Skip');
  });

  await test.step('finds the longest stretch in Insights', async () => {
    await openTab(page, 'Insights');
    await expect(page.getByText('11 h 30 m').filter({ visible: true }).first()).toBeVisible();
  });

  await test.step('reads the day back', async () => {
    await openDay(page, 'Saturday');
    await expect(page.getByText('13 h 55 m', { exact: true })).toBeVisible();
    for (const name of [
      'Night, 19:30 – 06:10, 10 h 40 m',
      'Bottle, 07:00, 150 ml',
      'Nap, 08:30 – 10:00 · Easy · Woke calm, 1 h 30 m',
      'Nap, 12:30 – 14:00, 1 h 30 m',
      'Night, 19:15 – 06:45, 11 h 30 m',
      'Bottle, 23:30',
    ]) {
      await expect(getButton(page, name)).toBeVisible();
    }
  });
});
