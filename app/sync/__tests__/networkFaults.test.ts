import type { Interceptor } from '@/dev/standIns/network/FakeNetwork';
import { BABY_ID, parseTime } from '@/test/builders';
import { buildErrorResponse } from '@/test/server/inMemory/RouteError';
import { startSharedDevices, waitUntilIdle } from '@/test/TestDevice';

jest.useFakeTimers();

const HTML_PAGE = '<!doctype html><title>Hotel Wi-Fi</title>';

const FAULTS: [string, Interceptor][] = [
  ['a 500', () => buildErrorResponse('internalError')],
  ['a 503', () => buildErrorResponse('unavailable', 5)],
  ['a 429', () => buildErrorResponse('rateLimited', 30)],
  ['a proxy’s 502 page', () => ({ status: 502, body: HTML_PAGE })],
  ['a captive portal’s 200 page', () => ({ status: 200, body: HTML_PAGE })],
  ['a captive portal’s 401 page', () => ({ status: 401, body: HTML_PAGE })],
  ['a captive portal’s 403 page', () => ({ status: 403, body: HTML_PAGE })],
  ['a proxy’s 410 page', () => ({ status: 410, body: HTML_PAGE })],
  ['a 200 with other JSON', () => ({ status: 200, body: '{"success":true}' })],
  ['a timeout', () => new Promise(() => undefined)],
  ['a truncated response', (forward) => ({ status: 200, body: forward().body?.slice(0, -20) })],
  [
    'a lost response',
    (forward) => {
      forward();
      throw new Error('connection reset');
    },
  ],
];

describe.each(FAULTS)('%s', (_, interceptor) => {
  test('leaves the outbox, the cursor and the sign-in as they were', async () => {
    const { owner } = await startSharedDevices();
    const { shares } = owner.store.getState();
    owner.network.interceptor = interceptor;

    const nap = await owner.logNap('13:00', '14:00');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(owner.getSessions()).toEqual([nap]);
    expect(owner.getStatus()).toMatchObject({ type: 'retrying', pendingCount: 1 });
    expect(owner.store.getState().shares).toEqual(shares);
  });

  test('is retried until the partner has the nap once', async () => {
    const { owner, partner } = await startSharedDevices();
    owner.network.interceptor = interceptor;
    const nap = await owner.logNap('13:00', '14:00');
    await jest.advanceTimersByTimeAsync(60_000);

    owner.network.interceptor = null;
    await jest.advanceTimersByTimeAsync(120_000);

    expect(partner.getSessions()).toEqual([nap]);
    expect(owner.getStatus().type).toBe('synced');
  });
});

test('a request times out after 10 seconds', async () => {
  const { owner } = await startSharedDevices();
  owner.network.interceptor = () => new Promise(() => undefined);
  await owner.store.tapStart('13:00');

  await jest.advanceTimersByTimeAsync(9999);
  expect(owner.getStatus().type).toBe('syncing');
  await jest.advanceTimersByTimeAsync(1);
  expect(owner.getStatus()).toMatchObject({ type: 'retrying', errorCode: 'unreachable' });
});

test('no trigger sends a request before Retry-After has passed', async () => {
  const { owner } = await startSharedDevices();
  owner.network.interceptor = () => buildErrorResponse('rateLimited', 120);
  await owner.store.tapStart('13:00');
  await waitUntilIdle();
  owner.network.requests.length = 0;

  await owner.store.tapEnd('13:01');
  owner.network.setOnline(true);
  await owner.sync.syncNow();
  await jest.advanceTimersByTimeAsync(119_000);

  expect(owner.network.requests).toEqual([]);
});

test('entries logged during a 503 reach the partner after a restart', async () => {
  const { owner, partner } = await startSharedDevices();
  owner.network.interceptor = () => buildErrorResponse('unavailable', 5);
  await owner.logNap('09:00', '10:00');
  await owner.logNap('13:00', '14:00');
  await owner.store.actions.addFeed(BABY_ID, {
    time: parseTime('11:00'),
    type: 'bottle',
    amountMl: 120,
    durationMin: null,
  });
  await owner.restartApp();
  await waitUntilIdle();

  owner.network.interceptor = null;
  await jest.advanceTimersByTimeAsync(10_000);

  expect(partner.store.getLog()).toMatchObject({
    sessions: [{ start: parseTime('09:00') }, { start: parseTime('13:00') }],
    feeds: [{ amountMl: 120 }],
  });
  expect(owner.getPendingCount()).toBe(0);
});

test('an edit made while its record is in flight is sent afterwards', async () => {
  const { owner, partner } = await startSharedDevices();
  owner.network.interceptor = (forward) =>
    new Promise((resolve) => setTimeout(resolve, 1000, forward()));
  await owner.store.tapStart('13:00');
  await waitUntilIdle();

  await owner.store.tapEnd('14:00');
  await jest.advanceTimersByTimeAsync(3000);

  expect(partner.getSessions()).toMatchObject([{ end: parseTime('14:00') }]);
});

test('a pull that the phone could not store is repeated', async () => {
  const { owner, partner } = await startSharedDevices();
  partner.store.keyValueStore.failWrites();
  const nap = await owner.logNap('13:00', '14:00');
  await waitUntilIdle();

  partner.store.keyValueStore.recover();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(partner.getSessions()).toEqual([nap]);
});

test('syncNow resolves while offline', async () => {
  const { owner } = await startSharedDevices();
  owner.network.setOnline(false);
  await expect(owner.sync.syncNow()).resolves.toBeUndefined();
});
