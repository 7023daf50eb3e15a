import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SleepSession } from '@/app/domain/records';
import { buildSleepSession, parseTime } from '@/test/builders';
import { pickOption } from '@/test/pickOption';
import { renderApp } from '@/test/renderApp';
import { chooseOption, openTab, pickValue, pressButton } from '@/test/userActions';

const NAP = buildSleepSession('09:00:17', '10:00:43');

async function openSession(session: SleepSession = NAP) {
  const app = await renderApp({ sessions: [session] });
  await openTab('Timeline');
  await pressButton(/^Nap, /);
  return app;
}

test('adds last night from Home with only the end time picked after the start', async () => {
  const app = await renderApp();
  await pressButton('Add the last sleep');
  await pickValue(/^Start date/, '2027-01-08');
  await pickValue(/^Start time/, '19:30');
  await pickValue(/^End time/, '06:10');
  expect(screen.getByText('10 h 40 m')).toBeOnTheScreen();
  await pressButton('Save');
  expect(app.getLog().sessions).toMatchObject([
    { kind: 'night', start: parseTime('2027-01-08 19:30'), end: parseTime('06:10') },
  ]);
});

test('takes an added session back with Undo', async () => {
  const app = await renderApp();
  await pressButton('Add the last sleep');
  await pressButton('Save');
  await pressButton('Undo');
  expect(app.getLog().sessions).toEqual([]);
});

test.each([0, 1])('opens the whole night from its block %d', async (blockIndex) => {
  const night = buildSleepSession('2027-01-08 19:30', '06:10', { kind: 'night' });
  await renderApp({ sessions: [night] });
  await openTab('Timeline');
  fireEvent.press(screen.getAllByRole('button', { name: 'Night, 19:30 – 06:10' })[blockIndex]);
  expect(await screen.findByText('10 h 40 m')).toBeOnTheScreen();
});

test('saves ratings without touching the times', async () => {
  const app = await openSession();
  await pickOption('Falling asleep', 'Some effort');
  await pickOption('Woke up', 'Calm');
  await pressButton('Save');
  expect(app.getLog().sessions).toMatchObject([
    { ease: 'effort', mood: 'calm', start: parseTime('09:00:17'), end: parseTime('10:00:43') },
  ]);
});

test('edits a session from five hours east on its own clock', async () => {
  const app = await openSession({ ...NAP, utcOffsetMin: 300 });
  await pickValue('End time, 15:00', '15:20');
  await pressButton('Save');
  expect(app.getLog().sessions).toMatchObject([
    { start: parseTime('09:00:17'), end: parseTime('10:20'), utcOffsetMin: 300 },
  ]);
});

test('clears a rating', async () => {
  const app = await openSession({ ...NAP, ease: 'hard' });
  await pickOption('Falling asleep', 'Not noted');
  await pressButton('Save');
  expect(app.getLog().sessions).toMatchObject([{ ease: null }]);
});

test.each([
  [/^End time/, '08:30', 'Choose an end after the start.'],
  [/^End time/, '12:30', 'Choose a time that has already passed.'],
  [/^Start date/, '2027-01-08', 'A sleep can last up to 16 hours.'],
])('refuses %s %s', async (control, text, expected) => {
  await openSession();
  await pickValue(control, text);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

describe('an open session', () => {
  const openNap = buildSleepSession('11:15', null);

  test('stays open when its start changes', async () => {
    const app = await openSession(openNap);
    await pickValue(/^Start time/, '11:05');
    await pressButton('Save');
    expect(app.getLog().openSession).toMatchObject({ start: parseTime('11:05') });
  });

  test('closes at a picked end', async () => {
    const app = await openSession(openNap);
    await pickValue('End time, Still asleep', '11:50');
    await pressButton('Save');
    expect(app.getLog().sessions).toMatchObject([{ end: parseTime('11:50') }]);
  });

  test('keeps an end that arrived while the form was open', async () => {
    const app = await openSession(openNap);
    await act(() => app.runtime.store.actions.updateSession(openNap, { end: parseTime('11:55') }));
    await chooseOption('Night');
    await pressButton('Save');
    expect(app.getLog().sessions).toMatchObject([{ kind: 'night', end: parseTime('11:55') }]);
  });
});

test('brings a deleted session back with Undo', async () => {
  const app = await openSession();
  await pressButton('Delete');
  expect(app.getLog().sessions).toEqual([]);
  await pressButton('Undo');
  expect(screen.getByRole('button', { name: 'Nap, 09:00 – 10:00' })).toBeOnTheScreen();
});

test('keeps the edit for another try when the write fails', async () => {
  const app = await openSession();
  await chooseOption('Night');
  app.services.keyValueStore.failWrites();
  await pressButton('Save');
  app.services.keyValueStore.recover();
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Night, 09:00 – 10:00' })).toBeOnTheScreen();
});

describe('leaving', () => {
  test('does not ask when nothing changed', async () => {
    await openSession();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
  });

  test('keeps the input after Keep editing', async () => {
    await openSession();
    await chooseOption('Night');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
  });

  test('drops the input after Discard', async () => {
    await openSession();
    await chooseOption('Night');
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByRole('button', { name: 'Nap, 09:00 – 10:00' })).toBeOnTheScreen();
  });
});
