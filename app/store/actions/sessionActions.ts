import type { SleepSession } from '@/app/domain/records';
import type { Result } from '@/app/domain/result';
import { mergeSessionFields } from '@/app/domain/sessionConflicts';
import {
  type SessionErrors,
  type SessionFields,
  validateSession,
  validateSessionTimes,
} from '@/app/domain/validation/validateSession';

import type { ActionContext } from '../ActionContext';
import { getMovedUtcOffsetMin, truncateSessionTimes } from './recordTimes';
import { createNextVersion, getCurrentVersion } from './recordVersions';
import { createSession, loadLogFrom, saveSession } from './sessionWrites';

type SessionResult = Result<SleepSession, SessionErrors>;

function getCurrentSession({ database }: ActionContext, session: SleepSession): SleepSession {
  return getCurrentVersion(database.getBaby(session.babyId).sessions, session);
}

async function saveSessionIfValid(
  context: ActionContext,
  session: SleepSession,
  previous?: SleepSession,
): Promise<SessionResult> {
  const { now } = context;
  // The times are checked first because they select the months to load.
  const timeError = validateSessionTimes(session, { now, previous });
  if (timeError) return { ok: false, error: timeError };

  const log = await loadLogFrom(context, session.babyId, session.start);
  const error = validateSession(session, { log, now, previous });
  if (error) return { ok: false, error };

  await saveSession(context, session);
  return { ok: true, value: session };
}

export function addSession(
  context: ActionContext,
  babyId: string,
  fields: SessionFields,
): Promise<SessionResult> {
  return saveSessionIfValid(context, createSession(babyId, fields, context.now));
}

/** Applies `patch` to the latest version. The edit brings back a session that a partner deleted. */
export function updateSession(
  context: ActionContext,
  session: SleepSession,
  patch: Partial<SessionFields>,
): Promise<SessionResult> {
  const previous = getCurrentSession(context, session);
  const patched = createNextVersion<SleepSession>(previous, patch, context.now);
  const times = truncateSessionTimes(patched);
  const utcOffsetMin = getMovedUtcOffsetMin(previous.utcOffsetMin, previous.start, times.start);
  const edited = { ...patched, ...times, utcOffsetMin, deleted: false };
  return saveSessionIfValid(context, edited, previous.deleted ? undefined : previous);
}

/** "Still asleep": takes back the end and the wake mood. */
export function reopenSession(
  context: ActionContext,
  session: SleepSession,
): Promise<SessionResult> {
  return updateSession(context, session, { end: null, mood: null });
}

export function deleteSession(context: ActionContext, session: SleepSession): Promise<void> {
  const previous = getCurrentSession(context, session);
  return saveSession(context, createNextVersion(previous, { deleted: true }, context.now));
}

/** Undoes `deleteSession`. Refused only when it would leave two sessions open. */
export async function restoreSession(
  context: ActionContext,
  session: SleepSession,
): Promise<SessionResult> {
  const previous = getCurrentSession(context, session);
  const { openSession } = context.readLog(session.babyId);
  if (previous.end === null && openSession && openSession.id !== session.id) {
    return { ok: false, error: { overlap: openSession } };
  }
  const restored = createNextVersion(previous, { deleted: false }, context.now);
  await saveSession(context, restored);
  return { ok: true, value: restored };
}

/** Extends the earlier of two overlapping sessions over both, then deletes the later one. */
export async function mergeSessions(
  context: ActionContext,
  firstSession: SleepSession,
  secondSession: SleepSession,
): Promise<SessionResult> {
  const first = getCurrentSession(context, firstSession);
  const second = getCurrentSession(context, secondSession);
  // The id breaks a tie, so that two phones that merge the same pair keep the same record.
  const isInOrder =
    first.start === second.start ? first.id < second.id : first.start < second.start;
  const [earlier, later] = isInOrder ? [first, second] : [second, first];
  const fields = mergeSessionFields(earlier, later);
  const error = validateSessionTimes(fields, { now: Infinity });
  if (error) return { ok: false, error };

  const merged = createNextVersion(earlier, { ...fields, deleted: false }, context.now);
  await saveSession(context, merged);
  await deleteSession(context, later);
  return { ok: true, value: merged };
}
