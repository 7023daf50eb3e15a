import { screen } from '@testing-library/react-native';

import { BABY_ID, buildSleepSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

test('Handoff shows the last wake, the window and the note, with no edit controls', async () => {
  await renderApp({
    now: '10:30',
    sessions: [buildSleepSession('09:00', '10:00')],
    settings: { handoffNotes: { [BABY_ID]: 'Bottle in the fridge' } },
  });

  await pressButton('Handoff');

  expect(screen.getByText('10:00')).toBeOnTheScreen();
  expect(screen.getByText('11:15 – 12:00')).toBeOnTheScreen();
  expect(screen.getByText('Bottle in the fridge')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(/.*/)).toBeNull();
  expect(screen.getAllByRole('button')).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /^(Back|Send as a message)$/ })).toHaveLength(2);
});
