// Other tests leave class names as strings. These compile the stylesheet as Metro does for a phone.
import { fireEvent, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, openTab, pressButton } from '@/test/userActions';

const stylesheet = execFileSync('npx', ['tailwindcss', '--input', 'app/theme/global.css'], {
  encoding: 'utf8',
  stdio: 'pipe',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
});

const getButton = (name) => screen.getByRole('button', { name });

beforeEach(() => {
  setupAllComponents();
  registerCSS(stylesheet, { inlineRem: 16 });
});

test('text gets its font, size and palette colour', async () => {
  await renderApp({ settings: { theme: 'light' } });
  await openTab('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    fontFamily: 'Fraunces_600SemiBold',
    fontSize: 32,
    lineHeight: 40,
    color: '#14294A',
  });
});

test('text that shrinks to fit has no line height', async () => {
  await renderApp({ now: '10:30', sessions: [buildSleepSession('09:00', '10:00')] });

  expect(screen.getByText('11:15 – 12:00')).toHaveStyle({ fontSize: 42, lineHeight: undefined });
});

test.each([
  ['light', '03:00', '#F0C878'],
  ['dark', '12:00', '#DDBD86'],
  ['dark', '03:00', '#47356F'],
])('in the %s theme at %s, the main button is %s', async (theme, now, backgroundColor) => {
  await renderApp({ now, settings: { theme } });
  await pressButton('Feed');

  expect(getButton('Save')).toHaveStyle({ backgroundColor });
});

test('a pressed button dims', async () => {
  await renderApp();

  fireEvent(getButton('Feed'), 'pressIn');

  expect(getButton('Feed')).toHaveStyle({ opacity: expect.closeTo(0.7) });
});

test('a disabled button dims further', async () => {
  await renderApp({ sessions: [buildSleepSession('09:00', '10:00')] });
  await openTab('Timeline');

  expect(getButton('Next week')).toHaveStyle({ opacity: expect.closeTo(0.4) });
});

test('a focused field gets a border', async () => {
  await renderApp({ settings: { theme: 'light' } });
  await pressButton('Feed');

  fireEvent(screen.getByLabelText('Minutes'), 'focus');

  expect(screen.getByLabelText('Minutes')).toHaveStyle({ borderColor: '#80560F' });
});

test('logging a sleep remounts no component, which NativeWind would log', async () => {
  const log = jest.spyOn(console, 'log');
  const app = await renderApp({ settings: { theme: 'dark' } });

  await pressButton('Start nap');
  await app.setTime('13:00');
  await pressButton('End sleep');
  await chooseOption('Calm');
  await pressButton('Save');

  expect(log).not.toHaveBeenCalled();
});
