import { screen } from '@testing-library/react-native';

import { buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { openTab, pressButton } from '@/test/userActions';

async function launchWithUnreadableMonth() {
  const sessions = [buildSleepSession('2026-10-15 13:00', '2026-10-15 14:00')];
  const app = await renderApp({ sessions });
  const { keyValueStore } = app.services;
  const failingRead = jest.spyOn(keyValueStore, 'getItem').mockImplementation(async (key) => {
    if (key.endsWith('2026-10')) throw new Error('Simulated read failure');
    return keyValueStore.values.get(key) ?? null;
  });
  return { app: await app.restartApp(), failingRead };
}

test('a nap can start while an old month cannot be read', async () => {
  await launchWithUnreadableMonth();

  await pressButton('Start nap');

  expect(await screen.findByText('Asleep since 12:00')).toBeOnTheScreen();
});

test('Try again loads an old month once it can be read', async () => {
  const { app, failingRead } = await launchWithUnreadableMonth();
  await openTab('Insights');
  failingRead.mockRestore();

  await pressButton('Try again');

  expect(app.getLog().sessions).toHaveLength(1);
});
