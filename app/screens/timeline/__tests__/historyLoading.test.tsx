import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { type Runtime, startRuntime } from '@/app/runtime/startRuntime';
import { seedKeyValueStore } from '@/dev/seedKeyValueStore';
import { createStandIns } from '@/dev/standIns/createStandIns';
import { buildBaby, buildSleepSession, parseTime } from '@/test/builders';
import { openTab, pickValue } from '@/test/userActions';

let runtime: Runtime;
let finishLoading: () => void;

// `renderApp` waits for the whole history, so this launches the app with October's read held back.
beforeEach(async () => {
  const services = createStandIns(parseTime('12:00'));
  const { keyValueStore } = services;
  await seedKeyValueStore(keyValueStore, {
    babies: [buildBaby()],
    sessions: [
      buildSleepSession('2026-10-15 13:00', '2026-10-15 14:00'),
      buildSleepSession('09:00', '10:00'),
    ],
  });
  const loading = new Promise<void>((resolve) => (finishLoading = resolve));
  jest.spyOn(keyValueStore, 'getItem').mockImplementation(async (key) => {
    if (key.endsWith('2026-10')) await loading;
    return keyValueStore.values.get(key) ?? null;
  });
  runtime = startRuntime(services);
  await runtime.store.actions.load();
  render(<App runtime={runtime} />);
  await screen.findByLabelText('Timeline', {}, { timeout: 15_000 });
  await openTab('Timeline');
});

afterEach(() => runtime.stop());

test('shows this week while older months are loading', () => {
  expect(screen.getByRole('button', { name: 'Nap, 09:00 – 10:00' })).toBeOnTheScreen();
});

test('shows an old week as loading, not as empty, until its month is read', async () => {
  await pickValue(/Go to a date/, '2026-10-15');
  expect(screen.getByText('Opening earlier days')).toBeOnTheScreen();
  await act(async () => {
    finishLoading();
    await runtime.store.actions.waitForFullLoad();
  });
  expect(screen.getByRole('button', { name: 'Nap, 13:00 – 14:00' })).toBeOnTheScreen();
});
