import { screen } from '@testing-library/react-native';

import { submitBabySetup } from '@/test/onboarding';
import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

test('onboarding a 4-month-old leads to "Not enough data" and the 75–120 min baseline', async () => {
  await renderApp({ babies: [] });

  await submitBabySetup({ birthDate: '2026-09-09' });
  await pressButton('Start logging');

  expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
  expect(screen.getByText('75–120 min')).toBeOnTheScreen();
});
