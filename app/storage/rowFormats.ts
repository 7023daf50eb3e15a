import * as z from 'zod/mini';

import type { Feed, SleepSession, VersionedRecord } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';

import type { Entry } from './entries';
import { feedSchema, sessionSchema, syncStatusSchema } from './schemas';

/**
 * How a record type is stored. A row is an array without field names or the baby id, which halves
 * its size. The column order is part of the stored format.
 */
export interface RowFormat<T extends VersionedRecord, Row> {
  rowsSchema: z.ZodMiniType<Row[]>;
  encodeRow(entry: Entry<T>): Row;
  decodeRow(row: Row, babyId: string): Entry<T>;
  /** The instant that orders records and selects their month. */
  getInstant(record: T): Instant;
  /** An open record is stored outside its month, so that a launch finds it however old it is. */
  isOpen(record: T): boolean;
}

const session = sessionSchema.shape;
const sessionRowSchema = z.tuple([
  session.id,
  session.updatedAt,
  session.deleted,
  session.kind,
  session.start,
  session.end,
  session.ease,
  session.mood,
  session.source,
  session.suggestedWindowStart,
  session.suggestedWindowEnd,
  session.utcOffsetMin,
  syncStatusSchema,
  z.boolean(),
]);

export const SESSION_ROW_FORMAT: RowFormat<SleepSession, z.infer<typeof sessionRowSchema>> = {
  rowsSchema: z.array(sessionRowSchema),
  encodeRow: ({ record, syncStatus, isEndSetLocally = false }) => [
    record.id,
    record.updatedAt,
    record.deleted,
    record.kind,
    record.start,
    record.end,
    record.ease,
    record.mood,
    record.source,
    record.suggestedWindowStart,
    record.suggestedWindowEnd,
    record.utcOffsetMin,
    syncStatus,
    isEndSetLocally,
  ],
  decodeRow: (row, babyId) => ({
    record: {
      babyId,
      id: row[0],
      updatedAt: row[1],
      deleted: row[2],
      kind: row[3],
      start: row[4],
      end: row[5],
      ease: row[6],
      mood: row[7],
      source: row[8],
      suggestedWindowStart: row[9],
      suggestedWindowEnd: row[10],
      utcOffsetMin: row[11],
    },
    syncStatus: row[12],
    isEndSetLocally: row[13],
  }),
  getInstant: (record) => record.start,
  isOpen: (record) => record.end === null && !record.deleted,
};

const feed = feedSchema.shape;
const feedRowSchema = z.tuple([
  feed.id,
  feed.updatedAt,
  feed.deleted,
  feed.time,
  feed.type,
  feed.amountMl,
  feed.durationMin,
  feed.utcOffsetMin,
  syncStatusSchema,
]);

export const FEED_ROW_FORMAT: RowFormat<Feed, z.infer<typeof feedRowSchema>> = {
  rowsSchema: z.array(feedRowSchema),
  encodeRow: ({ record, syncStatus }) => [
    record.id,
    record.updatedAt,
    record.deleted,
    record.time,
    record.type,
    record.amountMl,
    record.durationMin,
    record.utcOffsetMin,
    syncStatus,
  ],
  decodeRow: (row, babyId) => ({
    record: {
      babyId,
      id: row[0],
      updatedAt: row[1],
      deleted: row[2],
      time: row[3],
      type: row[4],
      amountMl: row[5],
      durationMin: row[6],
      utcOffsetMin: row[7],
    },
    syncStatus: row[8],
  }),
  getInstant: (record) => record.time,
  isOpen: () => false,
};
