import { describeEntryCounts, describeRestore } from '../describeBackup';

test.each([
  [1204, 1, '1,204 sleeps and 1 feed'],
  [3, 0, '3 sleeps'],
  [0, 0, 'Nothing logged yet'],
])('describes %i sessions and %i feeds as "%s"', (sessionCount, feedCount, expected) => {
  expect(describeEntryCounts(sessionCount, feedCount)).toBe(expected);
});

test.each([
  [1, 'Backup restored'],
  [0, 'Already up to date'],
])('describes a restore of no entries and %i other records', (otherCount, expected) => {
  expect(describeRestore({ sessionCount: 0, feedCount: 0, otherCount }).title).toBe(expected);
});
