import { act, screen, waitFor } from '@testing-library/react-native';

import { parseTime } from '@/test/builders';
import { renderOwnerApp } from '@/test/renderSyncedApp';
import { openTab, pressButton } from '@/test/userActions';

test('a nap logged in airplane mode is saved, and reaches the partner on reconnecting', async () => {
  const { services, partner, getLog, setTime } = await renderOwnerApp({ now: '13:00' });
  const expectedSessions = [{ start: parseTime('13:00'), end: parseTime('14:00') }];
  services.network.setOnline(false);

  await pressButton('Start nap');
  await setTime('14:00');
  await pressButton('End sleep');
  await pressButton('Skip');
  await openTab('Settings');

  expect(await screen.findByText('1 change waiting to sync')).toBeOnTheScreen();
  expect(getLog().sessions).toMatchObject(expectedSessions);
  expect(partner.getSessions()).toEqual([]);

  await act(async () => services.network.setOnline(true));

  await waitFor(() => expect(partner.getSessions()).toMatchObject(expectedSessions));
});
