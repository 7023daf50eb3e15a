import { getClosedSessionsOverlapping } from '@/app/domain/logQueries';
import { isOpenBeyondLimit } from '@/app/domain/openSession';
import type { ClosedSession, SessionSource, SleepKind, SleepSession } from '@/app/domain/records';
import type { Result } from '@/app/domain/result';
import { getSuggestedWindow } from '@/app/domain/suggestions/guidanceQueries';
import { getGuidanceState } from '@/app/domain/suggestions/guidanceState';
import { type Instant, SECOND_MS, truncateToSecond } from '@/app/domain/time';

import type { ActionContext } from '../ActionContext';
import { createNextVersion } from './recordVersions';
import { createSession, loadLogFrom, saveSession } from './sessionWrites';

const DOUBLE_TAP_MS = 500;

interface TimerRequest {
  babyId: string;
  /** When the user tapped or spoke. A retry passes the same value. */
  at: Instant;
}

interface StartRequest extends TimerRequest {
  kind: SleepKind;
  source: SessionSource;
}

type StartResult = Result<
  SleepSession,
  { code: 'doubleTap' } | { code: 'alreadyAsleep'; session: SleepSession }
>;

type EndResult = Result<ClosedSession, { code: 'doubleTap' | 'notAsleep' | 'tooLong' }>;

function isDoubleTap({ lastTapTimes }: ActionContext, { babyId, at }: TimerRequest): boolean {
  return Math.abs(at - (lastTapTimes.get(babyId) ?? -Infinity)) < DOUBLE_TAP_MS;
}

export async function startSession(
  context: ActionContext,
  request: StartRequest,
): Promise<StartResult> {
  const { babyId, kind, source, at } = request;
  const isTap = source === 'tap';
  if (isTap && isDoubleTap(context, request)) return { ok: false, error: { code: 'doubleTap' } };

  const log = await loadLogFrom(context, babyId, at);
  // A voice command can arrive after its sleep was logged another way. A tap is always current, and
  // must work even if a partner's fast clock ended the last session in the future.
  const [coveringSession] = isTap
    ? []
    : getClosedSessionsOverlapping(log.sessions, { start: at, end: at + 1 });
  const existing = log.openSession ?? coveringSession;
  if (existing) return { ok: false, error: { code: 'alreadyAsleep', session: existing } };

  const suggestedWindow = getSuggestedWindow(getGuidanceState(log, at), kind);
  const session: SleepSession = {
    ...createSession(babyId, { kind, start: at, end: null, ease: null, mood: null }, context.now),
    source,
    suggestedWindowStart: suggestedWindow && truncateToSecond(suggestedWindow.start),
    suggestedWindowEnd: suggestedWindow && truncateToSecond(suggestedWindow.end),
  };
  await saveSession(context, session);
  if (isTap) context.lastTapTimes.set(babyId, at);
  return { ok: true, value: session };
}

export function startNap(
  context: ActionContext,
  source: SessionSource,
  request: TimerRequest,
): Promise<StartResult> {
  return startSession(context, { ...request, kind: 'nap', source });
}

/** The End tap. To end a session at a time that the user chose, call `updateSession`. */
export async function endSession(
  context: ActionContext,
  request: TimerRequest,
): Promise<EndResult> {
  const { babyId, at } = request;
  if (isDoubleTap(context, request)) return { ok: false, error: { code: 'doubleTap' } };

  const { openSession } = context.readLog(babyId);
  if (!openSession) return { ok: false, error: { code: 'notAsleep' } };

  const end = Math.max(truncateToSecond(at), openSession.start + SECOND_MS);
  if (isOpenBeyondLimit(openSession, end)) return { ok: false, error: { code: 'tooLong' } };

  const session = { ...createNextVersion(openSession, {}, context.now), end };
  await saveSession(context, session);
  context.lastTapTimes.set(babyId, at);
  return { ok: true, value: session };
}
