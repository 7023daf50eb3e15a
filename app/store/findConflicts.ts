import type { BabyLog } from '@/app/domain/records';
import { getSessionsOverlappingOpenSession, isEndConflict } from '@/app/domain/sessionConflicts';
import type { BabyStorage } from '@/app/storage/BabyStorage';
import type { AcceptedOverlap } from '@/app/storage/schemas';

import type { EndConflict, OpenSessionOverlap } from './state';

/** A conflict lapses when the session is deleted, is ended here again, or gets its end back. */
export function findEndConflicts(baby: BabyStorage): EndConflict[] {
  return baby.replacedSessions.value.flatMap((localVersion) => {
    const current = baby.sessions.getEntry(localVersion.id);
    return current && !current.isEndSetLocally && isEndConflict(localVersion, current.record)
      ? { localVersion, currentVersion: current.record }
      : [];
  });
}

export function findOpenSessionOverlap(
  log: BabyLog,
  accepted: AcceptedOverlap | null,
): OpenSessionOverlap | null {
  const { openSession } = log;
  if (!openSession) return null;
  const acceptedIds = accepted?.openSessionId === openSession.id ? accepted.otherSessionIds : [];
  const otherSession = getSessionsOverlappingOpenSession(log).find(
    ({ id }) => !acceptedIds.includes(id),
  );
  return otherSession ? { openSession, otherSession } : null;
}
