import { BABY_ID, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { openTestStore } from '@/test/testStore';

const feed = buildFeed('12:00', { amountMl: 120 });

test('three taps on Save add one feed', async () => {
  const store = await openTestStore();
  await Promise.all([1, 2, 3].map(() => store.actions.addFeed(BABY_ID, feed)));
  expect(store.getLog().feeds).toMatchObject([{ time: parseTime('12:00'), amountMl: 120 }]);
});

test('adds a feed of another type at the same time', async () => {
  const store = await openTestStore({ feeds: [feed] });
  await store.actions.addFeed(BABY_ID, { ...feed, type: 'breastLeft' });
  expect(store.getLog().feeds).toHaveLength(2);
});

test('a feed leaves the night open', async () => {
  const night = buildSleepSession('2027-01-08 19:30', null, { kind: 'night' });
  const store = await openTestStore({ sessions: [night] }, '01:00');
  await store.actions.addFeed(BABY_ID, buildFeed('01:00'));
  expect(store.getLog().openSession).toEqual(night);
});

test('stores no invalid feed', async () => {
  const store = await openTestStore();
  const result = await store.actions.addFeed(BABY_ID, { ...feed, amountMl: 0 });
  expect(result).toEqual({ ok: false, error: { amountMl: 'outOfRange' } });
  expect(store.getLog().feeds).toEqual([]);
});

test('rejects an edit that moves a feed into the future', async () => {
  const store = await openTestStore({ feeds: [feed] }, '18:00');
  const result = await store.actions.updateFeed(feed, { time: parseTime('19:00') });
  expect(result).toEqual({ ok: false, error: { time: 'inFuture' } });
});

test('keeps feeds in order when one moves to another month', async () => {
  const earlier = buildFeed('2027-01-01 08:00');
  const store = await openTestStore({ feeds: [earlier, feed] });
  await store.actions.updateFeed(feed, { time: parseTime('2026-12-31 23:00') });
  const { feeds } = (await store.restartApp()).getLog();
  expect(feeds.map(({ id }) => id)).toEqual([feed.id, earlier.id]);
});

test('deletes a feed and restores it', async () => {
  const store = await openTestStore({ feeds: [feed] });
  await store.actions.deleteFeed(feed);
  expect(store.getLog().feeds).toEqual([]);
  await store.actions.restoreFeed(feed);
  expect(store.getLog().feeds).toMatchObject([{ id: feed.id, amountMl: 120 }]);
});
