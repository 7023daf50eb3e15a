import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import type { Interval } from '@/app/domain/intervals';
import type { Instant } from '@/app/domain/time';
import type { TimelineWeek } from '@/app/domain/timeline/timelineWeek';
import { useLayoutSize } from '@/app/hooks/useLayoutSize';

import { DayRow } from './DayRow';
import { Legend } from './Legend';
import { HourAxis } from '../chart/HourAxis';
import { createSwipeHandlers, type PagingSteps } from '../createSwipeHandlers';

interface WeekChartProps {
  week: TimelineWeek;
  currentWindow: Interval | null;
  now: Instant;
  steps: PagingSteps;
}

export function WeekChart({ week, currentWindow, now, steps }: WeekChartProps): ReactElement {
  const [{ width }, measureLayout] = useLayoutSize();
  return (
    <Card className="px-4 py-3" {...createSwipeHandlers(steps)}>
      <HourAxis />
      <View onLayout={measureLayout} className="pt-1">
        {week.days.map((day) => (
          <DayRow
            key={day.period.start}
            day={day}
            currentWindow={currentWindow}
            now={now}
            width={width}
          />
        ))}
      </View>
      <Legend />
    </Card>
  );
}
