import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import type { Result } from '@/app/domain/result';
import { countDays } from '@/app/domain/summaries/dayRange';
import type { ReportContents, ReportErrorCode, ReportRequest } from '@/app/reports/reportFile';
import { formatCount } from '@/app/text/formatQuantity';
import { formatShortName } from '@/app/text/formatShortName';

import { ReportIllustration } from './ReportIllustration';
import { FORMAT_DESCRIPTIONS } from './reportLabels';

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
}

export function ReportCard({
  request: { log, range, format },
  contents,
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
    </Card>
  );
}
