import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordIcon } from '@/app/components/RecordIcon';
import { SleepKindControl } from '@/app/components/SleepKindControl';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import type { SleepKind } from '@/app/domain/records';
import { getMinutesBetween, type Instant } from '@/app/domain/time';
import type { SessionFields } from '@/app/domain/validation/validateSession';
import { formatDuration } from '@/app/text/formatQuantity';

interface SessionSummaryProps {
  babyName: string;
  fields: SessionFields;
  now: Instant;
  onKindChange(kind: SleepKind): void;
}

/** The duration that the form's times give, and the kind of sleep. */
export function SessionSummary({
  babyName,
  fields: { kind, start, end },
  now,
  onKindChange,
}: SessionSummaryProps): ReactElement {
  const hasDuration = end === null || end > start;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1 pl-1">
          <Text variant="label" tone="muted" numberOfLines={2}>
            {end === null ? `${babyName} has slept` : `${babyName} slept`}
          </Text>
          <Text variant="hero" tone={hasDuration ? 'accentText' : 'muted'}>
            {hasDuration ? formatDuration(getMinutesBetween(start, end ?? now)) : '– min'}
          </Text>
        </View>
        <RecordIcon kind={kind} size={56} />
      </View>
      <SleepKindControl value={kind} onChange={onKindChange} />
    </Card>
  );
}
