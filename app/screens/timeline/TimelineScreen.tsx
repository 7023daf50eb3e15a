import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BabyControl } from '@/app/components/BabyControl';
import { HistoryLoading } from '@/app/components/HistoryLoading';
import { TabScreen } from '@/app/components/TabScreen';
import { PillButton } from '@/app/components/ui/PillButton';
import { toCalendarDate } from '@/app/domain/time';
import {
  computeTimelineWeek,
  getCurrentWindow,
  getWeekIndex,
} from '@/app/domain/timeline/timelineWeek';
import { useNow } from '@/app/hooks/useNow';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';

import { OverlapReview } from './overlap/OverlapReview';
import { Pager } from './Pager';
import { useHistoryStatus } from './useHistoryStatus';
import { AddRecordButton } from './week/AddRecordButton';
import { EmptyTimeline } from './week/EmptyTimeline';
import { WeekChart } from './week/WeekChart';
import { WeekRangeButton } from './week/WeekRangeButton';

export function TimelineScreen(): ReactElement {
  const log = useSelectedLog();
  const now = useNow();
  const [weekIndex, setWeekIndex] = useState(0);
  const week = computeTimelineWeek(log, weekIndex, now);
  const { isLoading, hasEarlierPage } = useHistoryStatus(log, week.firstDay, now);

  if (!isLoading && log.sessions.length === 0 && log.feeds.length === 0) {
    return (
      <TabScreen title="Timeline" floatingAction={<AddRecordButton date={toCalendarDate(now)} />}>
        <BabyControl />
        <EmptyTimeline babyName={log.baby.name} />
      </TabScreen>
    );
  }

  const steps = {
    showEarlier: hasEarlierPage ? () => setWeekIndex(weekIndex + 1) : null,
    showLater: weekIndex > 0 ? () => setWeekIndex(weekIndex - 1) : null,
  };
  return (
    <TabScreen
      title="Timeline"
      headerAction={
        <Pager unit="week" {...steps}>
          <WeekRangeButton
            week={week}
            now={now}
            onPickDay={(day) => setWeekIndex(getWeekIndex(log, day, now))}
          />
        </Pager>
      }
      floatingAction={
        <View className="flex-row items-center gap-2.5">
          {weekIndex > 0 && (
            <PillButton
              icon="today-outline"
              label="This week"
              onPress={() => setWeekIndex(0)}
              className="border border-accentText bg-sheet"
            />
          )}
          <AddRecordButton date={toCalendarDate(week.lastDay)} />
        </View>
      }
    >
      <BabyControl />
      <OverlapReview days={week.days} now={now} />
      {isLoading ? (
        <HistoryLoading />
      ) : (
        <WeekChart week={week} currentWindow={getCurrentWindow(log, now)} now={now} steps={steps} />
      )}
    </TabScreen>
  );
}
