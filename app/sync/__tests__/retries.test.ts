import { BABY_ID } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { buildErrorResponse } from '@/test/server/inMemory/RouteError';
import { InMemoryServer } from '@/test/server/InMemoryServer';
import { OWNER_EMAIL } from '@/test/server/signIn';
import { startSharedDevices, TestDevice, waitUntilIdle } from '@/test/TestDevice';
import { buildShare, seedTestStore } from '@/test/testStore';

jest.useFakeTimers();

test('an edit of a record that is already pending skips the backoff', async () => {
  const { owner, partner } = await startSharedDevices();
  owner.network.interceptor = () => buildErrorResponse('internalError');
  await owner.store.tapStart('13:00');
  await waitUntilIdle();
  owner.network.interceptor = null;

  const { value: nap } = await owner.store.tapEnd('14:00');
  await waitUntilIdle();

  expect(partner.getSessions()).toEqual([nap]);
});

test('a server that refuses every cursor it issues gets one restart in a run', async () => {
  const { owner } = await startSharedDevices({ sessions: buildRegularDays(600) });
  const { network } = owner;
  network.requests.length = 0;
  network.interceptor = (forward, { body }) =>
    JSON.parse(body).cursor !== null && network.requests.length < 20
      ? buildErrorResponse('cursorConflict')
      : forward();

  await owner.sync.syncNow();

  expect(network.requests).toHaveLength(3);
});

test('no retry is scheduled while the user must sign in', async () => {
  const { server, owner } = await startSharedDevices();
  server.expireTokens(OWNER_EMAIL);
  await owner.store.tapStart('13:00');
  await waitUntilIdle();
  expect(jest.getTimerCount()).toBe(0);
});

test('an upload to a full account is not repeated by a timer', async () => {
  const { owner } = await startSharedDevices();
  owner.network.requests.length = 0;
  owner.network.interceptor = () => buildErrorResponse('babyLimitReached');
  await owner.store.actions.updateBaby(BABY_ID, { name: 'Milena' });
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(owner.network.requests).toHaveLength(1);
});

test('a history that cannot be read shows as a delayed sync', async () => {
  const server = new InMemoryServer();
  const store = await seedTestStore({
    sessions: buildRegularDays(60),
    settings: { storageMode: 'sync' },
    account: { userId: 'user-1', email: OWNER_EMAIL },
    shares: [buildShare()],
  });
  const device = new TestDevice(server, store);
  device.tokenStore.token = 'token';
  device.appLifecycle.setForeground(false);
  await store.actions.load();
  store.keyValueStore.failReads();

  await device.sync.syncNow();

  expect(device.getStatus()).toMatchObject({ type: 'retrying', errorCode: null });
});
