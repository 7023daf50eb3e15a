import { isClosedSession, type SleepSession } from '@/app/domain/records';
import { isEndConflict } from '@/app/domain/sessionConflicts';
import type { BabyStorage } from '@/app/storage/BabyStorage';
import type { Entry } from '@/app/storage/entries';
import type { IncomingChanges, OutgoingChanges } from '@/app/sync/SyncStore';

import type { ActionContext } from '../ActionContext';
import { findEndConflicts } from '../findConflicts';
import { mergeResponse } from './mergeResponse';

function keepsEnd(local: SleepSession, incoming: SleepSession): boolean {
  return local.end === null ? incoming.end === null : !isEndConflict(local, incoming);
}

/** Before `entries` overwrite an end that was set on this phone, that version is stored apart. */
async function putPulledSessions(baby: BabyStorage, entries: Entry<SleepSession>[]): Promise<void> {
  const replaced = entries.flatMap(({ record }) => {
    const local = baby.sessions.getEntry(record.id);
    return local?.isEndSetLocally && !keepsEnd(local.record, record) ? local.record : [];
  });
  const offers = replaced.filter(isClosedSession);
  if (offers.length > 0) {
    const unanswered = findEndConflicts(baby).map(({ localVersion }) => localVersion);
    await baby.replacedSessions.save([...unanswered, ...offers]);
  }
  const replacedIds = new Set(replaced.map(({ id }) => id));
  await baby.sessions.putEntries(
    entries.map((entry) =>
      replacedIds.has(entry.record.id) ? { ...entry, isEndSetLocally: false } : entry,
    ),
  );
}

export async function applyIncomingChanges(
  { database, now }: ActionContext,
  sent: OutgoingChanges,
  incoming: IncomingChanges,
): Promise<void> {
  const baby = database.findBaby(sent.babyId);
  if (!baby || baby.share.value?.cursor !== sent.cursor) return;

  const rejectedIds = new Set(incoming.rejectedIds);
  await putPulledSessions(
    baby,
    mergeResponse(baby.sessions, { sent: sent.sessions, incoming: incoming.sessions, rejectedIds }),
  );
  await baby.feeds.putEntries(
    mergeResponse(baby.feeds, { sent: sent.feeds, incoming: incoming.feeds, rejectedIds }),
  );
  await baby.profile.putEntries(
    mergeResponse(baby.profile, {
      sent: sent.baby ? [sent.baby] : [],
      incoming: incoming.baby ? [incoming.baby] : [],
      rejectedIds,
    }),
  );

  if (incoming.hasMore) return baby.updateShare({ cursor: incoming.cursor });
  for (const table of baby.getHistoryTables()) {
    await table.removeEntries(table.getEntriesByStatus('unconfirmed'));
  }
  await baby.updateShare({ cursor: incoming.cursor, lastSyncedAt: now });
}

export async function restartPull({ database }: ActionContext, babyId: string): Promise<void> {
  const baby = database.getBaby(babyId);
  for (const table of baby.getHistoryTables()) {
    const entries = table.getEntriesByStatus('synced');
    await table.putEntries(entries.map((entry) => ({ ...entry, syncStatus: 'unconfirmed' })));
  }
  // The cursor goes last: after an interruption the server refuses it again, and this is repeated.
  await baby.resetCursor();
}
