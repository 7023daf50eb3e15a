import type { BabyLog, SleepSession } from '@/app/domain/records';
import type { Share } from '@/app/domain/sharing';
import { type AppState, INITIAL_STATE } from '@/app/store/state';

import { buildBaby, buildSleepSession, parseTime } from '../builders';

export const TWIN_ID = '00000000-0000-4000-8000-000000000002';
export const TWINS = [
  buildBaby(),
  buildBaby({ id: TWIN_ID, name: 'Theo', createdAt: parseTime('2026-09-10 12:00') }),
];

/** A state that holds only `log`. With a `share`, sync is on for its baby. */
export function buildAppState(log: BabyLog, share?: Share): AppState {
  return {
    ...INITIAL_STATE,
    logs: [log],
    settings: {
      ...INITIAL_STATE.settings,
      notifyEnabled: true,
      storageMode: share ? 'sync' : 'local',
    },
    account: share ? { userId: share.userId, email: 'parent@example.com' } : null,
    shares: share ? { [share.babyId]: share } : {},
  };
}

/** Three evenings with bedtime at 19:30 after a nap until 17:30, and that nap again today. */
export function buildBedtimeSessions(): SleepSession[] {
  const evenings = ['2027-01-06', '2027-01-07', '2027-01-08'].flatMap((date) => [
    buildSleepSession(`${date} 17:00`, `${date} 17:30`),
    buildSleepSession(`${date} 19:30`, `${date} 23:30`, { kind: 'night' }),
  ]);
  return [...evenings, buildSleepSession('17:00', '17:30')];
}
