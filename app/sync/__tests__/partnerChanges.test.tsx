import { act, screen, waitFor } from '@testing-library/react-native';

import { buildSleepSession, parseTime } from '@/test/builders';
import { renderOwnerApp } from '@/test/renderSyncedApp';
import { OWNER_EMAIL } from '@/test/server/signIn';
import { openTab, pressButton } from '@/test/userActions';

describe('a nap that a partner starts', () => {
  async function startNapOnPartnerDevice(time = '10:50') {
    const app = await renderOwnerApp({
      now: '10:50',
      sessions: [buildSleepSession('09:00', '10:00')],
      settings: { notifyEnabled: true },
    });
    expect(app.services.notifier.scheduled).toHaveLength(1);
    await act(() => app.partner.store.tapStart(time));
    return app.services;
  }

  test('shows on Home', async () => {
    await startNapOnPartnerDevice();
    expect(await screen.findByText('Asleep since 10:50')).toBeOnTheScreen();
  });

  test('reaches the notification, the widget and the Live Activity', async () => {
    const { notifier, widget, liveActivities } = await startNapOnPartnerDevice();
    await waitFor(() => expect(notifier.scheduled).toEqual([]));
    expect(widget.snapshot?.entries[0].sleepStart).toBe(parseTime('10:50'));
    expect(liveActivities.running).toMatchObject([{ entry: { sleepStart: parseTime('10:50') } }]);
  });

  test('on a clock that is 5 minutes fast shows no negative time', async () => {
    await startNapOnPartnerDevice('10:55');
    expect(await screen.findByText('0 min')).toBeOnTheScreen();
  });
});

test('Timeline offers to merge a partner’s offline nap with one that it overlaps', async () => {
  const { partner, setTime } = await renderOwnerApp({ now: '19:50' });
  partner.network.setOnline(false);
  await pressButton('Start night');
  await setTime('20:36');
  await pressButton('End sleep');
  await pressButton('Skip');
  await partner.logNap('20:35', '21:10');
  await setTime('21:15');

  await act(async () => partner.network.setOnline(true));

  await openTab('Timeline');
  expect(await screen.findByText('Two sleeps overlap')).toBeOnTheScreen();
});

test('Home offers this phone’s end back after a partner’s later one replaced it', async () => {
  const { partner } = await renderOwnerApp({
    now: '14:00',
    sessions: [buildSleepSession('13:00', null)],
  });
  partner.network.setOnline(false);
  await pressButton('End sleep');
  await pressButton('Skip');
  await partner.store.tapEnd('16:30');
  await act(async () => partner.network.setOnline(true));

  await pressButton('Another phone changed a sleep');
  await pressButton('Go back to 14:00');

  expect(partner.getSessions()).toMatchObject([{ end: parseTime('14:00') }]);
});

test('Home asks to sign in again when the token expires', async () => {
  const { server } = await renderOwnerApp();
  await act(async () => server.expireTokens(OWNER_EMAIL));
  await pressButton(/Sign in again/);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
