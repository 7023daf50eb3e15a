import { addMinutes } from '@/app/domain/time';
import { BABY_ID, buildFeed, buildSleepSession } from '@/test/builders';
import { openSyncedTestStore, openTestStore } from '@/test/testStore';

const records = {
  sessions: [
    buildSleepSession('2026-11-05 09:00', '2026-11-05 10:00', { utcOffsetMin: -300 }),
    buildSleepSession('2026-12-05 09:00', '2026-12-05 10:00'),
    buildSleepSession('09:00', '10:00'),
  ],
  feeds: [buildFeed('2026-12-05 10:05')],
};

test('imports sessions as manual, with the offset of the file', async () => {
  const store = await openTestStore();
  await store.actions.importRecords(BABY_ID, records);
  expect(store.getLog().sessions[0]).toMatchObject({ source: 'manual', utcOffsetMin: -300 });
});

test('reports the stored fraction', async () => {
  const store = await openTestStore();
  const fractions = [];
  await store.actions.importRecords(BABY_ID, records, (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([0.75, 1]);
});

test('a second import adds nothing', async () => {
  const store = await openTestStore();
  await store.actions.importRecords(BABY_ID, records);
  const receipt = await store.actions.importRecords(BABY_ID, records);
  expect(receipt).toEqual({ babyId: BABY_ID, sessionIds: [], feedIds: [] });
});

test('a failed write takes back the part that was stored', async () => {
  const store = await openTestStore();
  store.keyValueStore.failWrites({ afterCount: 2, failureCount: 1 });
  await expect(store.actions.importRecords(BABY_ID, records)).rejects.toThrow();
  expect((await store.restartApp()).getLog().sessions).toEqual([]);
});

test('undo removes only the imported records', async () => {
  const existing = buildSleepSession('12:00', '13:00');
  const store = await openTestStore({ sessions: [existing] });
  await store.actions.undoImport(await store.actions.importRecords(BABY_ID, records));
  expect(store.getLog()).toMatchObject({ sessions: [existing], feeds: [] });
});

test('undo after a sync puts a tombstone for each record in the outbox', async () => {
  const store = await openSyncedTestStore();
  const receipt = await store.actions.importRecords(BABY_ID, records);
  await store.exchangeChanges();
  await store.actions.undoImport(receipt);
  expect(store.getState().pendingCounts).toEqual({ [BABY_ID]: 4 });
});

test('refuses an import that would make a month too large for Android to read', async () => {
  const feed = buildFeed('2026-12-01 00:00');
  const feeds = Array.from({ length: 25_000 }, (_, index) => ({
    ...feed,
    time: addMinutes(feed.time, index),
  }));
  const store = await openTestStore({ feeds: [feed] });
  await expect(store.actions.importRecords(BABY_ID, { sessions: [], feeds })).rejects.toThrow(
    'must be at most 2000000',
  );
  expect((await store.restartApp()).getLog().feeds).toEqual([feed]);
});
