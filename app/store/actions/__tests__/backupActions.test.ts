import { BABY_ID, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { openSyncedTestStore, openTestStore } from '@/test/testStore';

const nap = buildSleepSession('2026-10-01 09:00', '2026-10-01 10:00');

async function createBackup(seed) {
  return (await openSyncedTestStore(seed)).actions.createBackup();
}

test('a new phone gets every record back, with its own updatedAt and its tombstones', async () => {
  const sessions = [nap, buildSleepSession('09:00', '10:00', { deleted: true })];
  const backup = await createBackup({ sessions, feeds: [buildFeed('10:05')] });
  const store = await openTestStore({ babies: [] });
  const summary = await store.actions.restoreBackup(backup);
  expect(summary).toEqual({ sessionCount: 1, feedCount: 1, otherCount: 2 });
  expect(await store.actions.createBackup()).toEqual({ ...backup, sessions });
});

test('a backup holds no account, share or cursor', async () => {
  const backup = await createBackup({ account: { userId: 'user-1', email: 'ana@example.com' } });
  expect(JSON.stringify(backup)).not.toMatch(/user-1|example\.com|cursor/);
});

test('a new phone takes the settings and stays in device-only mode', async () => {
  const backup = await createBackup({ settings: { theme: 'dark', storageMode: 'sync' } });
  const store = await openTestStore({ babies: [] });
  await store.actions.restoreBackup(backup);
  expect(store.getState().settings).toMatchObject({ theme: 'dark', storageMode: 'local' });
});

test('a phone in use keeps its settings and notes', async () => {
  const settings = { theme: 'light', handoffNotes: { [BABY_ID]: 'New note' } };
  const store = await openTestStore({ settings });
  await store.actions.restoreBackup(
    await createBackup({ settings: { theme: 'dark', handoffNotes: { [BABY_ID]: 'Old note' } } }),
  );
  expect(store.getState().settings).toMatchObject(settings);
});

test('keeps entries that were added or edited after the backup', async () => {
  const edited = { ...nap, mood: 'calm', updatedAt: parseTime('08:00') };
  const sessions = [edited, buildSleepSession('09:00', '10:00')];
  const store = await openTestStore({ sessions });
  await store.actions.restoreBackup(await createBackup({ sessions: [nap] }));
  expect(store.getLog().sessions).toEqual(sessions);
});

test('does not bring back a session that was deleted after the backup', async () => {
  const store = await openTestStore({ sessions: [nap] });
  const backup = await store.actions.createBackup();
  await store.actions.deleteSession(nap);
  await store.actions.restoreBackup(backup);
  expect(store.getLog().sessions).toEqual([]);
});

test('marks only what it writes as pending', async () => {
  const store = await openSyncedTestStore({ sessions: [nap] });
  await store.actions.restoreBackup(
    await createBackup({ sessions: [nap], feeds: [buildFeed('10:05')] }),
  );
  expect(store.getState().pendingCounts).toEqual({ [BABY_ID]: 1 });
});

test('turning sync on after a restore sends all 30 sessions', async () => {
  const sessions = Array.from({ length: 30 }, (_, index) => {
    const date = `2026-12-${String(index + 1).padStart(2, '0')}`;
    return buildSleepSession(`${date} 09:00`, `${date} 10:00`);
  });
  const store = await openTestStore({ babies: [] });
  await store.actions.restoreBackup(await createBackup({ sessions }));
  await store.sync.shareBaby(BABY_ID, 'user-1');
  expect((await store.sync.getOutgoingChanges(BABY_ID, 1000)).sessions).toEqual(sessions);
});
