import { randomUUID } from 'node:crypto';

import { BABY_ID, buildBaby, buildSleepSession, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { InMemoryServer } from '@/test/server/InMemoryServer';
import { OWNER_EMAIL, signIn, signInAndSync } from '@/test/server/signIn';
import { startDevice, startSharedDevices, waitUntilIdle } from '@/test/TestDevice';

describe('401', () => {
  async function logNapWithExpiredToken() {
    const devices = await startSharedDevices();
    devices.owner.appLifecycle.setForeground(false);
    devices.server.expireTokens(OWNER_EMAIL);
    const nap = await devices.owner.logNap('13:00', '14:00');
    await waitUntilIdle();
    return { ...devices, nap };
  }

  test('asks to sign in and keeps the records', async () => {
    const { owner, nap } = await logNapWithExpiredToken();
    expect(owner.getStatus()).toEqual({ type: 'signInRequired' });
    expect(owner.getSessions()).toEqual([nap]);
  });

  test('the outbox is sent after signing in again', async () => {
    const { server, owner, partner, nap } = await logNapWithExpiredToken();
    await signIn(owner.sync, server, OWNER_EMAIL);
    await waitUntilIdle();
    expect(partner.getSessions()).toEqual([nap]);
  });

  test('a late refusal of the previous token keeps the new one', async () => {
    const { server, owner } = await startSharedDevices();
    owner.network.interceptor = async (forward) => {
      owner.network.interceptor = null;
      server.expireTokens(OWNER_EMAIL);
      await signIn(owner.sync, server, OWNER_EMAIL);
      return forward();
    };
    await owner.sync.syncNow();
    await waitUntilIdle();
    expect(owner.getStatus().type).toBe('synced');
  });

  test('a phone restored from a system backup, without a token, asks to sign in', async () => {
    const { owner } = await startSharedDevices();
    owner.tokenStore.token = null;
    await owner.restartApp();
    await waitUntilIdle();
    expect(owner.getStatus()).toEqual({ type: 'signInRequired' });
  });
});

describe('403', () => {
  test('keeps the local copy and what was not sent', async () => {
    const { owner, partner } = await startSharedDevices({
      sessions: [buildSleepSession('06:00', '07:00')],
    });
    await owner.sync.sharing.eraseServerCopy(BABY_ID);
    await partner.logNap('13:00', '14:00');
    await waitUntilIdle();
    expect(partner.getStatus()).toEqual({ type: 'shareGone' });
    expect(partner.getSessions()).toHaveLength(2);
  });

  test('stops requests for that baby, also after a restart', async () => {
    const { owner, partner } = await startSharedDevices();
    await owner.sync.sharing.eraseServerCopy(BABY_ID);
    await partner.sync.syncNow();
    partner.network.requests.length = 0;

    await partner.restartApp();
    await partner.logNap('13:00', '14:00');
    await partner.sync.syncNow();

    expect(partner.network.requests).toEqual([]);
  });
});

test('409: a server restored from a backup gets its lost records back', async () => {
  const { server, owner } = await startSharedDevices();
  const restoreSnapshot = server.getRecordLog(BABY_ID).createSnapshot();
  const nap = await owner.logNap('13:00', '14:00');
  await waitUntilIdle();
  restoreSnapshot();

  await owner.sync.syncNow();

  expect(owner.getSessions()).toEqual([nap]);
  expect(server.getRecordLog(BABY_ID).getRecords().sessions).toMatchObject([{ id: nap.id }]);
});

test('410: drops a record whose tombstone was cleared, and keeps synced and pending ones', async () => {
  const [kept, deleted] = [
    buildSleepSession('04:00', '05:00'),
    buildSleepSession('06:00', '07:00'),
  ];
  const { server, owner, partner } = await startSharedDevices({ sessions: [kept, deleted] });
  partner.network.setOnline(false);
  const pending = await partner.logNap('13:00', '14:00');
  await owner.store.actions.deleteSession(deleted);
  await waitUntilIdle();
  server.getRecordLog(BABY_ID).purgeTombstones();

  partner.network.setOnline(true);
  await waitUntilIdle();

  expect(partner.getSessions()).toEqual([kept, pending]);
  expect(owner.getSessions()).toEqual([kept, pending]);
});

describe('413', () => {
  async function uploadThroughSizeLimit(maxLength: number) {
    const server = new InMemoryServer();
    const device = await startDevice(server, { sessions: buildRegularDays(25) });
    device.network.interceptor = (forward, { body }) =>
      String(body).length > maxLength ? { status: 413, body: '<h1>Too large</h1>' } : forward();
    await signInAndSync(device.sync, server);
    return { server, device };
  }

  test('sends everything in smaller requests', async () => {
    const { server } = await uploadThroughSizeLimit(5000);
    expect(server.getRecordLog(BABY_ID).getRecords().sessions).toHaveLength(100);
  });

  test('keeps the outbox when even one record is too large', async () => {
    const { device } = await uploadThroughSizeLimit(100);
    expect(device.getStatus()).toMatchObject({ type: 'retrying', pendingCount: 101 });
  });
});

test('422: a baby over the account’s limit does not stop the others', async () => {
  const server = new InMemoryServer();
  const babies = Array.from({ length: 11 }, () => buildBaby({ id: randomUUID() }));
  const device = await startDevice(server, { babies });
  await signInAndSync(device.sync, server);
  const types = babies.map(({ id }) => device.getStatus(id).type);
  expect(types.filter((type) => type !== 'synced')).toEqual(['babyLimitReached']);
});

describe('a rejected record', () => {
  const invalid = buildSleepSession('2027-01-08 10:00', '04:00');
  const valid = buildSleepSession('06:00', '07:00');

  test('stays on the phone while the rest syncs', async () => {
    const { owner, partner } = await startSharedDevices({ sessions: [invalid, valid] });
    expect(owner.getSessions()).toEqual([invalid, valid]);
    expect(owner.getStatus()).toEqual({ type: 'recordsRejected', rejectedCount: 1 });
    expect(partner.getSessions()).toEqual([valid]);
  });

  test('is no longer reported once it is deleted', async () => {
    const { owner } = await startSharedDevices({ sessions: [invalid] });
    await owner.store.actions.deleteSession(invalid);
    await waitUntilIdle();
    expect(owner.getStatus().type).toBe('synced');
  });

  test('syncs once it is corrected', async () => {
    const { owner, partner } = await startSharedDevices({ sessions: [invalid] });
    await owner.store.actions.updateSession(invalid, { start: parseTime('03:00') });
    await waitUntilIdle();
    expect(partner.getSessions()).toMatchObject([{ id: invalid.id }]);
  });
});
