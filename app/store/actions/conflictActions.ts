import { getSessionsOverlappingOpenSession } from '@/app/domain/sessionConflicts';

import type { ActionContext } from '../ActionContext';
import type { EndConflict, OpenSessionOverlap } from '../state';
import { createNextVersion, getCurrentVersion } from './recordVersions';
import { saveSession } from './sessionWrites';

/** "Still going": keeps every session as it is, and asks again only about a new overlap. */
export function acceptOpenSessionOverlap(
  { database, readLog }: ActionContext,
  { openSession }: OpenSessionOverlap,
): Promise<void> {
  const otherSessions = getSessionsOverlappingOpenSession(readLog(openSession.babyId));
  return database.getBaby(openSession.babyId).acceptedOverlap.save({
    openSessionId: openSession.id,
    otherSessionIds: otherSessions.map(({ id }) => id),
  });
}

/** Puts this phone's version back, as a new edit. */
export function revertEndConflict(
  context: ActionContext,
  { localVersion }: EndConflict,
): Promise<void> {
  const { sessions } = context.database.getBaby(localVersion.babyId);
  const current = getCurrentVersion(sessions, localVersion);
  return saveSession(context, createNextVersion(current, localVersion, context.now));
}

/** Keeps the incoming version and forgets this phone's. */
export function dismissEndConflict(
  { database }: ActionContext,
  { localVersion }: EndConflict,
): Promise<void> {
  const { replacedSessions } = database.getBaby(localVersion.babyId);
  return replacedSessions.save(replacedSessions.value.filter(({ id }) => id !== localVersion.id));
}
