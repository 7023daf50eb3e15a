import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';
import { toCalendarDate } from '@/app/domain/time';
import { useAppNavigation } from '@/app/screens/routes';

import { BarDrawing, type BarProps } from '../chart/BarDrawing';
import { BlockButtons } from '../chart/BlockButtons';
import {
  describeDayAloud,
  describeDayLength,
  describeDayTotals,
  formatDayLabel,
  isToday,
} from '../describeTimeline';

/** A block opens its session. The rest of the row opens the day's list. */
export function DayRow(props: BarProps): ReactElement {
  const navigation = useAppNavigation();
  const { day, now } = props;
  return (
    <View>
      <Pressable
        aria-label={describeDayAloud(day, now)}
        accessibilityHint="Opens the list for this day"
        onPress={() => navigation.navigate('Day', { date: toCalendarDate(day.period.start) })}
      >
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 pt-0.5">
          <Text variant="strong" tone={isToday(day, now) ? 'accentText' : 'foreground'}>
            {formatDayLabel(day, now)}
          </Text>
          <Text variant="caption" tone="muted" className="grow">
            {describeDayLength(day)}
          </Text>
          <View className="-mr-1 flex-row items-center gap-0.5">
            <Text variant="caption" tone="muted">
              {describeDayTotals(day)}
            </Text>
            <Icon name="chevron-forward" size={14} color="accentText" />
          </View>
        </View>
        <BarDrawing {...props} />
      </Pressable>
      <BlockButtons day={day} />
    </View>
  );
}
