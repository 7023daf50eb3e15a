import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, openTab, pressButton } from '@/test/userActions';

const renderNapping = () =>
  renderApp({ now: '14:00', sessions: [buildSleepSession('13:15', null)] });

const getModal = () => screen.UNSAFE_getByType(Modal);
const pressAndroidBack = () => act(async () => getModal().props.onRequestClose());

function getReadableTitles() {
  return within(getModal())
    .getAllByRole('heading')
    .map((heading) => heading.props.children);
}

async function openNestedSheet() {
  await renderNapping();
  await pressButton('Adjust the start');
  await pressButton(/^Start time/);
}

test('a sheet moves the screen reader to its title', async () => {
  const { screenReader } = (await renderNapping()).services;

  await pressButton('End sleep');

  await waitFor(() => expect(screenReader.focusedView?.props.children).toBe('Mila napped 45 min'));
});

test('nested sheets share one native modal', async () => {
  await openNestedSheet();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a screen reader reads only the top sheet', async () => {
  await openNestedSheet();

  expect(getReadableTitles()).toEqual(['Start time']);
});

test("Android's back button closes only the top sheet", async () => {
  await openNestedSheet();

  await pressAndroidBack();

  await waitFor(() => expect(getReadableTitles()).toEqual(['Fell asleep earlier?']));
});

test('a link to Home hides the sheet of another tab', async () => {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton(/^Theme/);

  await act(async () => app.services.deepLinks.openUrl('napling://home'));

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('opening a sheet hides an earlier Undo', async () => {
  await renderApp();
  await pressButton('Start nap');

  await pressButton('Adjust the start');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a toast shows above an open sheet', async () => {
  const app = await renderNapping();
  await pressButton('End sleep');
  await chooseOption('Calm');
  app.services.keyValueStore.failWrites();

  await pressButton('Save');

  expect(within(getModal()).getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
