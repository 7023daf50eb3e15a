import type { Backup } from '@/app/backup/backup';
import type { VersionedRecord } from '@/app/domain/records';
import type { Settings } from '@/app/domain/settings';
import { getAllRecords } from '@/app/storage/entries';

import type { ActionContext } from '../ActionContext';
import { putNewerRecords } from './recordVersions';
import { updateSettings } from './settingsActions';

/** The records that a restore added or replaced. */
export interface RestoreSummary {
  sessionCount: number;
  feedCount: number;
  /** Profiles and tombstones. */
  otherCount: number;
}

export function createBackup({ database, now }: ActionContext): Backup {
  const babies = database.getBabies().filter(({ profile }) => profile.value);
  return {
    createdAt: now,
    settings: database.settings.value,
    babies: babies.flatMap(({ profile }) => getAllRecords(profile)),
    sessions: babies.flatMap(({ sessions }) => getAllRecords(sessions)),
    feeds: babies.flatMap(({ feeds }) => getAllRecords(feeds)),
  };
}

/**
 * A phone without a baby takes the backup's settings; any other keeps its own and gains only the
 * notes that it lacks. `storageMode` never changes, because a backup holds no account.
 */
function restoreSettings(context: ActionContext, settings: Settings): Promise<void> {
  const { database } = context;
  const { storageMode, acknowledgedQuarantineCount, handoffNotes } = database.settings.value;
  const hasBaby = database.getBabies().some(({ profile }) => profile.value);
  return updateSettings(context, {
    ...(hasBaby ? {} : settings),
    storageMode,
    acknowledgedQuarantineCount,
    handoffNotes: { ...settings.handoffNotes, ...handoffNotes },
  });
}

/** Merges by id and keeps the newer version. After a failed write, a repeat stores the rest. */
export async function restoreBackup(
  context: ActionContext,
  backup: Backup,
): Promise<RestoreSummary> {
  await restoreSettings(context, backup.settings);
  const summary = { sessionCount: 0, feedCount: 0, otherCount: 0 };
  const countRecords = (field: keyof RestoreSummary, records: VersionedRecord[]): void => {
    for (const { deleted } of records) summary[deleted ? 'otherCount' : field] += 1;
  };
  for (const baby of backup.babies) {
    const storage = context.database.getOrCreateBaby(baby.id);
    const sessions = backup.sessions.filter(({ babyId }) => babyId === baby.id);
    const feeds = backup.feeds.filter(({ babyId }) => babyId === baby.id);
    countRecords('sessionCount', await putNewerRecords(storage.sessions, sessions));
    countRecords('feedCount', await putNewerRecords(storage.feeds, feeds));
    // The profile is written last, so that a new baby never appears with part of its history.
    countRecords('otherCount', await putNewerRecords(storage.profile, [baby]));
  }
  return summary;
}
