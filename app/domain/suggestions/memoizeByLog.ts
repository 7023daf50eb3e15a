import type { Baby, BabyLog } from '../records';
import type { Instant } from '../time';

/** The part of a log that suggestions depend on. */
export type SleepLog = Pick<BabyLog, 'baby' | 'sessions'>;

type Computation<T> = (log: SleepLog, referenceTime: Instant) => T;

/** Keeps each baby's last result until `log.baby`, `log.sessions` or `referenceTime` changes. */
export function memoizeByLog<T>(compute: Computation<T>): Computation<T> {
  const cache = new WeakMap<
    Baby,
    { sessions: SleepLog['sessions']; referenceTime: Instant; result: T }
  >();
  return (log, referenceTime) => {
    const entry = cache.get(log.baby);
    if (entry?.sessions === log.sessions && entry.referenceTime === referenceTime) {
      return entry.result;
    }
    const result = compute(log, referenceTime);
    cache.set(log.baby, { sessions: log.sessions, referenceTime, result });
    return result;
  };
}
