import type { SleepSession } from '@/app/domain/records';
import { getDuplicateOpenSessions } from '@/app/domain/sessionConflicts';
import type { Instant } from '@/app/domain/time';
import type { VoiceCommand } from '@/app/services/handsFree/nativeTypes';
import type { AppStore } from '@/app/store/createAppStore';
import { getLog, getSelectedLog } from '@/app/store/selectors';

import { describeAlreadyAsleep, describeStartedSleep, NO_BABY_REPLY } from './voiceText';

/** Whether `session` began too long after `at` to be the sleep that was spoken of then. */
function isLaterSleep(session: SleepSession, at: Instant): boolean {
  return getDuplicateOpenSessions([{ ...session, start: at }, session]).length === 0;
}

/**
 * Starts the sleep at the time it was spoken, and resolves to the reply. Resolves to null when the
 * command has to wait, because a later sleep is open and a baby has one open session at most.
 */
export async function applyVoiceCommand(
  { getState, actions }: AppStore,
  { kind, at, babyId }: VoiceCommand,
): Promise<string | null> {
  const log = babyId === null ? getSelectedLog(getState()) : getLog(getState(), babyId);
  if (!log) return NO_BABY_REPLY;

  const request = { babyId: log.baby.id, at };
  const result = await (kind === 'nap'
    ? actions.startNap('voice', request)
    : actions.startSession({ ...request, kind, source: 'voice' }));
  if (result.ok) return describeStartedSleep(log.baby.name, kind);

  const { error } = result;
  const mustWait = error.code === 'alreadyAsleep' && isLaterSleep(error.session, at);
  return mustWait ? null : describeAlreadyAsleep(log.baby.name);
}
