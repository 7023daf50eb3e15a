import type { SleepSession } from '@/app/domain/records';
import { getDayStart } from '@/app/domain/time';
import type { Page } from '@playwright/test';
import { isWeekend } from 'date-fns/isWeekend';

import { createScenario } from '@/dev/demo/scenarios';
import { openTab, pressButton, type PreviewOptions } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';

const { now, seed } = createScenario('upcoming');

function filterDemoSessions(isKept: (session: SleepSession) => boolean): PreviewOptions {
  return {
    now: new Date(now).toISOString(),
    seed: { ...seed, sessions: seed.sessions.filter(isKept), feeds: [] },
  };
}

const FIRST_DAY = filterDemoSessions(
  ({ kind, start }) => kind === 'nap' && start > getDayStart(now),
);
const DAYCARE = filterDemoSessions(({ kind, start }) => kind === 'night' || isWeekend(start));

async function openInsights(page: Page, rangeLabel = '4 weeks'): Promise<void> {
  await openTab(page, 'Insights');
  await page.getByRole('radio', { name: rangeLabel, exact: true }).dispatchEvent('click');
}

function scrollToChart(page: Page): Promise<void> {
  return page
    .getByRole('radiogroup', { name: 'Chart range' })
    .evaluate((element) => element.parentElement?.scrollIntoView());
}

async function selectDay(page: Page): Promise<void> {
  await openInsights(page);
  await pressButton(page, /^Mon 4 Jan/);
}

defineScreenshot('insights-empty', { scenario: 'first-launch' }, openFromTab('Insights'));
defineScreenshot('insights-first-nap', FIRST_DAY, openFromTab('Insights'));
defineScreenshot('insights-first-days', { scenario: 'first-days' }, openFromTab('Insights'));
defineScreenshot('insights-four-weeks', { scenario: 'upcoming' }, openInsights);
defineScreenshot('insights-partly-logged', DAYCARE, openInsights);
defineScreenshot('insights-week', { scenario: 'twins' }, (page) => openInsights(page, 'Week'));
defineScreenshot('insights-year', { scenario: 'year' }, (page) => openInsights(page, 'Year'));
defineScreenshot('insights-day-selected', { scenario: 'upcoming' }, selectDay);
defineScreenshot('insights-large-text', { scenario: 'newborn', hasLargeText: true }, openInsights);

defineScreenshot('insights-week-selected', { scenario: 'year' }, async (page) => {
  await openInsights(page, '3 months');
  await pressButton(page, /^26 Dec – 1 Jan/);
  await scrollToChart(page);
});

defineScreenshot('insights-observations', { scenario: 'upcoming', clock: '12h' }, async (page) => {
  await openInsights(page);
  await page.getByText('logged feeds').scrollIntoViewIfNeeded();
});

defineScreenshot(
  'insights-day-large-text',
  { scenario: 'upcoming', clock: '12h', hasLargeText: true },
  async (page) => {
    await selectDay(page);
    await scrollToChart(page);
  },
);
