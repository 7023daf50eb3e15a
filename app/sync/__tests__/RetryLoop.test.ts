import { ApiError } from '@/app/api/ApiError';
import { FakeClock } from '@/dev/standIns/FakeClock';

import { getBackoffDelayMs } from '../backoff';
import { RetryLoop } from '../RetryLoop';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  [1, [2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]],
])(
  'with a random value of %d the delay doubles up to its limit',
  (randomValue, expectedDelaysMs) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    expect([1, 2, 3, 4, 5, 6, 2000].map(getBackoffDelayMs)).toEqual(expectedDelaysMs);
  },
);

test('requests during a run share one further run, which starts after it', async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const loop = new RetryLoop(task, new FakeClock(0));
  void loop.requestRun();
  await jest.advanceTimersByTimeAsync(10);

  void loop.requestRun();
  void loop.requestRun();
  await jest.advanceTimersByTimeAsync(80);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a success resets the backoff', async () => {
  const task = jest.fn().mockRejectedValue(new Error('offline'));
  const loop = new RetryLoop(task, new FakeClock(0));
  for (let count = 0; count < 6; count += 1) await loop.requestRun();
  task.mockResolvedValueOnce(undefined);
  await loop.requestRun();
  await loop.requestRun();
  task.mockClear();

  await jest.advanceTimersByTimeAsync(2000);

  expect(task).toHaveBeenCalledTimes(1);
});

test('Retry-After also ends by the clock, because timers pause in the background', async () => {
  const clock = new FakeClock(0);
  const task = jest.fn().mockRejectedValueOnce(new ApiError('rateLimited', 'rate limited', 60_000));
  const loop = new RetryLoop(task, clock);
  await loop.requestRun();

  clock.setNow(60_000);
  await loop.requestRun();

  expect(task).toHaveBeenCalledTimes(2);
});

test('a stopped loop does not retry', async () => {
  const task = jest.fn().mockRejectedValue(new Error('offline'));
  const loop = new RetryLoop(task, new FakeClock(0));
  await loop.requestRun();
  loop.stop();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(task).toHaveBeenCalledTimes(1);
});
