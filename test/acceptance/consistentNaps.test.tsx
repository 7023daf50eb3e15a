import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

test('ten naps 90 min apart narrow the window to 10 min either side', async () => {
  const app = await renderApp({ now: '2027-01-08 07:00' });

  for (const date of ['2027-01-08', '2027-01-09']) {
    for (const hour of ['07', '09', '11', '13', '15']) {
      await app.setTime(`${date} ${hour}:00`);
      await pressButton('Start nap');
      await app.setTime(`${date} ${hour}:30`);
      await pressButton('End sleep');
      await pressButton('Skip');
    }
  }

  expect(screen.getByText('16:53 – 17:13')).toBeOnTheScreen();
});
