import type { BabyLog } from '@/app/domain/records';
import { getNotificationTime } from '@/app/domain/suggestions/guidanceQueries';
import { getGuidanceState } from '@/app/domain/suggestions/guidanceState';
import type { Instant } from '@/app/domain/time';
import type { AppState } from '@/app/store/state';
import { isBabySyncOn } from '@/app/sync/syncSelectors';
import { type ClockFormat, formatTime, formatTimeRange } from '@/app/text/formatTime';

export interface PlannedNotification {
  at: Instant;
  body: string;
  babyId: string;
}

interface PlanOptions {
  now: Instant;
  clockFormat: ClockFormat;
}

function planNotification(
  state: AppState,
  log: BabyLog,
  { now, clockFormat }: PlanOptions,
): PlannedNotification | null {
  const guidance = getGuidanceState(log, now);
  const at = getNotificationTime(guidance, state.settings.leadMin, now);
  if (at === null || !('window' in guidance)) return null;

  const { id: babyId, name } = log.baby;
  const windowName = guidance.type === 'bedtimeWindow' ? 'bedtime window' : 'next nap window';
  const sentences = [
    `${name}’s ${windowName} is ${formatTimeRange(guidance.window, clockFormat)}.`,
  ];
  // Without push, a partner may have logged a sleep that this phone has not pulled.
  if (isBabySyncOn(state, babyId)) {
    const lastWake = formatTime(guidance.lastWake, clockFormat);
    sentences.push(`The last wake this phone knows of was at ${lastWake}.`);
  }
  return { at, body: sentences.join(' '), babyId };
}

/** The next notification of each baby that has one. */
export function planNotifications(state: AppState, options: PlanOptions): PlannedNotification[] {
  if (!state.settings.notifyEnabled) return [];
  return state.logs.flatMap((log) => planNotification(state, log, options) ?? []);
}
