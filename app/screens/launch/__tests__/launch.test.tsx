import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { findTab, pressButton } from '@/test/userActions';

async function launchWithUnreadableStorage() {
  const app = await renderApp();
  app.services.keyValueStore.failReads();
  return app.restartApp();
}

test('unreadable storage shows an error in place of onboarding', async () => {
  await launchWithUnreadableStorage();

  expect(screen.getByText('Your log didn’t open')).toBeOnTheScreen();
});

test('Try again opens the log once storage recovers', async () => {
  const app = await launchWithUnreadableStorage();
  app.services.keyValueStore.recover();

  await pressButton('Try again');

  expect(await findTab('Home')).toBeOnTheScreen();
});

test('the app recovers from a rendering error through Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp();
  const failingRead = jest.spyOn(app.services.locale, 'getClockFormat').mockImplementation(() => {
    throw new Error('Simulated rendering failure');
  });
  await pressButton('Start nap');
  failingRead.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Asleep since 12:00')).toBeOnTheScreen();
});
