import { screen } from '@testing-library/react-native';

import { buildFeed, buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { openTab, pressButton } from '@/test/userActions';

test('Delete all data empties the storage and returns to onboarding', async () => {
  const { services } = await renderApp({
    sessions: [buildSleepSession('09:00', '10:00')],
    feeds: [buildFeed('10:30')],
  });

  await openTab('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect([...services.keyValueStore.values]).toEqual([]);
});
