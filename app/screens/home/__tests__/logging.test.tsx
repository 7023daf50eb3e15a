import { screen } from '@testing-library/react-native';

import { buildSleepSession, parseTime } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, pickValue, pressButton } from '@/test/userActions';

const renderNapping = (now = '14:00') =>
  renderApp({ now, sessions: [buildSleepSession('13:15', null)] });

describe('Start', () => {
  test('opens a session at the time of the tap', async () => {
    await renderApp({ now: '13:05' });

    await pressButton('Start nap');

    expect(screen.getByText('Asleep since 13:05')).toBeOnTheScreen();
  });

  test('plays one haptic', async () => {
    const app = await renderApp();

    await pressButton('Start nap');

    expect(app.services.haptics.impactCount).toBe(1);
  });

  test('ignores a second tap 200 ms later', async () => {
    const app = await renderApp({ now: '13:05' });
    await pressButton('Start nap');

    await app.setTime('13:05:00.200');
    await pressButton('End sleep');

    expect(app.getLog().sessions).toMatchObject([{ end: null }]);
    expect(screen.queryByText('Skip')).toBeNull();
  });

  test('is taken back by Undo', async () => {
    const app = await renderApp();
    await pressButton('Start nap');

    await pressButton('Undo');

    expect(app.getLog().sessions).toEqual([]);
  });

  test('uses the kind that the toggle shows', async () => {
    const app = await renderApp();
    await chooseOption('Night');

    await pressButton('Start night');

    expect(app.getLog().openSession).toMatchObject({ kind: 'night' });
  });

  test('survives the app being killed', async () => {
    const app = await renderApp({ now: '13:05' });
    await pressButton('Start nap');

    await app.restartApp();

    expect(screen.getByText('Asleep since 13:05')).toBeOnTheScreen();
  });

  test('keeps the time of the tap when a failed write is retried', async () => {
    const app = await renderApp({ now: '13:05' });
    app.services.keyValueStore.failWrites({ failureCount: 1 });
    await pressButton('Start nap');

    await app.setTime('13:09');
    await pressButton('Try again');

    expect(screen.getByText('Asleep since 13:05')).toBeOnTheScreen();
  });
});

describe('an open session', () => {
  test('lasts 55 min when its start moves from 13:15 to 13:05 and it ends at 14:00', async () => {
    await renderNapping();
    await pressButton('Adjust the start');
    await pickValue(/Start time/, '13:05');
    await pressButton('That’s right');

    await pressButton('End sleep');

    expect(screen.getByText('Mila napped 55 min')).toBeOnTheScreen();
  });

  test('stays open when its start moves 15 minutes earlier', async () => {
    const app = await renderNapping();
    await pressButton('Adjust the start');

    await pressButton('15 minutes earlier');

    expect(app.getLog().openSession).toMatchObject({ start: parseTime('13:00') });
  });

  test('takes a start picked before midnight as the day before', async () => {
    const app = await renderApp({ now: '00:20', sessions: [buildSleepSession('00:10', null)] });
    await pressButton('Adjust the start');

    await pickValue(/Start time/, '23:50');

    expect(app.getLog().openSession).toMatchObject({ start: parseTime('2027-01-08 23:50') });
  });

  test('refuses a start inside the previous session', async () => {
    const sessions = [buildSleepSession('12:00', '13:00'), buildSleepSession('13:15', null)];
    await renderApp({ now: '14:00', sessions });
    await pressButton('Adjust the start');

    await pressButton('30 minutes earlier');

    expect(screen.getByText('This overlaps the nap at 12:00 – 13:00.')).toBeOnTheScreen();
  });

  test('changes kind with the toggle', async () => {
    const app = await renderNapping();

    await chooseOption('Night');

    expect(app.getLog().openSession).toMatchObject({ kind: 'night' });
  });
});

describe('End', () => {
  test('is announced to screen readers', async () => {
    const app = await renderNapping();

    await pressButton('End sleep');

    expect(app.services.screenReader.announcements).toEqual(['Sleep ended at 14:00']);
  });

  test('saves the chosen ease and mood', async () => {
    const app = await renderNapping();
    await pressButton('End sleep');
    await chooseOption('Some effort');
    await chooseOption('Fussy');

    await pressButton('Save');

    expect(app.getLog().sessions).toMatchObject([{ ease: 'effort', mood: 'fussy' }]);
  });

  test('leaves the session unrated after Skip', async () => {
    const app = await renderNapping();
    await pressButton('End sleep');
    await chooseOption('Easy');

    await pressButton('Skip');

    expect(app.getLog().sessions).toMatchObject([{ end: parseTime('14:00'), ease: null }]);
  });

  test('is taken back by Still asleep', async () => {
    await renderNapping();
    await pressButton('End sleep');

    await pressButton('Still asleep');

    expect(screen.getByText('Asleep since 13:15')).toBeOnTheScreen();
  });
});
