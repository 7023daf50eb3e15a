import type { BabyLog } from '@/app/domain/records';
import { getHistoryPeriod } from '@/app/domain/suggestions/history';
import type { Instant } from '@/app/domain/time';
import { hasRecordsBeforeDay } from '@/app/domain/timeline/timelineWeek';
import { useAppState } from '@/app/hooks/useAppState';

interface HistoryStatus {
  /** Records from `firstDay` on may still be missing from the log. */
  isLoading: boolean;
  hasEarlierPage: boolean;
}

/** After a launch the recent days are there at once, and older ones follow. */
export function useHistoryStatus(log: BabyLog, firstDay: Instant, now: Instant): HistoryStatus {
  const isFullyLoaded = useAppState((state) => state.loadStatus === 'fullyLoaded');
  const isRecent = firstDay >= getHistoryPeriod(now).start;
  return {
    isLoading: !isFullyLoaded && (!isRecent || log.sessions.length === 0),
    hasEarlierPage: !isFullyLoaded || hasRecordsBeforeDay(log, firstDay),
  };
}
