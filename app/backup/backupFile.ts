import * as z from 'zod/mini';

import type { Result } from '@/app/domain/result';
import { toCalendarDate } from '@/app/domain/time';
import type { PickedFile } from '@/app/services/filePicker';
import { parseJson } from '@/app/storage/JsonStore';
import { babySchema, feedSchema, sessionSchema, settingsSchema } from '@/app/storage/schemas';

import type { Backup } from './backup';
import { isValidBackup, isValidFeed, isValidSession } from './isValidBackup';

export const BACKUP_MIME_TYPE = 'application/json';
export const MAX_BACKUP_SIZE_MB = 50;

const FORMAT_NAME = 'napling-backup';
const FORMAT_VERSION = 1;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

const backupSchema = z.object({
  createdAt: z.number(),
  settings: settingsSchema,
  babies: z.array(babySchema),
  sessions: z.array(sessionSchema),
  feeds: z.array(feedSchema),
});

export type BackupError = 'tooLarge' | 'notBackup' | 'newerVersion' | 'damaged';

export function getBackupFileName(backup: Backup): string {
  return `${FORMAT_NAME}-${toCalendarDate(backup.createdAt)}.json`;
}

/**
 * Leaves out a record that is outside the limits, such as one from a clock reset to 1970, because
 * `parseBackup` would refuse the whole file for it.
 */
export function serializeBackup(backup: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...backup,
    sessions: backup.sessions.filter(isValidSession),
    feeds: backup.feeds.filter(isValidFeed),
  });
}

/** Accepts the whole of `text` or none of it. */
export function parseBackup(text: string): Result<Backup, BackupError> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  // A truncated backup is no longer JSON, but it still names its format.
  if (!header) {
    return { ok: false, error: text.includes(`"${FORMAT_NAME}"`) ? 'damaged' : 'notBackup' };
  }
  if (header.version > FORMAT_VERSION) return { ok: false, error: 'newerVersion' };

  const backup = backupSchema.safeParse(json).data;
  if (!backup || !isValidBackup(backup)) return { ok: false, error: 'damaged' };
  return { ok: true, value: backup };
}

/** Refuses an oversized `file` without reading it. Rejects when the read fails. */
export async function readBackupFile(file: PickedFile): Promise<Result<Backup, BackupError>> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * 1_000_000) return { ok: false, error: 'tooLarge' };
  return parseBackup(await file.readText());
}
