import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { type Option, SegmentedControl } from '@/app/components/ui/SegmentedControl';
import { Text } from '@/app/components/ui/Text';
import type { Result } from '@/app/domain/result';
import { countDays } from '@/app/domain/summaries/dayRange';
import type {
  ReportContents,
  ReportErrorCode,
  ReportFormat,
  ReportRequest,
} from '@/app/reports/reportFile';
import { formatCount } from '@/app/text/formatQuantity';
import { formatShortName } from '@/app/text/formatShortName';

import { ReportIllustration } from './ReportIllustration';
import { FORMAT_DESCRIPTIONS, FORMAT_ICONS, FORMAT_LABELS } from './reportLabels';

const FORMAT_OPTIONS = (['pdf', 'csv'] as const).map((format): Option<ReportFormat> => ({
  value: format,
  label: FORMAT_LABELS[format],
  icon: FORMAT_ICONS[format],
}));

function CountFigure({ count, unit }: { count: number; unit: string }): ReactElement {
  const text = formatCount(count, unit);
  const [countText, unitText] = text.split(' ');
  return (
    <View accessible aria-label={text} className="items-center">
      <Text variant="figure" tone="accentText">
        {countText}
      </Text>
      <Text variant="caption" tone="muted">
        {unitText}
      </Text>
    </View>
  );
}

interface ReportCardProps {
  request: ReportRequest;
  contents: Result<ReportContents, ReportErrorCode>;
  onFormatChange(format: ReportFormat): void;
}

export function ReportCard({
  request: { log, range, format },
  contents,
  onFormatChange,
}: ReportCardProps): ReactElement {
  const { sessionCount, feedCount } = contents.ok
    ? contents.value
    : { sessionCount: 0, feedCount: 0 };
  return (
    <Card className="gap-2 p-4">
      <Text variant="heading" numberOfLines={2}>
        {formatShortName(log.baby.name)}’s sleep report
      </Text>
      <View className="flex-row items-center gap-2">
        <ReportIllustration format={format} isBlank={!contents.ok} />
        <View className="flex-1 flex-row flex-wrap justify-evenly gap-x-3">
          <CountFigure count={countDays(range)} unit="day" />
          {(contents.ok || contents.error === 'emptyRange') && (
            <CountFigure count={sessionCount} unit="sleep" />
          )}
          {feedCount > 0 && <CountFigure count={feedCount} unit="feed" />}
        </View>
      </View>
      <Text variant="detail" tone="muted">
        {FORMAT_DESCRIPTIONS[format]}
      </Text>
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={onFormatChange}
        className="mt-1"
      />
    </Card>
  );
}
