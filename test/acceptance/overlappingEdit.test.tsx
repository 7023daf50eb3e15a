import { screen } from '@testing-library/react-native';

import { buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { openTab, pickValue, pressButton } from '@/test/userActions';

test('refuses an edit that overlaps another session and leaves the record unchanged', async () => {
  const sessions = [buildSleepSession('09:00', '10:00'), buildSleepSession('11:30', '12:15')];
  const app = await renderApp({ now: '15:00', sessions });
  await openTab('Timeline');
  await pressButton('Nap, 09:00 – 10:00');

  await pickValue(/^End time/, '11:45');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('This overlaps the nap at 11:30 – 12:15.');
  expect(app.getLog().sessions).toEqual(sessions);
});
