import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordIcon } from '@/app/components/RecordIcon';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import type { PreviousFeeds } from '@/app/domain/drafts/feedDefaults';
import type { Instant } from '@/app/domain/time';
import { useAmountUnit, useClockFormat } from '@/app/hooks/useFormats';

import { describePreviousFeeds } from './describePreviousFeeds';

interface LastFeedCardProps {
  babyName: string;
  previousFeeds: PreviousFeeds;
  now: Instant;
}

export function LastFeedCard({ babyName, previousFeeds, now }: LastFeedCardProps): ReactElement {
  const clockFormat = useClockFormat();
  const unit = useAmountUnit();
  const text = describePreviousFeeds(previousFeeds, { now, clockFormat, unit });
  return (
    <Card accessible className="flex-row items-center gap-3 p-4 pl-5">
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone="muted" numberOfLines={2}>
          {`${babyName}’s last feed`}
        </Text>
        <Text variant="figure" tone="accentText">
          {text.summary}
        </Text>
        <Text variant="detail" tone="muted">
          {text.time}
        </Text>
        {text.lastSide !== null && (
          <Text variant="detail" tone="muted">
            {text.lastSide}
          </Text>
        )}
      </View>
      <RecordIcon kind="feed" size={56} />
    </Card>
  );
}
