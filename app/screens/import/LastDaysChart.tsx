import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import { useClockFormat } from '@/app/hooks/useFormats';
import type { ImportedSession } from '@/app/import/importedRecords';
import { formatCount } from '@/app/text/formatQuantity';
import { formatDayAndMonth } from '@/app/text/formatSummary';

import { getLastDays } from './getLastDays';

const KIND_FILLS = { nap: 'bg-nap', night: 'bg-night' };

/** Only three labels fit beside the dates at a large text size. */
const AXIS_LABELS = { '24h': ['00:00', '12:00', '24:00'], '12h': ['12 am', '12 pm', '12 am'] };

/** The end of the file as 24-hour bars, where times that were read wrongly stand out. */
export function LastDaysChart({
  sessions,
}: {
  sessions: readonly ImportedSession[];
}): ReactElement {
  const clockFormat = useClockFormat();
  const days = useMemo(() => getLastDays(sessions), [sessions]);
  const napCount = days.flatMap((day) => day.blocks).filter(({ kind }) => kind === 'nap').length;
  const summary = `The file’s last ${formatCount(days.length, 'day')}, with ${formatCount(napCount, 'nap')}`;
  return (
    <View accessible role="img" aria-label={summary} className="gap-1">
      <View className="ml-[22%] flex-row justify-between">
        {AXIS_LABELS[clockFormat].map((label, index) => (
          <Text key={index} variant="caption" tone="muted">
            {label}
          </Text>
        ))}
      </View>
      {days.map(({ dayStart, blocks }) => (
        <View key={dayStart} className="flex-row items-center">
          <Text variant="caption" tone="muted" className="w-[22%]">
            {formatDayAndMonth(dayStart)}
          </Text>
          <View className="h-3.5 flex-1 overflow-hidden rounded bg-inset">
            {blocks.map(({ kind, left, right }) => (
              <View
                key={left}
                className={`absolute h-full rounded ${KIND_FILLS[kind]}`}
                style={{ left: `${left * 100}%`, width: `${(right - left) * 100}%` }}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
