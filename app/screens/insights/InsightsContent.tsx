import { type ReactElement, useState } from 'react';

import { Card } from '@/app/components/ui/Card';
import { SegmentedControl } from '@/app/components/ui/SegmentedControl';
import type { BabyLog } from '@/app/domain/records';
import { computeInsights } from '@/app/domain/summaries/insights';
import { DAYS_PER_WEEK, type Instant, offsetDay } from '@/app/domain/time';
import { hasRecordsBeforeDay } from '@/app/domain/timeline/timelineWeek';
import { useNow } from '@/app/hooks/useNow';

import { ObservationList } from './ObservationList';
import { TotalsGrid } from './TotalsGrid';
import { TrendPanel } from './trend/TrendPanel';

const WEEK_COUNT_OPTIONS = [
  { value: 1, label: 'Week' },
  { value: 4, label: '4 weeks' },
  { value: 13, label: '3 months' },
  { value: 52, label: 'Year' },
];

/** Four weeks, unless one week holds the whole log. */
function getDefaultWeekCount(log: BabyLog, now: Instant): number {
  return hasRecordsBeforeDay(log, offsetDay(now, -DAYS_PER_WEEK)) ? 4 : 1;
}

export function InsightsContent({ log }: { log: BabyLog }): ReactElement {
  const now = useNow();
  const [chosenWeekCount, setChosenWeekCount] = useState<number | null>(null);
  const weekCount = chosenWeekCount ?? getDefaultWeekCount(log, now);
  const insights = computeInsights(log, weekCount, now);
  return (
    <>
      <TotalsGrid insights={insights} />
      <Card className="gap-3 p-4 pt-2">
        <SegmentedControl
          label="Chart range"
          options={WEEK_COUNT_OPTIONS}
          value={weekCount}
          onChange={setChosenWeekCount}
          className="-mx-2"
        />
        <TrendPanel key={`${log.baby.id} ${weekCount}`} insights={insights} now={now} />
      </Card>
      <ObservationList observations={insights.observations} />
    </>
  );
}
