import { act, renderHook, screen } from '@testing-library/react-native';

import { RuntimeContext } from '@/app/context/RuntimeContext';
import { ToastProvider } from '@/app/context/ToastContext';
import { useUndoToast } from '@/app/hooks/useUndoToast';
import { FakeScreenReader } from '@/dev/standIns/FakeScreenReader';

import { ToastHost } from '../ui/ToastHost';

async function showUndoToast(screenReader) {
  const wrapper = ({ children }) => (
    <RuntimeContext value={{ services: { screenReader } }}>
      <ToastProvider>
        {children}
        <ToastHost />
      </ToastProvider>
    </RuntimeContext>
  );
  const { result } = renderHook(useUndoToast, { wrapper });
  await act(async () => result.current('Sleep deleted', jest.fn()));
}

const queryUndoButton = () => screen.queryByRole('button', { name: 'Undo' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast is announced', async () => {
  const screenReader = new FakeScreenReader();

  await showUndoToast(screenReader);

  expect(screenReader.announcements).toEqual(['Sleep deleted']);
});

test.each([
  [7_000, false],
  [60_000, true],
])('Undo stays for %i ms when the screen reader is on: %s', async (durationMs, isEnabled) => {
  await showUndoToast(new FakeScreenReader(isEnabled));

  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(queryUndoButton()).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(queryUndoButton()).toBeNull();
});
