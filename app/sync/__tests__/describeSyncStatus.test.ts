import { parseTime } from '@/test/builders';

import type { BabySyncStatus } from '../babySyncStatus';
import { describeSyncStatus } from '../describeSyncStatus';

const describeAtNoon = (status: BabySyncStatus) =>
  describeSyncStatus(status, 'Mila', parseTime('12:00'));

test.each([
  ['12:05', 'Synced just now'],
  ['11:59:30', 'Synced just now'],
  ['11:01', 'Synced 59 min ago'],
  ['09:30', 'Synced 2 h ago'],
  ['2027-01-08 11:00', 'Synced 1 day ago'],
])('a sync at %s reads as "%s"', (time, expectedTitle) => {
  expect(describeAtNoon({ type: 'synced', lastSyncedAt: parseTime(time) }).title).toBe(
    expectedTitle,
  );
});

test.each([
  ['unreachable', 3, '3 changes waiting to sync'],
  ['unreachable', 0, 'Offline'],
  ['unavailable', 0, 'Sync is delayed'],
] as const)(
  '%s with %d pending records reads as "%s"',
  (errorCode, pendingCount, expectedTitle) => {
    const { title } = describeAtNoon({
      type: 'retrying',
      errorCode,
      pendingCount,
      lastSyncedAt: null,
    });
    expect(title).toBe(expectedTitle);
  },
);

test('an upload names the entries that remain', () => {
  const { message } = describeAtNoon({ type: 'uploading', sentCount: 250, totalCount: 1500 });
  expect(message).toBe('1,250 entries to go. You can keep logging.');
});
