import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordIcon } from '@/app/components/RecordIcon';
import { PillButton } from '@/app/components/ui/PillButton';
import { Text } from '@/app/components/ui/Text';
import type { TrendBar } from '@/app/domain/summaries/trend';
import { toCalendarDate } from '@/app/domain/time';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useAppNavigation } from '@/app/screens/routes';

import { describeBarDetails, type DetailLine, getBarDay } from './describeTrend';

function DetailRow({ kind, label, description, value }: DetailLine): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <RecordIcon kind={kind} size={32} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{label}</Text>
          {value !== null && <Text variant="strong">{value}</Text>}
        </View>
        {description !== null && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

export function BarDetails({ bar }: { bar: TrendBar }): ReactElement | null {
  const { navigate } = useAppNavigation();
  const lines = describeBarDetails(bar, useClockFormat());
  const day = getBarDay(bar);
  if (!day && lines.length === 0) return null;
  return (
    <View className="gap-2.5 border-t border-divider pt-3">
      {lines.map((line) => (
        <DetailRow key={line.kind} {...line} />
      ))}
      {day && (
        <PillButton
          icon="list"
          label="Open this day"
          onPress={() => navigate('Day', { date: toCalendarDate(day.dayStart) })}
          className="mt-1"
        />
      )}
    </View>
  );
}
