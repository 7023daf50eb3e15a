import { type ReactElement, useState } from 'react';

import { Card } from '@/app/components/ui/Card';
import { SegmentedControl } from '@/app/components/ui/SegmentedControl';
import type { BabyLog } from '@/app/domain/records';
import { computeInsights } from '@/app/domain/summaries/insights';
import { useNow } from '@/app/hooks/useNow';

import { ObservationList } from './ObservationList';
import { TotalsGrid } from './TotalsGrid';
import { TrendPanel } from './trend/TrendPanel';

const DEFAULT_WEEK_COUNT = 4;

const WEEK_COUNT_OPTIONS = [
  { value: 1, label: 'Week' },
  { value: 4, label: '4 weeks' },
  { value: 13, label: '3 months' },
  { value: 52, label: 'Year' },
];

export function InsightsContent({ log }: { log: BabyLog }): ReactElement {
  const now = useNow();
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const insights = computeInsights(log, weekCount, now);
  return (
    <>
      <TotalsGrid insights={insights} />
      <Card className="gap-3 p-4 pt-2">
        <SegmentedControl
          label="Chart range"
          options={WEEK_COUNT_OPTIONS}
          value={weekCount}
          onChange={setWeekCount}
          className="-mx-2"
        />
        <TrendPanel key={weekCount} insights={insights} now={now} />
      </Card>
      <ObservationList observations={insights.observations} />
    </>
  );
}
