import type { Page } from '@playwright/test';

import type { ScenarioName } from '@/dev/demo/scenarios';
import { openTab, pressButton } from '@/dev/playwright/openPreview';
import type { FakeNotifier } from '@/dev/standIns/handsFree/FakeNotifier';

import { defineScreenshot } from './defineScreenshot';

const WIDGET_SCENARIOS: ScenarioName[] = [
  'first-launch',
  'window-open',
  'window-passed',
  'bedtime',
  'napping',
  'night-waking',
  'open-over-16-hours',
];

async function openShortcuts(page: Page, widgetSize = 'Medium'): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Voice and widgets');
  await page.getByRole('radio', { name: widgetSize }).click();
}

async function openTips(page: Page): Promise<void> {
  await openShortcuts(page);
  await page.getByText('Use your own words').scrollIntoViewIfNeeded();
}

async function turnRemindersOn(page: Page, notifier: Partial<FakeNotifier>): Promise<void> {
  await page.evaluate(
    (patch) => void Object.assign(window.napling.standIns.notifier, patch),
    notifier,
  );
  await openTab(page, 'Settings');
  const toggle = page.getByRole('switch', { name: 'Remind me' });
  await toggle.click();
  await toggle.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

defineScreenshot('shortcuts', { scenario: 'upcoming' }, openShortcuts);
defineScreenshot('shortcuts-tips', { scenario: 'upcoming' }, openTips);
defineScreenshot('shortcuts-android', { scenario: 'twins' }, async (page) => {
  await page.evaluate(() => (window.napling.runtime.services.platform = 'android'));
  await openShortcuts(page);
});
defineScreenshot('shortcuts-lock-screen', { scenario: 'window-open' }, (page) =>
  openShortcuts(page, 'Lock Screen'),
);
defineScreenshot('shortcuts-long-name-12h', { scenario: 'long-name', clock: '12h' }, (page) =>
  openShortcuts(page, 'Small'),
);
defineScreenshot('shortcuts-12h', { scenario: 'first-days', clock: '12h' }, openShortcuts);
defineScreenshot('shortcuts-large-text', { scenario: 'upcoming', hasLargeText: true }, openTips);
for (const scenario of WIDGET_SCENARIOS) {
  defineScreenshot(`widget-${scenario}`, { scenario }, openShortcuts);
}

defineScreenshot('reminders-on', { scenario: 'upcoming' }, (page) => turnRemindersOn(page, {}));
defineScreenshot('reminders-denied', { scenario: 'upcoming' }, (page) =>
  turnRemindersOn(page, { permission: 'denied' }),
);
defineScreenshot(
  'reminders-inexact-large-text',
  { scenario: 'upcoming', hasLargeText: true },
  (page) => turnRemindersOn(page, { isExact: false }),
);
