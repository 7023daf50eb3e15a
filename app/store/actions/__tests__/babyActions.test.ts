import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import { BABY_ID, buildBaby, buildSleepSession, parseTime } from '@/test/builders';
import { openSyncedTestStore, openTestStore } from '@/test/testStore';

import { getSelectedLog } from '../../selectors';

const profile = { name: ' Jo ', birthDate: '2026-12-01', premature: false, gestationalWeeks: 32 };
const twin = buildBaby({ id: 'twin', name: 'Noor', createdAt: parseTime('2026-09-10 12:00') });

test('adds a baby with a trimmed name and selects it', async () => {
  const store = await openTestStore();
  await store.actions.addBaby(profile);
  expect(getSelectedLog(store.getState()).baby).toMatchObject({
    name: 'Jo',
    gestationalWeeks: null,
    useAdjustedAge: true,
    recommendationModel: 'standard',
  });
});

test('stores no invalid baby', async () => {
  const store = await openTestStore({ babies: [] });
  const result = await store.actions.addBaby({ ...profile, name: '' });
  expect(result).toEqual({ ok: false, error: { name: 'required' } });
  expect(store.keyValueStore.values.size).toBe(0);
});

test('repeating a failed addition adds one baby', async () => {
  const store = await openTestStore({ babies: [] });
  store.keyValueStore.failWrites({ afterCount: 1, failureCount: 1 });
  await expect(store.actions.addBaby(profile)).rejects.toThrow('Simulated write failure');
  await store.actions.addBaby(profile);
  expect((await store.restartApp()).getState().logs).toHaveLength(1);
});

test('renames a child who is over 36 months old', async () => {
  const store = await openTestStore({ babies: [buildBaby({ birthDate: '2023-01-01' })] });
  await store.actions.updateBaby(BABY_ID, { name: 'Milena' });
  expect(store.getLog().baby.name).toBe('Milena');
});

test('rejects a changed birth date that is over 36 months ago', async () => {
  const store = await openTestStore();
  const result = await store.actions.updateBaby(BABY_ID, { birthDate: '2023-01-01' });
  expect(result).toEqual({ ok: false, error: { birthDate: 'tooOld' } });
});

test('the selected baby survives a restart', async () => {
  const store = await openTestStore({ babies: [buildBaby(), twin] });
  await store.actions.selectBaby('twin');
  expect(getSelectedLog((await store.restartApp()).getState()).baby.name).toBe('Noor');
});

test('removing the selected baby selects the first remaining one', async () => {
  const settings = { selectedBabyId: 'twin' };
  const store = await openTestStore({ babies: [twin, buildBaby()], settings });
  await store.actions.removeBaby('twin');
  expect(getSelectedLog(store.getState()).baby.name).toBe('Mila');
});

test('removing a baby leaves none of its records, tombstones, share or note', async () => {
  const store = await openSyncedTestStore({
    babies: [buildBaby(), twin],
    sessions: [buildSleepSession('09:00', '10:00')],
    settings: { handoffNotes: { [BABY_ID]: 'Blue blanket', twin: 'White noise' } },
  });
  await store.actions.removeBaby(BABY_ID);
  expect(await store.keyValueStore.getAllKeys()).toEqual(['settings', 'babies/twin/profile']);
  expect(store.getState().settings.handoffNotes).toEqual({ twin: 'White noise' });
});

test('refuses a note of over 500 code points and keeps the saved one', async () => {
  const store = await openTestStore();
  await store.actions.setHandoffNote(BABY_ID, '🐣'.repeat(500));
  await expect(store.actions.setHandoffNote(BABY_ID, 'a'.repeat(501))).rejects.toThrow('500');
  expect(store.getState().settings.handoffNotes).toEqual({ [BABY_ID]: '🐣'.repeat(500) });
});

test('Delete all data empties the storage and the state', async () => {
  const account = { userId: 'user-1', email: 'ana@example.com' };
  const store = await openSyncedTestStore({ account, settings: { storageMode: 'sync' } });
  await store.actions.deleteAllData();
  expect(store.keyValueStore.values.size).toBe(0);
  expect(store.getState()).toMatchObject({ logs: [], account: null, settings: DEFAULT_SETTINGS });
});
