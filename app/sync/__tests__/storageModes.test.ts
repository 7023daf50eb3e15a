import { BABY_ID } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { buildErrorResponse } from '@/test/server/inMemory/RouteError';
import { InMemoryServer } from '@/test/server/InMemoryServer';
import { signInAndSync } from '@/test/server/signIn';
import { startDevice, startSharedDevices, type TestDevice, waitUntilIdle } from '@/test/TestDevice';

jest.useFakeTimers();

/** Fires every trigger, and returns the connections that were attempted. */
async function recordConnections(device: TestDevice) {
  const { network, appLifecycle } = device;
  network.requests.length = 0;
  network.socketUrls.length = 0;
  await device.logNap('15:00', '16:00');
  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);
  network.setOnline(true);
  await device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(3_600_000);
  await device.restartApp();
  await device.sync.clearDeviceData();
  await waitUntilIdle();
  return [...network.requests, ...network.socketUrls];
}

test('device-only mode opens no connection', async () => {
  const device = await startDevice(new InMemoryServer());
  expect(await recordConnections(device)).toEqual([]);
});

test('switching to device only cancels a scheduled retry and every later trigger', async () => {
  const { owner } = await startSharedDevices();
  owner.network.interceptor = () => buildErrorResponse('internalError');
  await owner.logNap('13:00', '14:00');
  await waitUntilIdle();
  await owner.store.actions.updateSettings({ storageMode: 'local' });
  expect(await recordConnections(owner)).toEqual([]);
});

test('switching to device only closes the socket and keeps the log', async () => {
  const { partner } = await startSharedDevices({ sessions: buildRegularDays(1) });
  await partner.store.actions.updateSettings({ storageMode: 'local' });
  expect(partner.network.countOpenSockets()).toBe(0);
  expect(partner.getSessions()).toHaveLength(4);
});

test('switching to device only stops an upload after the request in flight', async () => {
  const server = new InMemoryServer();
  const device = await startDevice(server, { sessions: buildRegularDays(150) });
  device.network.interceptor = async (forward, { path }) => {
    if (path === '/sync') await device.store.actions.updateSettings({ storageMode: 'local' });
    return forward();
  };
  await signInAndSync(device.sync, server);
  expect(server.getRecordLog(BABY_ID).getRecords().sessions).toHaveLength(249);
});

test('switching back to sync exchanges what both phones logged meanwhile', async () => {
  const { owner, partner } = await startSharedDevices();
  await owner.store.actions.updateSettings({ storageMode: 'local' });
  const naps = [await owner.logNap('09:00', '10:00'), await partner.logNap('13:00', '14:00')];

  await owner.sync.sharing.turnOnSync();
  await waitUntilIdle();

  expect(owner.getSessions()).toEqual(naps);
  expect(partner.getSessions()).toEqual(naps);
});

test('turning sync on uploads every session of a restored backup', async () => {
  const server = new InMemoryServer();
  const oldPhone = await startDevice(server, { sessions: buildRegularDays(8).slice(0, 30) });
  const newPhone = await startDevice(server, { babies: [] });
  await newPhone.store.actions.restoreBackup(await oldPhone.store.actions.createBackup());

  await signInAndSync(newPhone.sync, server);

  expect(server.getRecordLog(BABY_ID).getRecords().sessions).toHaveLength(30);
});

test('a restored backup of a shared baby keeps its id and the user’s role', async () => {
  const { server, partner } = await startSharedDevices();
  const newPhone = await startDevice(server, { babies: [] });
  await newPhone.store.actions.restoreBackup(await partner.store.actions.createBackup());

  await signInAndSync(newPhone.sync, server, 'sam@example.com');

  expect(Object.values(newPhone.store.getState().shares)).toMatchObject([
    { babyId: BABY_ID, role: 'partner', isGone: false },
  ]);
});

test('a restored backup of an erased baby can be uploaded as a new log', async () => {
  const { server, owner } = await startSharedDevices({ sessions: buildRegularDays(2) });
  await owner.sync.sharing.eraseServerCopy(BABY_ID);
  const newPhone = await startDevice(server, { babies: [] });
  await newPhone.store.actions.restoreBackup(await owner.store.actions.createBackup());
  await signInAndSync(newPhone.sync, server);
  expect(newPhone.getStatus()).toEqual({ type: 'shareGone' });

  await newPhone.sync.sharing.uploadBaby(BABY_ID);
  await waitUntilIdle();

  const [{ babyId }] = await newPhone.sync.api.listBabies();
  expect(server.getRecordLog(babyId).getRecords().sessions).toHaveLength(8);
});
