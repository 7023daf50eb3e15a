import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { RuntimeContext } from '@/app/context/RuntimeContext';
import { systemClock } from '@/app/services/clock';
import { FakeAppLifecycle } from '@/dev/standIns/FakeAppLifecycle';
import { parseTime } from '@/test/builders';

import { useNow } from '../useNow';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function renderNow({ isFocused = true, isForeground = true, origin } = {}) {
  useIsFocused.mockReturnValue(isFocused);
  const appLifecycle = new FakeAppLifecycle();
  appLifecycle.setForeground(isForeground);
  const runtime = { services: { clock: systemClock, appLifecycle } };
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  return { appLifecycle, ...renderHook(() => useNow(60_000, origin), { wrapper }) };
}

beforeEach(() => jest.useFakeTimers({ now: parseTime('23:59:40') }));
afterEach(() => jest.useRealTimers());

test('advances when the minute changes', () => {
  const { result } = renderNow();

  act(() => jest.advanceTimersByTime(20_000));

  expect(result.current).toBe(parseTime('2027-01-10 00:00'));
});

test('advances a whole minute after its origin', () => {
  const { result } = renderNow({ origin: parseTime('23:10:45') });

  act(() => jest.advanceTimersByTime(5_000));

  expect(result.current).toBe(parseTime('23:59:45'));
});

test.each([
  ['on a hidden screen', { isFocused: false }],
  ['in the background', { isForeground: false }],
])('does not tick %s', (_situation, options) => {
  const { result } = renderNow(options);

  act(() => jest.advanceTimersByTime(600_000));

  expect(result.current).toBe(parseTime('23:59:40'));
});

test('catches up on returning to the foreground', () => {
  const { result, appLifecycle } = renderNow({ isForeground: false });
  jest.setSystemTime(parseTime('2027-01-10 07:00'));

  act(() => appLifecycle.setForeground(true));

  expect(result.current).toBe(parseTime('2027-01-10 07:00'));
});
