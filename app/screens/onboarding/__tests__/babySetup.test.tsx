import { screen } from '@testing-library/react-native';

import { submitBabySetup } from '@/test/onboarding';
import { renderApp } from '@/test/renderApp';
import { enterText } from '@/test/userActions';

beforeEach(() => renderApp({ babies: [] }));

test.each([
  [{ name: '  ' }, 'Enter a name.'],
  [{ name: 'M'.repeat(41) }, 'Use up to 40 characters.'],
  [{ birthDate: '2027-01-10' }, 'Choose today or an earlier date.'],
  [{ birthDate: '2024-01-08' }, 'Choose a date in the last 36 months.'],
  [{ weeks: '41' }, 'Choose between 22 and 36 weeks.'],
])('refuses %j with "%s"', async (input, expectedMessage) => {
  await submitBabySetup({ birthDate: '2026-09-09', ...input });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('an error clears as soon as its field is corrected', async () => {
  await submitBabySetup({ name: '', birthDate: '2026-09-09' });

  await enterText('Name', 'Mila');

  expect(screen.queryByRole('alert')).toBeNull();
});
