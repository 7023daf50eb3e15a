import { screen } from '@testing-library/react-native';

import { buildBaby, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, openTab, pickValue, pressButton } from '@/test/userActions';

async function openTimeline(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ now: '22:00', ...options });
  await openTab('Timeline');
  return app;
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

test('adds the first sleep from the empty state', async () => {
  await openTimeline({ now: '14:00' });
  await pressButton('Add a past sleep');
  await pressButton('Save');
  expect(getButton('Nap, 13:15 – 14:00')).toBeOnTheScreen();
});

test('switches between twins', async () => {
  const twin = buildBaby({ id: '00000000-0000-4000-8000-000000000002', name: 'Theo' });
  const sessions = [buildSleepSession('09:00', '10:00', { babyId: twin.id })];
  await openTimeline({ babies: [buildBaby(), twin], sessions });
  await chooseOption('Theo');
  expect(getButton('Nap, 09:00 – 10:00')).toBeOnTheScreen();
});

describe('paging', () => {
  const sessions = [buildSleepSession('2026-12-21 09:00', '2026-12-21 10:00')];

  test('stops at the week of the first record, and names its year', async () => {
    await openTimeline({ sessions });
    await pressButton('Previous week');
    await pressButton('Previous week');
    expect(getButton('20 – 26 Dec 2026. Go to a date')).toBeOnTheScreen();
    expect(getButton('Previous week')).toBeDisabled();
  });

  test('jumps to the week of a picked date', async () => {
    await openTimeline({ sessions });
    await pickValue(/Go to a date/, '2026-12-21');
    expect(getButton('Nap, 09:00 – 10:00')).toBeOnTheScreen();
  });

  test('returns to this week in one tap', async () => {
    await openTimeline({ sessions });
    await pickValue(/Go to a date/, '2026-12-21');
    await pressButton('This week');
    expect(getButton('3 – 9 Jan. Go to a date')).toBeOnTheScreen();
  });

  test('moves on by a day when the app resumes after midnight', async () => {
    const app = await openTimeline({ sessions });
    await app.setTime('2027-01-10 00:30');
    expect(getButton('4 – 10 Jan. Go to a date')).toBeOnTheScreen();
  });
});

describe('the day list', () => {
  const sessions = [
    buildSleepSession('2027-01-08 09:00', '2027-01-08 10:00', { mood: 'calm' }),
    buildSleepSession('2027-01-08 11:30', '2027-01-08 12:15'),
  ];

  test('reads out sessions, wake windows and feeds', async () => {
    await openTimeline({ sessions, feeds: [buildFeed('2027-01-08 10:10', { amountMl: 120 })] });
    await pressButton(/^Friday 8 January/);
    expect(getButton('Nap, 09:00 – 10:00 · Woke calm, 1 h 0 m')).toBeOnTheScreen();
    expect(screen.getByText('Awake 1 h 30 m')).toBeOnTheScreen();
    expect(getButton('Bottle, 10:10, 120 ml')).toBeOnTheScreen();
  });

  test('adds a feed to the day that it shows', async () => {
    await openTimeline({ sessions });
    await pressButton(/^Today:/);
    await pressButton('Previous day');
    await pressButton('Add feed');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(getButton('Left side, 12:00')).toBeOnTheScreen();
  });
});

describe('sessions that overlap after a sync', () => {
  const sessions = [buildSleepSession('19:50', '20:36'), buildSleepSession('20:35', '21:10')];

  test('merge into one session', async () => {
    const app = await openTimeline({ sessions });
    await pressButton('Two sleeps overlap, Review');
    await pressButton('Merge');
    expect(app.getLog().sessions).toMatchObject([
      { start: parseTime('19:50'), end: parseTime('21:10') },
    ]);
    expect(screen.queryByText('Two sleeps overlap')).not.toBeOnTheScreen();
  });

  test('come back when the merge is undone', async () => {
    const app = await openTimeline({ sessions });
    await pressButton('Two sleeps overlap, Review');
    await pressButton('Merge');
    await pressButton('Undo');
    expect(app.getLog().sessions).toMatchObject([
      { start: parseTime('19:50'), end: parseTime('20:36') },
      { start: parseTime('20:35'), end: parseTime('21:10') },
    ]);
  });

  test('stay as they are after Not now', async () => {
    const app = await openTimeline({ sessions });
    await pressButton('Two sleeps overlap, Review');
    await pressButton('Not now');
    expect(app.getLog().sessions).toEqual(sessions);
  });

  test('cannot merge into a session of over 16 hours', async () => {
    await openTimeline({
      sessions: [buildSleepSession('01:00', '12:00'), buildSleepSession('11:00', '18:00')],
    });
    await pressButton('Two sleeps overlap, Review');
    expect(getButton('Merge')).toBeDisabled();
  });
});
