import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Legend, LegendItem } from '@/app/components/chart/Legend';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import { parseCalendarDate } from '@/app/domain/time';
import type { DateSpan, ImportPreview } from '@/app/import/previewImport';
import { formatCount } from '@/app/text/formatQuantity';
import { formatShortName } from '@/app/text/formatShortName';
import { formatDayRangeWithYear } from '@/app/text/formatSummary';

import { LastDaysChart } from './LastDaysChart';

interface PreviewCardProps {
  preview: ImportPreview;
  dateSpan: DateSpan;
  babyName: string;
}

export function PreviewCard({ preview, dateSpan, babyName }: PreviewCardProps): ReactElement {
  const { sessions, feeds, mergedRowCount } = preview;
  const napCount = sessions.filter((session) => session.kind === 'nap').length;
  const hasSessions = sessions.length > 0;
  return (
    <Card className="gap-4 p-4">
      <View className="gap-0.5">
        <Text variant="label" tone="muted" numberOfLines={2}>
          {preview.formatName} file for {formatShortName(babyName)}
        </Text>
        <Text role="heading" variant="hero" tone="accentText">
          {hasSessions ? formatCount(sessions.length, 'sleep') : formatCount(feeds.length, 'feed')}
        </Text>
        {hasSessions && feeds.length > 0 && (
          <Text variant="figure">and {formatCount(feeds.length, 'feed')}</Text>
        )}
        <Text tone="muted" className="pt-1">
          {formatDayRangeWithYear({
            firstDay: parseCalendarDate(dateSpan.first),
            lastDay: parseCalendarDate(dateSpan.last),
          })}
        </Text>
      </View>
      {hasSessions && (
        <View className="gap-3 border-t border-divider pt-4">
          <LastDaysChart sessions={sessions} />
          <Legend>
            <LegendItem
              label={formatCount(sessions.length - napCount, 'night sleep')}
              swatchClassName="h-2.5 w-2.5 rounded-[3px] bg-night"
            />
            <LegendItem
              label={formatCount(napCount, 'nap')}
              swatchClassName="h-2.5 w-2.5 rounded-[3px] bg-nap"
            />
          </Legend>
        </View>
      )}
      {mergedRowCount > 0 && (
        <Text variant="caption" tone="muted">
          {formatCount(mergedRowCount, 'overlapping row')} merged, so no time counts twice.
        </Text>
      )}
    </Card>
  );
}
