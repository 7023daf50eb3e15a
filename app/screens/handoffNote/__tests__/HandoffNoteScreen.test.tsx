import { screen } from '@testing-library/react-native';

import { BABY_ID, buildBaby } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { enterText, openTab, pressButton } from '@/test/userActions';

const TWIN = buildBaby({ id: '00000000-0000-4000-8000-000000000002', name: 'Theo' });

async function enterNote(text: string) {
  const { runtime } = await renderApp({
    babies: [buildBaby(), TWIN],
    settings: { selectedBabyId: BABY_ID, handoffNotes: { [TWIN.id]: 'Blue blanket' } },
  });
  await openTab('Settings');
  await pressButton(/^Handoff note/);
  await enterText('Note for Mila', text);
  return runtime.store;
}

test('saves the note for the selected baby only', async () => {
  const store = await enterNote('Back by five\n');
  await pressButton('Save');
  expect(store.getState().settings.handoffNotes).toEqual({
    [BABY_ID]: 'Back by five',
    [TWIN.id]: 'Blue blanket',
  });
});

test('counts an emoji as one character', async () => {
  await enterNote('🌙'.repeat(500));
  expect(screen.getByText('500 of 500 characters')).toBeOnTheScreen();
});

test('refuses a note of 501 characters', async () => {
  await enterNote('a'.repeat(501));
  expect(screen.getByRole('alert')).toHaveTextContent('That’s 1 character over the limit of 500.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('asks before dropping a typed note', async () => {
  await enterNote('Back by five');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});
