import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HistoryLoading } from '@/app/components/HistoryLoading';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/app/domain/time';
import { computeTimelineDay } from '@/app/domain/timeline/timelineDay';
import { getLatestDay } from '@/app/domain/timeline/timelineWeek';
import { useNow } from '@/app/hooks/useNow';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import type { ScreenProps } from '@/app/screens/routes';
import { formatRelativeDate } from '@/app/text/formatTime';

import { DayContent } from './day/DayContent';
import { Pager } from './Pager';
import { useHistoryStatus } from './useHistoryStatus';

const ADD_ACTIONS = [
  { route: 'EditSession', label: 'Add sleep', icon: 'moon-outline' },
  { route: 'FeedLog', label: 'Add feed', icon: 'water-outline' },
] as const;

export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const log = useSelectedLog();
  const now = useNow();
  const day = computeTimelineDay(log, parseCalendarDate(date), now);
  const { isLoading, hasEarlierPage } = useHistoryStatus(log, day.period.start, now);
  const hasLaterPage = day.period.end <= getLatestDay(log, now);
  const moveByDays = (dayCount: number): void =>
    navigation.setParams({ date: toCalendarDate(addCalendarDays(day.period.start, dayCount)) });

  return (
    <StackScreen
      title={formatRelativeDate(day.period.start, now)}
      headerAction={
        <Pager
          unit="day"
          showEarlier={hasEarlierPage ? () => moveByDays(-1) : null}
          showLater={hasLaterPage ? () => moveByDays(1) : null}
        />
      }
      footer={
        <View className="flex-row gap-2.5">
          {ADD_ACTIONS.map((action) => (
            <Button
              key={action.route}
              variant="secondary"
              icon={action.icon}
              label={action.label}
              onPress={() => navigation.navigate(action.route, { date })}
              className="flex-1 px-2"
            />
          ))}
        </View>
      }
    >
      {isLoading ? <HistoryLoading /> : <DayContent log={log} day={day} now={now} />}
    </StackScreen>
  );
}
