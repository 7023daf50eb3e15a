import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { buildNapsWithGaps } from '@/test/schedules';
import { openTab, pressButton } from '@/test/userActions';

async function openHowItWorks(gapsMin) {
  await renderApp({ sessions: buildNapsWithGaps(gapsMin, '11:00') });
  await openTab('Settings');
  await pressButton('How it works');
}

test('charts the baby’s own numbers, with a spoken summary', async () => {
  await openHowItWorks(Array(9).fill(90));
  const name =
    'Chart: a range of 83–103 min from 9 recent naps. Typical for this age is 75–120 min.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('says that Napling is neither sleep training nor medical advice', async () => {
  await openHowItWorks([]);
  expect(screen.getByText(/neither sleep training nor medical advice/)).toBeOnTheScreen();
});

test('leads from the clamp note to the switch that lifts the clamp', async () => {
  await openHowItWorks(Array(9).fill(200));
  await pressButton('Suggestion settings');
  expect(screen.getByRole('switch', { name: 'Follow your baby’s own rhythm' })).toBeOnTheScreen();
});
