import { BABY_ID } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { InMemoryServer } from '@/test/server/InMemoryServer';
import { signIn, signInAndSync } from '@/test/server/signIn';
import { startDevice, startSharedDevices, type TestDevice, waitUntilIdle } from '@/test/TestDevice';

jest.useFakeTimers();

const INTERRUPTIONS: [string, (device: TestDevice, server: InMemoryServer) => Promise<void>][] = [
  [
    'switching to device only',
    ({ store }) => store.actions.updateSettings({ storageMode: 'local' }),
  ],
  ['signing out', ({ sync }) => sync.account.signOut()],
  ['signing in to another account', ({ sync }, server) => signIn(sync, server, 'jo@example.com')],
  ['removing the baby', ({ store }) => store.actions.removeBaby(BABY_ID)],
  ['deleting all data', ({ store }) => store.actions.deleteAllData()],
];

const countSyncRequests = ({ network }: TestDevice) =>
  network.requests.filter(({ path }) => path === '/sync').length;

describe.each(INTERRUPTIONS)('%s', (_, interrupt) => {
  test('stops an upload after the request in flight', async () => {
    const server = new InMemoryServer();
    const device = await startDevice(server, { sessions: buildRegularDays(150) });
    device.network.interceptor = async (forward, { path }) => {
      const response = forward();
      if (path === '/sync') await interrupt(device, server);
      return response;
    };

    await signInAndSync(device.sync, server);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(countSyncRequests(device)).toBe(1);
  });

  test('stops a run that is waiting for the secure store', async () => {
    const { server, owner } = await startSharedDevices();
    const { token } = owner.tokenStore;
    jest
      .spyOn(owner.tokenStore, 'getToken')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100, token)));
    await owner.restartApp();
    await waitUntilIdle();
    owner.network.requests.length = 0;

    await Promise.all([interrupt(owner, server), jest.advanceTimersByTimeAsync(120_000)]);

    expect(countSyncRequests(owner)).toBe(0);
  });
});
