import { BABY_ID, buildBaby, buildSleepSession } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { connectInMemory, createApiClient } from '@/test/server/ApiUser';
import { InMemoryServer } from '@/test/server/InMemoryServer';
import { OWNER_EMAIL, signInAndSync } from '@/test/server/signIn';
import {
  startDevice,
  startPartnerDevice,
  startSharedDevices,
  type TestDevice,
  waitUntilIdle,
} from '@/test/TestDevice';

const OWN_BABY = buildBaby({ id: '00000000-0000-4000-8000-000000000002' });
const OTHER_EMAIL = 'robin@example.com';

async function listBabyIds({ sync }: TestDevice) {
  await waitUntilIdle();
  return (await sync.api.listBabies()).map(({ babyId }) => babyId);
}

test('signing in on a new phone downloads the log', async () => {
  const { server, owner } = await startSharedDevices({ sessions: buildRegularDays(2) });
  const newPhone = await startDevice(server, { babies: [] });
  await signInAndSync(newPhone.sync, server);
  expect(newPhone.store.getLog()).toEqual(owner.store.getLog());
});

test('signing in does not upload a baby that the account may already have', async () => {
  const { server } = await startSharedDevices();
  const newPhone = await startDevice(server, { babies: [OWN_BABY] });
  await signInAndSync(newPhone.sync, server);
  expect(await listBabyIds(newPhone)).toEqual([BABY_ID]);
});

test('a baby added while sync is on is uploaded', async () => {
  const { owner } = await startSharedDevices();
  await owner.store.actions.addBaby({
    name: 'Theo',
    birthDate: '2026-09-09',
    premature: false,
    gestationalWeeks: null,
  });
  expect(await listBabyIds(owner)).toHaveLength(2);
});

test('signing out revokes the token', async () => {
  const { server, owner } = await startSharedDevices();
  const api = createApiClient(connectInMemory(server), owner.tokenStore.token ?? '');
  await owner.sync.account.signOut();
  await waitUntilIdle();
  await expect(api.listBabies()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('signing out offline keeps the outbox for the next sign-in', async () => {
  const { server, owner, partner } = await startSharedDevices();
  owner.network.setOnline(false);
  const nap = await owner.logNap('13:00', '14:00');
  await owner.sync.account.signOut();

  owner.network.setOnline(true);
  await signInAndSync(owner.sync, server);
  await waitUntilIdle();

  expect(partner.getSessions()).toEqual([nap]);
});

test.each<[string, (device: TestDevice, server: InMemoryServer) => unknown]>([
  ['signing out', (device) => device.sync.account.signOut()],
  ['a 401', (_, server) => server.expireTokens(OWNER_EMAIL)],
])('after %s, another account gets nothing without being asked', async (_, endSession) => {
  const { server, owner } = await startSharedDevices();
  await endSession(owner, server);
  await signInAndSync(owner.sync, server, OTHER_EMAIL);
  expect(await listBabyIds(owner)).toEqual([]);
  expect(owner.getStatus()).toEqual({ type: 'otherAccount' });
});

test('a baby whose share is gone is uploaded whole under a new id', async () => {
  const { server, partner } = await startSharedDevices({ sessions: buildRegularDays(2) });
  await partner.sync.sharing.leaveBaby(BABY_ID);
  await partner.sync.sharing.uploadBaby(BABY_ID);
  const [newBabyId = ''] = await listBabyIds(partner);
  expect(newBabyId).not.toBe(BABY_ID);
  expect(server.getRecordLog(newBabyId).getRecords().sessions).toHaveLength(8);
});

describe('turning sync on after erasing a baby', () => {
  async function eraseAndSwitchModes(babies) {
    const { server, owner } = await startSharedDevices({ babies, sessions: buildRegularDays(2) });
    await owner.sync.sharing.eraseServerCopy(BABY_ID);
    await owner.store.actions.updateSettings({ storageMode: 'local' });
    await owner.sync.sharing.turnOnSync();
    return { server, babyIds: await listBabyIds(owner) };
  }

  test('uploads it whole under a new id', async () => {
    const { server, babyIds } = await eraseAndSwitchModes([buildBaby()]);
    expect(babyIds).not.toContain(BABY_ID);
    expect(server.getRecordLog(babyIds[0]).getRecords().sessions).toHaveLength(8);
  });

  test('leaves it on the phone when another baby resumes', async () => {
    const { babyIds } = await eraseAndSwitchModes([buildBaby(), OWN_BABY]);
    expect(babyIds).toEqual([OWN_BABY.id]);
  });
});

test('erasing succeeds when an earlier attempt reached the server', async () => {
  const { owner } = await startSharedDevices();
  await owner.sync.api.eraseBaby(BABY_ID);
  await owner.sync.sharing.eraseServerCopy(BABY_ID);
  expect(owner.getStatus()).toEqual({ type: 'notUploaded' });
});

test('a partner becomes the owner when the owner deletes their account', async () => {
  const { owner, partner } = await startSharedDevices();
  await owner.sync.account.deleteAccount();
  await partner.sync.sharing.refreshShares();
  expect(partner.store.getState().shares[BABY_ID]?.role).toBe('owner');
});

test('removing a baby from the phone leaves the partner’s log alone', async () => {
  const { owner, partner } = await startSharedDevices({ sessions: buildRegularDays(1) });
  await owner.store.actions.removeBaby(BABY_ID);
  await owner.sync.syncNow();
  await partner.sync.syncNow();
  expect(partner.getSessions()).toHaveLength(4);
  expect(owner.store.getLog()).toBeNull();
});

describe('a partner with their own log of the baby', () => {
  const ownNap = buildSleepSession('06:00', '07:00', { babyId: OWN_BABY.id });

  async function joinWithOwnLog() {
    const server = new InMemoryServer();
    const owner = await startDevice(server);
    await signInAndSync(owner.sync, server);
    const partner = await startPartnerDevice(server, owner.sync, {
      babies: [OWN_BABY],
      sessions: [ownNap],
    });
    return { owner, partner };
  }

  test('does not upload it by joining or restarting', async () => {
    const { partner } = await joinWithOwnLog();
    await partner.restartApp();
    expect(await listBabyIds(partner)).toEqual([BABY_ID]);
  });

  test('can move its entries into the shared one', async () => {
    const { owner, partner } = await joinWithOwnLog();
    await partner.store.sync.moveEntries(OWN_BABY.id, BABY_ID);
    await waitUntilIdle();
    expect(owner.getSessions()).toEqual([{ ...ownNap, babyId: BABY_ID }]);
  });
});
