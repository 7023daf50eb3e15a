import type { BabyLog } from '@/app/domain/records';

import type { AppState, EndConflict, OpenSessionOverlap } from './state';

export function getLog(state: Pick<AppState, 'logs'>, babyId: string | null): BabyLog | null {
  return state.logs.find((log) => log.baby.id === babyId) ?? null;
}

/** Falls back to the first baby. Null only when there is none. */
export function getSelectedLog(state: Pick<AppState, 'logs' | 'settings'>): BabyLog | null {
  return getLog(state, state.settings.selectedBabyId) ?? state.logs[0] ?? null;
}

export function getEndConflict(state: AppState, babyId: string): EndConflict | null {
  return state.endConflicts.find(({ localVersion }) => localVersion.babyId === babyId) ?? null;
}

export function getOpenSessionOverlap(state: AppState, babyId: string): OpenSessionOverlap | null {
  return state.openSessionOverlaps.find(({ openSession }) => openSession.babyId === babyId) ?? null;
}
