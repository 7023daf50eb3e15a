import { screen } from '@testing-library/react-native';

import { buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, openTab, pressButton } from '@/test/userActions';

async function openShortcuts(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton('Voice and widgets');
  return app;
}

test.each([
  ['ios', '“Start nap in Napling”'],
  ['android', '“Open start nap on Napling”'],
])('shows the phrase for %s', async (platform, expectedPhrase) => {
  await openShortcuts({ services: { platform } });
  expect(screen.getByText(expectedPhrase)).toBeOnTheScreen();
});

test('moves the widget preview on as time passes', async () => {
  const { setTime } = await openShortcuts({ sessions: [buildSleepSession('11:00', '12:00')] });
  await setTime('13:20');
  expect(screen.getByRole('img', { name: /13:15 – 14:00\. Open until 14:00/ })).toBeOnTheScreen();
});

test('shows the timer of an open session in the Lock Screen preview', async () => {
  await openShortcuts({ sessions: [buildSleepSession('11:08', null)] });
  await chooseOption('Lock Screen');
  expect(screen.getByRole('img', { name: /^Lock Screen.*52:00 so far/ })).toBeOnTheScreen();
});

test('opens the Shortcuts app for a phrase of your own', async () => {
  const { services } = await openShortcuts();
  await pressButton('Use your own words');
  expect(services.voice.isShortcutsAppOpen).toBe(true);
});

test('explains how to add the widget when the launcher has no prompt', async () => {
  const { services } = await openShortcuts({ services: { platform: 'android' } });
  services.widget.isPinSupported = false;
  await pressButton('Add to your home screen');
  expect(await screen.findByText(/tap Widgets, then find Napling/)).toBeOnTheScreen();
});
