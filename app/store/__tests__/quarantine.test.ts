import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import { BABY_ID, buildBaby, buildSleepSession } from '@/test/builders';
import { buildShare, seedTestStore } from '@/test/testStore';

const JANUARY_KEY = `babies/${BABY_ID}/sessions/2027-01`;
const PROFILE_KEY = `babies/${BABY_ID}/profile`;
const TRUNCATED_TEXT = '{"version":1,"data":[["6b42';
const decemberNap = buildSleepSession('2026-12-26 09:00', '2026-12-26 10:00');

async function seedDamagedStore(key, text, seed) {
  const store = await seedTestStore({ sessions: [decemberNap], ...seed });
  store.keyValueStore.values.set(key, text);
  return store;
}

async function openDamagedStore(key, text = TRUNCATED_TEXT, seed) {
  return (await seedDamagedStore(key, text, seed)).restartApp();
}

test.each([TRUNCATED_TEXT, '', 'null', '{"version":1}', '{"version":1,"data":[["id",7]]}'])(
  'reports the value %j and loads the other months',
  async (text) => {
    const store = await openDamagedStore(JANUARY_KEY, text);
    expect(store.getState()).toMatchObject({
      quarantinedCount: 1,
      logs: [{ sessions: [decemberNap] }],
    });
  },
);

test('later writes and a second failure leave a quarantined value intact', async () => {
  const store = await openDamagedStore(JANUARY_KEY);
  await store.actions.addSession(BABY_ID, buildSleepSession('09:00', '10:00'));
  store.keyValueStore.values.set(JANUARY_KEY, 'damaged again');
  const restarted = await store.restartApp();
  expect(restarted.getState().quarantinedCount).toBe(2);
  expect(store.keyValueStore.values.get(`quarantine/${JANUARY_KEY}/0`)).toBe(TRUNCATED_TEXT);
});

test('removing a baby removes its quarantined values and their acknowledgement', async () => {
  const store = await openDamagedStore(JANUARY_KEY);
  await store.actions.updateSettings({ acknowledgedQuarantineCount: 1 });
  await store.actions.removeBaby(BABY_ID);
  expect(store.getState()).toMatchObject({
    quarantinedCount: 0,
    settings: { acknowledgedQuarantineCount: 0 },
  });
});

test('keeps a damaged value in place when it cannot be copied', async () => {
  const store = await seedDamagedStore(JANUARY_KEY, TRUNCATED_TEXT);
  store.keyValueStore.failWrites();
  await store.actions.load();
  expect(store.getState().loadStatus).toBe('failed');
  expect(store.keyValueStore.values.get(JANUARY_KEY)).toBe(TRUNCATED_TEXT);
});

test.each([JANUARY_KEY, PROFILE_KEY])('resets the cursor after quarantining %s', async (key) => {
  const store = await openDamagedStore(key, TRUNCATED_TEXT, { shares: [buildShare()] });
  expect((await store.restartApp()).getState().shares[BABY_ID].cursor).toBeNull();
});

test('damaged settings fall back to the defaults and leave the log intact', async () => {
  const store = await openDamagedStore('settings');
  expect(store.getState()).toMatchObject({
    settings: DEFAULT_SETTINGS,
    logs: [{ sessions: [decemberNap] }],
  });
});

test('setting the baby up again after a damaged profile brings the history back', async () => {
  const store = await openDamagedStore(PROFILE_KEY);
  await store.actions.addBaby(buildBaby({ id: 'ignored' }));
  expect(store.getState().logs).toMatchObject([{ sessions: [decemberNap] }]);
});

test('refuses a value from a newer release and leaves it untouched', async () => {
  const text = '{"version":2,"data":{}}';
  const store = await seedDamagedStore(JANUARY_KEY, text);
  await expect(store.actions.waitForFullLoad()).rejects.toThrow('at most 1, got 2');
  expect(store.keyValueStore.values.get(JANUARY_KEY)).toBe(text);
});
