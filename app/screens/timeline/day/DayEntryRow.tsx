import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import type { Instant } from '@/app/domain/time';
import type { DayEntry } from '@/app/domain/timeline/dayEntries';
import { useAmountUnit, useClockFormat } from '@/app/hooks/useFormats';
import { useAppNavigation } from '@/app/screens/routes';

import { describeFeedEntry, describeSessionEntry, describeWakeEntry } from './describeDayEntry';
import { RecordRow } from './RecordRow';

function WakeRow({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <View className="w-9 items-center">
        <Icon name="eye-outline" size={16} color="muted" />
      </View>
      <Text variant="caption" tone="muted" className="shrink font-body-bold">
        {text}
      </Text>
      <View className="h-px grow bg-divider" />
    </View>
  );
}

export function DayEntryRow({ entry, now }: { entry: DayEntry; now: Instant }): ReactElement {
  const navigation = useAppNavigation();
  const clockFormat = useClockFormat();
  const unit = useAmountUnit();

  switch (entry.type) {
    case 'session':
      return (
        <RecordRow
          kind={entry.session.kind}
          {...describeSessionEntry(entry.session, now, clockFormat)}
          onPress={() => navigation.navigate('EditSession', { sessionId: entry.session.id })}
        />
      );
    case 'feed':
      return (
        <RecordRow
          kind="feed"
          {...describeFeedEntry(entry.feed, unit, clockFormat)}
          onPress={() => navigation.navigate('FeedLog', { feedId: entry.feed.id })}
        />
      );
    case 'wake':
      return <WakeRow text={describeWakeEntry(entry)} />;
  }
}
