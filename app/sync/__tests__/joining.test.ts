import { BABY_ID, buildSleepSession } from '@/test/builders';
import { signIn } from '@/test/server/signIn';
import { startDevice, startSharedDevices, waitUntilIdle } from '@/test/TestDevice';

test('a join whose response was lost can be repeated', async () => {
  const { server, owner } = await startSharedDevices();
  const { code } = await owner.sync.api.createInvite(BABY_ID);
  const device = await startDevice(server, { babies: [] });
  await signIn(device.sync, server, 'robin@example.com');
  await device.sync.api.joinBaby({ code });

  await device.sync.sharing.joinBaby(code);
  await waitUntilIdle();

  expect(device.store.getLog()?.baby.name).toBe('Mila');
});

test('a partner who rejoins sends what they logged after leaving', async () => {
  const { owner, partner } = await startSharedDevices();
  await partner.sync.sharing.leaveBaby(BABY_ID);
  const nap = await partner.logNap('13:00', '14:00');
  await partner.sync.sharing.joinBaby((await owner.sync.api.createInvite(BABY_ID)).code);
  await waitUntilIdle();
  expect(owner.getSessions()).toEqual([nap]);
});

test('a partner who rejoins after 180 days drops a session that was deleted meanwhile', async () => {
  const nap = buildSleepSession('06:00', '07:00');
  const { server, owner, partner } = await startSharedDevices({ sessions: [nap] });
  await partner.sync.sharing.leaveBaby(BABY_ID);
  await owner.store.actions.deleteSession(nap);
  await waitUntilIdle();
  server.getRecordLog(BABY_ID).purgeTombstones();
  await partner.sync.sharing.joinBaby((await owner.sync.api.createInvite(BABY_ID)).code);
  await waitUntilIdle();
  expect(partner.getSessions()).toEqual([]);
});
