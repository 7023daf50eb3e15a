import { screen } from '@testing-library/react-native';

import { BABY_ID, buildBaby, buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { buildRegularDays } from '@/test/schedules';
import { pressButton } from '@/test/userActions';

async function openHandoff(options) {
  const app = await renderApp(options);
  await pressButton('Handoff');
  return app;
}

test('stays current as time passes', async () => {
  const app = await openHandoff({ now: '10:30', sessions: [buildSleepSession('09:00', '10:00')] });
  await app.setTime('11:20');
  expect(screen.getByText('Open now')).toBeOnTheScreen();
  expect(screen.getByText('1 h 20 m ago')).toBeOnTheScreen();
});

test('lists the rest of today', async () => {
  await openHandoff({ now: '08:00', sessions: buildRegularDays(7) });
  expect(screen.getByText('Nap around 12:30')).toBeOnTheScreen();
  expect(screen.getByText('Bedtime around 19:30')).toBeOnTheScreen();
});

test('shows a range when nothing is logged', async () => {
  await openHandoff();
  expect(screen.getByText('75–120 min')).toBeOnTheScreen();
  expect(screen.getAllByText('Not logged')).toHaveLength(2);
});

test('sends the selected twin’s summary and note to the share sheet', async () => {
  const twin = buildBaby({ id: '00000000-0000-4000-8000-000000000002', name: 'Theo' });
  const { services } = await openHandoff({
    babies: [buildBaby(), twin],
    settings: {
      selectedBabyId: twin.id,
      handoffNotes: { [BABY_ID]: 'Red cup', [twin.id]: 'Blue cup' },
    },
  });
  await pressButton('Send as a message');
  expect(services.textSharing.sharedMessages).toEqual([
    'Theo, as of 12:00\nNext nap: 75–120 min after waking\n\nNote\nBlue cup',
  ]);
});

test('says when the share sheet fails to open', async () => {
  const textSharing = { shareText: () => Promise.reject(new Error('no activity')) };
  await openHandoff({ services: { textSharing } });
  await pressButton('Send as a message');
  expect(await screen.findByText('Sharing didn’t open. You can try again.')).toBeOnTheScreen();
});
