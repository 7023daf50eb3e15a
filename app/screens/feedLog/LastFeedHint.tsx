import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import type { PreviousFeeds } from '@/app/domain/drafts/feedDefaults';
import type { Instant } from '@/app/domain/time';
import { useAmountUnit, useClockFormat } from '@/app/hooks/useFormats';

import { describePreviousFeeds } from './describePreviousFeeds';

interface LastFeedHintProps {
  previousFeeds: PreviousFeeds;
  now: Instant;
}

export function LastFeedHint({ previousFeeds, now }: LastFeedHintProps): ReactElement {
  const clockFormat = useClockFormat();
  const unit = useAmountUnit();
  const text = describePreviousFeeds(previousFeeds, { now, clockFormat, unit });
  return (
    <View accessible className="mx-1 border-t border-divider pt-3">
      <Text variant="strong">{`Last feed: ${text.summary}`}</Text>
      <Text variant="detail" tone="muted">
        {text.time}
      </Text>
      {text.lastSide !== null && (
        <Text variant="detail" tone="muted">
          {text.lastSide}
        </Text>
      )}
    </View>
  );
}
