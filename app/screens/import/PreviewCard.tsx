import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import type { DateSpan, ImportPreview } from '@/app/import/previewImport';
import { formatCount } from '@/app/text/formatQuantity';

import { describeDateSpan } from './describePreview';
import { LastDaysChart } from './LastDaysChart';

function LegendItem({ fill, text }: { fill: string; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2.5 w-2.5 rounded-full ${fill}`} />
      <Text variant="strong">{text}</Text>
    </View>
  );
}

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
    <Card className="gap-4 p-5">
      <View className="gap-0.5">
        <Text variant="label" tone="muted">
          {preview.formatName} file for {babyName}
        </Text>
        <Text role="heading" variant="hero" tone="accentText">
          {hasSessions ? formatCount(sessions.length, 'sleep') : formatCount(feeds.length, 'feed')}
        </Text>
        {hasSessions && feeds.length > 0 && (
          <Text variant="figure">and {formatCount(feeds.length, 'feed')}</Text>
        )}
        <Text tone="muted" className="pt-1">
          {describeDateSpan(dateSpan)}
        </Text>
      </View>
      {hasSessions && (
        <View className="gap-3 border-t border-divider pt-4">
          <LastDaysChart sessions={sessions} />
          <View className="flex-row flex-wrap gap-x-4 gap-y-1">
            <LegendItem fill="bg-nap" text={formatCount(napCount, 'nap')} />
            <LegendItem
              fill="bg-night"
              text={formatCount(sessions.length - napCount, 'night sleep')}
            />
          </View>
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
