import { BABY_ID } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { InMemoryServer } from '@/test/server/InMemoryServer';
import { PARTNER_EMAIL, signInAndSync } from '@/test/server/signIn';
import { startDevice, startSharedDevices, type TestDevice, waitUntilIdle } from '@/test/TestDevice';

import type { BabySyncStatus } from '../babySyncStatus';

jest.useFakeTimers();

test('a write reaches a partner’s open app without any timer', async () => {
  const { owner, partner } = await startSharedDevices();
  await owner.store.tapStart('13:00');
  await waitUntilIdle();
  expect(partner.getSessions()).toMatchObject([{ end: null }]);
});

test('an idle app sends no requests', async () => {
  const { owner } = await startSharedDevices();
  owner.network.requests.length = 0;
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(owner.network.requests).toEqual([]);
});

test('the socket closes in the background', async () => {
  const { partner } = await startSharedDevices();
  partner.appLifecycle.setForeground(false);
  expect(partner.network.countOpenSockets()).toBe(0);
});

test.each<[string, (device: TestDevice) => unknown]>([
  ['coming to the foreground', (device) => device.appLifecycle.setForeground(true)],
  ['reconnecting', (device) => device.network.setOnline(true)],
  ['launching', (device) => device.restartApp()],
  ['the background task', (device) => device.sync.syncNow()],
])('%s pulls, even where sockets never connect', async (_, trigger) => {
  const { owner, partner } = await startSharedDevices();
  partner.appLifecycle.setForeground(false);
  jest.spyOn(partner.network, 'openSocket').mockReturnValue({ send() {}, close() {} });
  const nap = await owner.logNap('13:00', '14:00');
  await waitUntilIdle();
  expect(partner.getSessions()).toEqual([]);

  await trigger(partner);
  await waitUntilIdle();

  expect(partner.getSessions()).toEqual([nap]);
});

test('a dropped socket reconnects and pulls what happened meanwhile', async () => {
  const { owner, partner } = await startSharedDevices();
  partner.network.dropSockets();
  const nap = await owner.logNap('13:00', '14:00');
  await jest.advanceTimersByTimeAsync(2000);
  expect(partner.getSessions()).toEqual([nap]);
});

test('a socket closed with 4401 asks to sign in and does not reconnect', async () => {
  const { server, partner } = await startSharedDevices();
  server.expireTokens(PARTNER_EMAIL);
  await jest.advanceTimersByTimeAsync(300_000);
  expect(partner.getStatus()).toEqual({ type: 'signInRequired' });
  expect(partner.network.socketUrls).toEqual(['wss://api.napling.test/live']);
});

describe('progress', () => {
  function recordStatuses(device: TestDevice) {
    const statuses: BabySyncStatus[] = [];
    device.sync.activity.subscribe(() => statuses.push(device.getStatus()));
    return statuses;
  }

  test('a large first upload reports how many records were sent', async () => {
    const server = new InMemoryServer();
    const device = await startDevice(server, { sessions: buildRegularDays(150) });
    const statuses = recordStatuses(device);
    await signInAndSync(device.sync, server);
    expect(statuses).toContainEqual({ type: 'uploading', sentCount: 500, totalCount: 601 });
    expect(server.getRecordLog(BABY_ID).getRecords().sessions).toHaveLength(600);
  });

  test('a large first download reports how many records have arrived', async () => {
    const { server } = await startSharedDevices({ sessions: buildRegularDays(550) });
    const newPhone = await startDevice(server, { babies: [] });
    const statuses = recordStatuses(newPhone);
    await signInAndSync(newPhone.sync, server);
    expect(statuses).toContainEqual({ type: 'downloading', receivedCount: 2000 });
    expect(newPhone.getSessions()).toHaveLength(2200);
  });
});
