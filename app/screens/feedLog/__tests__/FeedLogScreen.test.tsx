import { act, fireEvent, screen } from '@testing-library/react-native';

import { BABY_ID, buildBaby, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { pickOption } from '@/test/pickOption';
import { renderApp } from '@/test/renderApp';
import { chooseOption, enterText, openTab, pickValue, pressButton } from '@/test/userActions';

const BOTTLE = buildFeed('09:00:30', { amountMl: 100 });

async function openNewFeed(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('Feed');
  return app;
}

async function openSavedFeed() {
  await openTab('Timeline');
  await pressButton(/^Today:/);
  await pressButton(/^Bottle, /);
}

test('logs a night feed on the other side in two taps, and leaves the night open', async () => {
  const night = buildSleepSession('2027-01-08 19:30', null, { kind: 'night' });
  const feeds = [buildFeed('2027-01-08 19:00', { type: 'breastLeft' })];
  const app = await openNewFeed({ now: '01:00', sessions: [night], feeds });
  await pressButton('Save');
  expect(app.getLog().feeds[1]).toMatchObject({ type: 'breastRight', time: parseTime('01:00') });
  expect(app.getLog().openSession).toEqual(night);
  expect(screen.getByRole('button', { name: 'End sleep' })).toBeOnTheScreen();
});

test('saves one feed after three taps on Save', async () => {
  const app = await openNewFeed();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  for (const time of ['12:00:01', '12:00:02', '12:00:03']) {
    app.services.clock.setNow(parseTime(time));
    fireEvent.press(saveButton);
  }
  await screen.findByText('Feed saved');
  expect(app.getLog().feeds).toHaveLength(1);
});

test('stores 4,5 oz as 133 ml and shows it as 4.5 oz', async () => {
  const app = await openNewFeed();
  await pickOption('Type', 'Bottle');
  await chooseOption('oz');
  await enterText('Amount (oz)', '4,5');
  await pressButton('Save');
  expect(app.getLog().feeds).toMatchObject([{ amountMl: 133 }]);
  await openSavedFeed();
  expect(screen.getByLabelText('Amount (oz)')).toHaveDisplayValue('4.5');
});

test('repeats the last amount in one tap', async () => {
  const app = await openNewFeed({ feeds: [BOTTLE] });
  await pressButton('100 ml again');
  await pressButton('Save');
  expect(app.getLog().feeds[1]).toMatchObject({ type: 'bottle', amountMl: 100 });
});

test('shows an error for each invalid field', async () => {
  await openNewFeed();
  await enterText('Amount (ml)', '1200');
  await enterText('Minutes', '0');
  await pickValue(/^Feed time/, '12:30');
  await pressButton('Save');
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Choose a time that has already passed.',
    'Enter an amount above 0, up to 1000 ml.',
    'Enter whole minutes, from 1 to 240.',
  ]);
});

test('edits one field of a feed and leaves the others exact', async () => {
  const app = await renderApp({ feeds: [BOTTLE], settings: { amountUnit: 'oz' } });
  await openSavedFeed();
  await enterText('Minutes', '12');
  await pressButton('Save');
  expect(app.getLog().feeds).toMatchObject([
    { time: parseTime('09:00:30'), amountMl: 100, durationMin: 12 },
  ]);
});

test('brings a deleted feed back with Undo', async () => {
  const app = await renderApp({ feeds: [BOTTLE] });
  await openSavedFeed();
  await pressButton('Delete');
  expect(app.getLog().feeds).toEqual([]);
  await pressButton('Undo');
  expect(screen.getByRole('button', { name: 'Bottle, 09:00, 100 ml' })).toBeOnTheScreen();
});

test('saves for the baby that it opened for when another is selected meanwhile', async () => {
  const twin = buildBaby({ id: '00000000-0000-4000-8000-000000000002', name: 'Theo' });
  const { runtime } = await openNewFeed({ babies: [buildBaby(), twin] });
  await act(() => runtime.store.actions.selectBaby(twin.id));
  await pressButton('Save');
  expect(runtime.store.getState().logs.flatMap(({ feeds }) => feeds)).toMatchObject([
    { babyId: BABY_ID },
  ]);
});
