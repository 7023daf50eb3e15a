import { fireEvent, screen } from '@testing-library/react-native';

import type { SleepSession } from '@/app/domain/records';
import { buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { buildDayRange, buildRoutine } from '@/test/summaryBuilders';
import { chooseOption, openTab, pressButton } from '@/test/userActions';

const TWO_DAYS = buildRoutine(buildDayRange('2027-01-07', '2027-01-08'), {
  naps: ['09:30-11:00', '14:00-15:30'],
  night: ['19:00-23:50', '00:10-06:00'],
});

async function openInsights(sessions: SleepSession[]) {
  const app = await renderApp({ sessions });
  await openTab('Insights');
  return app;
}

test('leads from the empty state to Home', async () => {
  await openInsights([]);

  await pressButton('Log a sleep');

  expect(await screen.findByRole('button', { name: 'Start nap' })).toBeOnTheScreen();
});

test('shows the four weekly totals with whole nights', async () => {
  await openInsights(TWO_DAYS);

  expect(screen.getByLabelText('Day sleep, 6 h 0 m, 3 h 0 m a day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Night sleep, 21 h 20 m, 10 h 40 m a night')).toBeOnTheScreen();
  expect(screen.getByLabelText('Naps, 4, 2 a day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest stretch, 5 h 50 m, Friday night')).toBeOnTheScreen();
});

test('shows today’s totals on the first day', async () => {
  await openInsights([buildSleepSession('09:00', '09:45')]);

  expect(screen.getByRole('heading', { name: 'Today so far' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Day sleep, 45 min, No average yet')).toBeOnTheScreen();
});

test('names today’s nap when the week holds only last night', async () => {
  const lastNight = buildSleepSession('2027-01-08 19:30', '06:10', { kind: 'night' });
  await openInsights([lastNight, buildSleepSession('09:00', '09:45')]);

  expect(screen.getByText('45 min so far today')).toBeOnTheScreen();
});

test.each([
  ['2027-01-02', 'Week'],
  ['2027-01-01', '4 weeks'],
])('opens a log that began on %s with the range "%s"', async (date, expectedRange) => {
  await openInsights([buildSleepSession(`${date} 09:00`, `${date} 10:00`)]);

  expect(screen.getByRole('radio', { name: expectedRange })).toBeChecked();
});

test('moves the week on when the app resumes the next day', async () => {
  const app = await openInsights(TWO_DAYS);

  await app.setTime('2027-01-10 08:00');

  expect(screen.getByText('3 – 9 Jan')).toBeOnTheScreen();
});

test('marks each partly logged day', async () => {
  const nights = buildRoutine(buildDayRange('2027-01-02', '2027-01-06'), {
    night: ['19:30-06:30'],
  });

  await openInsights([...nights, ...TWO_DAYS]);

  expect(screen.getByText(/^5 days are partly logged/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/Jan · Partly logged, 11 h 0 m$/)).toHaveLength(5);
});

test('gives the chart a spoken summary', async () => {
  await openInsights(TWO_DAYS);
  await chooseOption('4 weeks');

  expect(
    screen.getByLabelText(
      'Chart of sleep a day, 12 Dec 2026 – 8 Jan 2027. Average 13 h 40 m, from 13 h 40 m to 13 h 40 m. Typical for this age: 12–15 h.',
    ),
  ).toBeOnTheScreen();
});

test('labels the chart’s weeks once it is measured', async () => {
  await openInsights(TWO_DAYS);
  await chooseOption('4 weeks');

  fireEvent(screen.getByLabelText(/^Yesterday/), 'layout', {
    nativeEvent: { layout: { width: 290, height: 144 } },
  });

  expect(screen.getByText('19 Dec', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('shows a week’s average day for a bar of the year', async () => {
  await openInsights(TWO_DAYS);

  await chooseOption('Year');
  await pressButton('2 – 8 Jan · Average day, 13 h 40 m');

  expect(screen.getByText('2 naps a day')).toBeOnTheScreen();
});

describe('with a day selected', () => {
  beforeEach(async () => {
    await openInsights(TWO_DAYS);
    await pressButton('Yesterday, 13 h 40 m');
  });

  test('shows that day’s night', () => {
    expect(screen.getByText('19:00 – 06:00')).toBeOnTheScreen();
    expect(screen.getByText('1 waking · longest 5 h 50 m')).toBeOnTheScreen();
  });

  test('steps to the previous day', async () => {
    await pressButton('Previous day');

    expect(screen.getByText('Thu 7 Jan')).toBeOnTheScreen();
  });

  test('returns to the average on a second tap', async () => {
    await pressButton('Yesterday, 13 h 40 m');

    expect(screen.getByText('Average sleep a day')).toBeOnTheScreen();
  });

  test('opens that day’s list', async () => {
    await pressButton('Open this day');

    expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });
});
