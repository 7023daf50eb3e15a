import { getCoveredMin } from '@/app/domain/intervals';
import { isClosedSession } from '@/app/domain/records';
import { getEndConflict } from '@/app/store/selectors';
import { BABY_ID, buildSleepSession, parseTime } from '@/test/builders';
import { startSharedDevices, type TestDevice, waitUntilIdle } from '@/test/TestDevice';

async function setOnline(devices: TestDevice[], isOnline: boolean) {
  for (const { network } of devices) network.setOnline(isOnline);
  await waitUntilIdle();
}

describe('two phones start the same nap offline', () => {
  async function startOnBoth() {
    const { owner, partner } = await startSharedDevices();
    await setOnline([owner, partner], false);
    await owner.store.tapStart('13:00');
    await partner.store.tapStart('13:02');
    await setOnline([owner, partner], true);
    return { owner, partner };
  }

  test('both show one open session from the earlier start', async () => {
    const { owner, partner } = await startOnBoth();
    expect(owner.getSessions()).toMatchObject([{ start: parseTime('13:00'), end: null }]);
    expect(partner.getSessions()).toEqual(owner.getSessions());
  });

  test('one End leaves one closed session on both', async () => {
    const { owner, partner } = await startOnBoth();
    await partner.store.tapEnd('14:00');
    await waitUntilIdle();
    expect(owner.getSessions()).toMatchObject([
      { start: parseTime('13:00'), end: parseTime('14:00') },
    ]);
    expect(partner.getSessions()).toEqual(owner.getSessions());
  });
});

test('closed sessions that overlap are both kept and counted once', async () => {
  const { owner, partner } = await startSharedDevices();
  await setOnline([owner, partner], false);
  const naps = [await owner.logNap('19:50', '20:36'), await partner.logNap('20:35', '21:10')];
  await setOnline([owner, partner], true);

  expect(owner.getSessions()).toEqual(naps);
  expect(getCoveredMin(partner.getSessions().filter(isClosedSession))).toBe(80);
});

test('a deletion wins over a start from a clock that is 5 minutes fast', async () => {
  const { owner, partner } = await startSharedDevices();
  await owner.store.tapStart('13:05');
  await waitUntilIdle();

  partner.store.clock.setNow(parseTime('13:02'));
  await partner.store.actions.deleteSession(partner.getSessions()[0]);
  await waitUntilIdle();

  expect(owner.getSessions()).toEqual([]);
});

test('the later of two offline edits wins, whichever syncs first', async () => {
  const nap = buildSleepSession('06:00', '07:00');
  const { owner, partner } = await startSharedDevices({ sessions: [nap] });
  await setOnline([partner], false);
  await partner.store.actions.updateSession(nap, { mood: 'fussy' });
  owner.store.clock.setNow(parseTime('08:01'));
  await owner.store.actions.updateSession(nap, { mood: 'calm' });
  await waitUntilIdle();
  await setOnline([partner], true);

  expect(partner.getSessions()).toMatchObject([{ mood: 'calm' }]);
  expect(owner.getSessions()).toMatchObject([{ mood: 'calm' }]);
});

describe('an offline phone ends a nap long after the other did', () => {
  async function endOnBoth() {
    const { owner, partner } = await startSharedDevices();
    await owner.store.tapStart('13:00');
    await waitUntilIdle();
    await setOnline([partner], false);
    await owner.store.tapEnd('14:00');
    await owner.store.actions.updateSession(owner.getSessions()[0], { ease: 'easy', mood: 'calm' });
    await partner.store.tapEnd('16:30');
    await setOnline([partner], true);
    return { owner, partner };
  }

  test('both show the later end', async () => {
    const { owner, partner } = await endOnBoth();
    expect(owner.getSessions()).toMatchObject([{ end: parseTime('16:30') }]);
    expect(partner.getSessions()).toEqual(owner.getSessions());
  });

  test('the first phone can bring its end and ratings back on both', async () => {
    const { owner, partner } = await endOnBoth();
    await owner.store.actions.revertEndConflict(getEndConflict(owner.store.getState(), BABY_ID));
    await waitUntilIdle();
    expect(partner.getSessions()).toMatchObject([
      { end: parseTime('14:00'), ease: 'easy', mood: 'calm' },
    ]);
  });
});
