import { screen } from '@testing-library/react-native';

import { submitBabySetup } from '@/test/onboarding';
import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

beforeEach(() => renderApp({ babies: [] }));

test('onboarding a 4-month-old leads to "Not enough data" and the 75–120 min baseline', async () => {
  await submitBabySetup({ birthDate: '2026-09-09' });
  await pressButton('Start logging');

  expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
  expect(screen.getByText('75–120 min')).toBeOnTheScreen();
});

test('a baby born at 32 weeks 3 months ago gets the baseline for 1 month', async () => {
  await submitBabySetup({ birthDate: '2026-10-09', weeks: '32' });
  await pressButton('Start logging');

  expect(await screen.findByText('45–60 min')).toBeOnTheScreen();
});
