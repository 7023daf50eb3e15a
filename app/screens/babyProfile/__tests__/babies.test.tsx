import { screen } from '@testing-library/react-native';

import { buildBaby, buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, enterText, openTab, pressButton, toggleSwitch } from '@/test/userActions';

const mila = buildBaby({ birthDate: '2026-10-09', premature: true, gestationalWeeks: 32 });
const theo = {
  ...mila,
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Theo',
  createdAt: mila.createdAt + 1,
};

async function openProfile() {
  await openTab('Settings');
  await pressButton('Mila’s profile');
}

describe('the profile', () => {
  test('shows both ages of a premature baby', async () => {
    await renderApp({ babies: [mila] });

    await openProfile();

    expect(screen.getByText('3 months')).toBeOnTheScreen();
    expect(screen.getByText('5 weeks')).toBeOnTheScreen();
  });

  test('switches suggestions to the age since birth', async () => {
    await renderApp({ babies: [mila] });
    await openProfile();
    await toggleSwitch('Use adjusted age');

    await pressButton('Save');
    await openTab('Home');

    expect(screen.getByText('75–120 min')).toBeOnTheScreen();
  });

  test('renames a child who is older than 36 months', async () => {
    const app = await renderApp({ babies: [buildBaby({ birthDate: '2023-06-01' })] });
    await openProfile();
    await enterText('Name', 'Milly');

    await pressButton('Save');

    expect(app.getLog().baby.name).toBe('Milly');
  });

  test('returns to onboarding when the only baby is removed', async () => {
    await renderApp({ babies: [mila] });
    await openProfile();
    await pressButton('Remove from this phone');

    await pressButton('Remove');

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
  });
});

describe('twins', () => {
  test('a twin is added with the same birth details', async () => {
    const app = await renderApp({ babies: [mila] });
    await pressButton(/Switch or add a baby/);
    await pressButton('Add a baby');
    await enterText('Name', 'Theo');
    await pressButton('Use the same birth details');

    await pressButton('Add baby');

    expect(app.getLog().baby).toMatchObject({
      name: 'Theo',
      birthDate: '2026-10-09',
      gestationalWeeks: 32,
    });
  });

  test('one stays asleep when the other’s sleep ends', async () => {
    const sessions = [
      buildSleepSession('13:00', null),
      buildSleepSession('13:05', null, { babyId: theo.id }),
    ];
    await renderApp({ now: '13:40', babies: [mila, theo], sessions });

    await pressButton('End sleep');
    await pressButton('Skip');

    expect(screen.getByRole('button', { name: 'Switch to Theo. Asleep 35 min' })).toBeOnTheScreen();
  });

  test('the selected baby survives a restart', async () => {
    const app = await renderApp({ babies: [mila, theo] });
    await pressButton(/Switch to Theo/);

    const restartedApp = await app.restartApp();

    expect(restartedApp.getLog().baby.name).toBe('Theo');
  });

  test('the list under the name switches baby', async () => {
    const app = await renderApp({ babies: [mila, theo] });
    await pressButton(/Switch or add a baby/);

    await chooseOption('Theo');

    expect(app.getLog().baby.name).toBe('Theo');
  });

  test.each(['Timeline', 'Insights', 'Settings'])('%s switches baby', async (tabName) => {
    const app = await renderApp({ babies: [mila, theo] });
    await openTab(tabName);

    await chooseOption('Theo');

    expect(app.getLog().baby.name).toBe('Theo');
  });

  test('Handoff switches baby', async () => {
    await renderApp({ babies: [mila, theo] });
    await pressButton('Handoff');

    await chooseOption('Theo');

    expect(screen.getByRole('heading', { name: 'Theo’s day' })).toBeOnTheScreen();
  });

  test('the Undo of a start names its baby after a switch', async () => {
    await renderApp({ now: '13:05', babies: [mila, theo] });
    await pressButton('Start nap');

    await pressButton(/Switch to Theo/);

    expect(screen.getByRole('alert')).toHaveTextContent('Mila’s nap started at 13:05');
  });

  test('removing one selects the other', async () => {
    await renderApp({ babies: [mila, theo] });
    await openProfile();
    await pressButton('Remove from this phone');

    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Theo’s profile' })).toBeOnTheScreen();
  });
});
