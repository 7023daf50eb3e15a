import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { openTab, pressButton } from '@/test/userActions';

test('shows one block on Timeline after Start, End and skipping the ratings', async () => {
  const app = await renderApp({ now: '13:05' });
  await pressButton('Start nap');
  await app.setTime('13:50');
  await pressButton('End sleep');
  expect(screen.getByText('Falling asleep')).toBeOnTheScreen();

  await pressButton('Skip');
  await openTab('Timeline');

  expect(screen.getAllByRole('button', { name: /^(Nap|Night), / })).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Nap, 13:05 – 13:50' })).toBeOnTheScreen();
});
