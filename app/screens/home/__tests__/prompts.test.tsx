import { screen } from '@testing-library/react-native';

import { createScenario } from '@/dev/demo/scenarios';
import { buildSleepSession, parseTime } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { pickValue, pressButton } from '@/test/userActions';

describe('a nap from 13:00 that is still open at 07:00 the next day', () => {
  const recentNap = buildSleepSession('2027-01-07 13:00', '2027-01-07 13:50');
  const openNap = buildSleepSession('2027-01-08 13:00', null);

  test('ends after the usual length when the proposal is confirmed', async () => {
    const app = await renderApp({ now: '07:00', sessions: [recentNap, openNap] });

    await pressButton('Around 13:50, the usual length');

    expect(app.getLog().sessions[1].end).toBe(parseTime('2027-01-08 13:50'));
  });

  test('has no proposal without an earlier nap', async () => {
    await renderApp({ now: '07:00', sessions: [openNap] });

    expect(screen.getByText('When did this nap end?')).toBeOnTheScreen();
    expect(screen.queryByText(/usual length/)).toBeNull();
  });

  test('refuses an end more than 16 hours after the start', async () => {
    await renderApp({ now: '07:00', sessions: [openNap] });
    await pressButton('End sleep');
    await pickValue(/End time/, '06:00');

    await pressButton('Save');

    expect(screen.getByText('A sleep can last up to 16 hours.')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const app = await renderApp({ now: '07:00', sessions: [openNap] });

    await pressButton('Delete it');

    expect(app.getLog().sessions).toEqual([]);
  });
});

describe('an open session that overlaps another', () => {
  const sessions = [buildSleepSession('12:40', null), buildSleepSession('13:15', '13:55')];

  test('becomes one session when they are the same sleep', async () => {
    const app = await renderApp({ now: '14:10', sessions });

    await pressButton('They’re the same sleep');

    expect(app.getLog().sessions).toMatchObject([
      { start: parseTime('12:40'), end: parseTime('13:55') },
    ]);
  });

  test('keeps running when it is still going', async () => {
    await renderApp({ now: '14:10', sessions });

    await pressButton('Still going');

    expect(screen.getByText('Asleep since 12:40')).toBeOnTheScreen();
  });

  test('needs its end when a queued voice command started it', async () => {
    await renderApp({ now: '14:10', sessions: [{ ...sessions[0], source: 'voice' }, sessions[1]] });

    expect(screen.getByText('When did this nap end?')).toBeOnTheScreen();
  });
});

test('a nap open for over 4 hours can be ended at an earlier time', async () => {
  const app = await renderApp({ now: '17:30', sessions: [buildSleepSession('13:00', null)] });
  await pressButton(/Still asleep\?/);
  await pickValue(/End time/, '14:10');

  await pressButton('Save');

  expect(app.getLog().sessions).toMatchObject([{ end: parseTime('14:10') }]);
});

test('a passed window offers to add a sleep that is not logged', async () => {
  await renderApp({ now: '14:00', sessions: [buildSleepSession('07:00', '08:00')] });

  expect(screen.getByRole('button', { name: 'Add a sleep that isn’t logged' })).toBeOnTheScreen();
});

test('the status opens an explanation with the typical range', async () => {
  await renderApp();

  await pressButton('Not enough data');

  expect(screen.getByText('12–15 h')).toBeOnTheScreen();
});

test('the card opens the rest of today', async () => {
  await renderApp({ now: '12:30', ...createScenario('upcoming').seed });

  await pressButton(/Show the rest of today/);

  expect(screen.getByText(/^Bedtime around \d\d:\d\d$/)).toBeOnTheScreen();
});

test('unreadable data is reported until the user acknowledges it', async () => {
  const firstLaunch = await renderApp({ sessions: [buildSleepSession('09:00', '10:00')] });
  const { values } = firstLaunch.services.keyValueStore;
  values.set(
    [...values.keys()].find((key) => key.includes('2027-01')),
    '{broken',
  );
  const secondLaunch = await firstLaunch.restartApp();
  await pressButton('Some data couldn’t be read');

  await pressButton('OK');
  await secondLaunch.restartApp();

  expect(screen.queryByText('Some data couldn’t be read')).toBeNull();
});
