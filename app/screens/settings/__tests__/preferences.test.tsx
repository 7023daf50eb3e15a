import { screen } from '@testing-library/react-native';

import { FakeLocale } from '@/dev/standIns/FakeLocale';
import { renderApp } from '@/test/renderApp';
import { chooseOption, openTab, pressButton } from '@/test/userActions';

test('the chosen theme survives a restart', async () => {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton('Theme, System');
  await chooseOption('Dark');

  await app.restartApp();
  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
});

test('a chosen unit replaces the region’s', async () => {
  await renderApp({ services: { locale: new FakeLocale('12h', 'oz') } });
  await openTab('Settings');
  await pressButton('Units, US fluid ounces');

  await chooseOption('Millilitres');

  expect(screen.getByRole('button', { name: 'Units, Millilitres' })).toBeOnTheScreen();
});
