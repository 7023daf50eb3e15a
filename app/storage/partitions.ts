import type { VersionedRecord } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';

import type { RowFormat } from './rowFormats';

/** Sorts after every month. */
export const OPEN_PARTITION = 'open';

/** `YYYY-MM` in UTC, so that a record's key does not depend on the device's time zone. */
export function getMonthPartition(instant: Instant): string {
  return new Date(instant).toISOString().slice(0, 7);
}

export function getPartition<T extends VersionedRecord>(
  record: T,
  format: RowFormat<T, unknown>,
): string {
  return format.isOpen(record) ? OPEN_PARTITION : getMonthPartition(format.getInstant(record));
}
