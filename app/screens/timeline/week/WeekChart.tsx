import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Legend, LegendItem } from '@/app/components/chart/Legend';
import { Card } from '@/app/components/ui/Card';
import type { Interval } from '@/app/domain/intervals';
import type { Instant } from '@/app/domain/time';
import type { TimelineWeek } from '@/app/domain/timeline/timelineWeek';
import { useLayoutSize } from '@/app/hooks/useLayoutSize';

import { DayRow } from './DayRow';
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
    <Card className="px-4 py-2.5" {...createSwipeHandlers(steps)}>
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
      <Legend aria-hidden className="pt-0.5">
        <LegendItem label="Night" swatchClassName="h-3.5 w-3.5 rounded bg-night" />
        <LegendItem label="Nap" swatchClassName="h-2.5 w-3 rounded-[3px] bg-nap" />
        <LegendItem label="Feed" swatchClassName="h-1.5 w-1.5 rounded-full bg-feed" />
        <LegendItem label="Suggested" swatchClassName="h-1 w-3 rounded-full bg-accentText" />
      </Legend>
    </Card>
  );
}
