import type { Instant } from '@/app/domain/time';
import type { Page } from '@playwright/test';
import { lightFormat } from 'date-fns/lightFormat';
import { randomUUID } from 'node:crypto';

import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';
import { generateHistory } from '../demo/generateHistory';
import { createScenario } from '../demo/scenarios';
import { pressButton } from '../playwright/openPreview';

const OPTIONS = { scenario: 'first-launch' } as const;

function buildHuckleberryExport(): string {
  const formatCell = (instant: Instant | null): string =>
    instant === null ? '' : lightFormat(instant, 'yyyy-MM-dd HH:mm');
  const endTime = createScenario(OPTIONS.scenario).now;
  const { sessions, feeds } = generateHistory({ babyId: randomUUID(), endTime, dayCount: 150 });
  return [
    'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes',
    ...sessions.map(
      ({ start, end }, index) =>
        `Sleep,${formatCell(start)},${formatCell(index % 200 === 37 ? null : end)}`,
    ),
    ...feeds.map(({ time }) => `Feed,${formatCell(time)},,,Formula,Bottle,120ml`),
    ...feeds.slice(0, 214).map(({ time }) => `Diaper,${formatCell(time)}`),
    'Growth,2026-11-02 10:00',
    'Sleep,2026-11-14 19:40,2026-11-15 17:05',
  ].join('\n');
}

const openImport = openFromTab('Settings', 'Import history');

async function chooseFile(page: Page, name: string, text: string): Promise<void> {
  await openImport(page);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function previewExport(page: Page): Promise<void> {
  await chooseFile(page, 'huckleberry-export.csv', buildHuckleberryExport());
  await page.getByRole('heading', { name: 'Skipped' }).waitFor();
}

async function importExport(page: Page): Promise<void> {
  await previewExport(page);
  await pressButton(page, 'Import');
  await page.getByRole('heading', { name: 'History imported' }).waitFor();
}

defineScreenshot('import-intro', OPTIONS, openImport);

defineScreenshot('import-spreadsheet-help', OPTIONS, async (page) => {
  await openImport(page);
  await pressButton(page, 'Your own spreadsheet');
});

defineScreenshot('import-reading', OPTIONS, async (page) => {
  await openImport(page);
  await page.evaluate(() => {
    window.napling.runtime.services.filePicker.pickFile = async () => ({
      name: 'huckleberry-export.csv',
      sizeBytes: 1024,
      readText: () => new Promise(() => {}),
    });
  });
  await pressButton(page, 'Choose a file');
});

defineScreenshot('import-question-child', OPTIONS, (page) =>
  chooseFile(page, 'sleep.csv', 'Baby,Time,Duration\nMila,3/4/26 13:00,55\nTheo,3/4/26 13:10,40'),
);

defineScreenshot('import-question-date-order', OPTIONS, (page) =>
  chooseFile(page, 'sleep.csv', 'Baby,Time,Duration\nMila,10/11/26 13:00,55'),
);

defineScreenshot('import-preview', OPTIONS, previewExport);

defineScreenshot(
  'import-preview-large-text',
  { scenario: 'long-name', hasLargeText: true, clock: '12h' },
  previewExport,
);

defineScreenshot('import-preview-before-birth', OPTIONS, (page) =>
  chooseFile(page, 'naps.csv', 'Date,Start,End\n2026-05-20,09:20,10:30\n,20:05,06:20'),
);

defineScreenshot('import-skipped-rows', OPTIONS, async (page) => {
  await previewExport(page);
  await pressButton(page, 'No end time or duration');
});

defineScreenshot('import-saving', OPTIONS, async (page) => {
  await previewExport(page);
  await page.evaluate(() => {
    const { keyValueStore } = window.napling.standIns;
    const setItem = keyValueStore.setItem.bind(keyValueStore);
    keyValueStore.setItem = (key, value) =>
      key.includes('feed') ? new Promise(() => {}) : setItem(key, value);
  });
  await pressButton(page, 'Import');
});

defineScreenshot('import-save-failed', OPTIONS, async (page) => {
  await previewExport(page);
  await page.evaluate(() => window.napling.standIns.keyValueStore.failWrites());
  await pressButton(page, 'Import');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
});

defineScreenshot('import-result', OPTIONS, importExport);

defineScreenshot('import-nothing-new', OPTIONS, async (page) => {
  await importExport(page);
  await pressButton(page, 'Done');
  await previewExport(page);
});

defineScreenshot('import-unreadable', OPTIONS, (page) =>
  chooseFile(page, 'Sleep diary.xlsx', 'PK'),
);

defineScreenshot('import-too-large', OPTIONS, (page) =>
  chooseFile(page, 'all-activities.csv', ' '.repeat(21 * 1024 * 1024)),
);
