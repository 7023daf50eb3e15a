import { screen } from '@testing-library/react-native';

import { submitBabySetup } from '@/test/onboarding';
import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

test('a baby born at 32 weeks 3 months ago gets the baseline for 1 month', async () => {
  await renderApp({ babies: [] });

  await submitBabySetup({ birthDate: '2026-10-09', weeks: '32' });
  await pressButton('Start logging');

  expect(await screen.findByText('45–60 min')).toBeOnTheScreen();
});
