import { describeRestore } from '../describeBackup';

test.each([
  [1, 'Backup restored'],
  [0, 'Already up to date'],
])('describes a restore of no entries and %i other records', (otherCount, expected) => {
  expect(describeRestore({ sessionCount: 0, feedCount: 0, otherCount }).title).toBe(expected);
});
