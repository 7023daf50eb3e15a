import { screen } from '@testing-library/react-native';

import { EASES, MOODS, type SleepSession } from '@/app/domain/records';
import { createCsvReport } from '@/app/reports/csvReport';

import { buildBabyLog } from '../builders';
import { renderApp, type RenderedApp } from '../renderApp';
import { buildDayRange, buildRoutine } from '../summaryBuilders';
import { openTab, pressButton } from '../userActions';

/** The late nap would count as a night if its kind were inferred from its time. */
const EXPORTED_SESSIONS = buildRoutine(buildDayRange('2026-12-28', '2027-01-06'), {
  naps: ['09:15:07-10:30:41', '18:00-20:10'],
  night: ['21:00-06:30'],
}).map((session, index) => ({
  ...session,
  ease: EASES[index % 4] ?? null,
  mood: MOODS[index % 3] ?? null,
  utcOffsetMin: index < 6 ? -300 : 0,
}));

const CSV_TEXT = createCsvReport(
  buildBabyLog({ sessions: EXPORTED_SESSIONS }),
  buildDayRange('2026-12-27', '2027-01-09'),
);

function getExportedFields({ kind, start, end, ease, mood, utcOffsetMin }: SleepSession) {
  return { kind, start, end, ease, mood, utcOffsetMin };
}

async function chooseExportedFile(app: RenderedApp) {
  app.services.filePicker.setNextText('mila.csv', CSV_TEXT);
  await openTab('Settings');
  await pressButton('Import history');
  await pressButton('Choose a file');
}

test('importing an export twice on a fresh install gives each session once, unchanged', async () => {
  const app = await renderApp();
  await chooseExportedFile(app);
  await pressButton('Import');
  await pressButton('Done');

  await chooseExportedFile(app);

  expect(await screen.findByRole('heading', { name: 'Nothing new' })).toBeOnTheScreen();
  const { sessions } = app.getLog();
  expect(sessions).toHaveLength(30);
  expect(sessions.map(getExportedFields)).toEqual(EXPORTED_SESSIONS.map(getExportedFields));
});
