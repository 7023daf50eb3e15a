import type { BabyLog } from '@/app/domain/records';
import { getGuidanceState } from '@/app/domain/suggestions/guidanceState';
import type { Instant } from '@/app/domain/time';
import { formatElapsed } from '@/app/text/formatQuantity';

/** `Asleep 20 min`, `Awake 1 h 5 m` or `Awake`. */
export function describeSleepState(log: BabyLog, now: Instant): string {
  const guidance = getGuidanceState(log, now);
  if (guidance.type === 'asleep') return `Asleep ${formatElapsed(guidance.session.start, now)}`;
  if (guidance.type === 'noRecentWake') return 'Awake';
  return `Awake ${formatElapsed(guidance.lastWake, now)}`;
}
