import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { buildRegularDays } from '@/test/schedules';
import { openTab, pressButton, toggleSwitch } from '@/test/userActions';

const SWITCH_LABEL = 'Follow your baby’s own rhythm';

async function openSuggestions(dayCount) {
  const app = await renderApp({ now: '08:00', sessions: buildRegularDays(dayCount) });
  await openTab('Settings');
  await pressButton(/^Suggestions/);
  return app;
}

test('shows each model’s accuracy for this baby', async () => {
  await openSuggestions(28);
  expect(screen.getByText('Our range matched about 7 in 10 recent naps')).toBeOnTheScreen();
  expect(screen.getByText('Our range matched every recent nap')).toBeOnTheScreen();
});

test('gives Home the adaptive window, also after a restart', async () => {
  const app = await openSuggestions(7);
  await toggleSwitch(SWITCH_LABEL);
  await app.restartApp();
  expect(screen.getByText('08:49 – 09:19')).toBeOnTheScreen();
});

test('returns to the standard model when switched off', async () => {
  const app = await openSuggestions(7);
  await toggleSwitch(SWITCH_LABEL);
  await toggleSwitch(SWITCH_LABEL);
  expect(app.getLog().baby.recommendationModel).toBe('standard');
});

test('says that the standard range applies while there are too few naps', async () => {
  await openSuggestions(1);
  await toggleSwitch(SWITCH_LABEL);
  expect(screen.getByText(/uses the standard range until/)).toBeOnTheScreen();
});
