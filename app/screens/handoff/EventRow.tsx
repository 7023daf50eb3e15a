import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';

import type { EventText } from './describeHandoff';
import { TitledRow } from './TitledRow';

export function EventRow({
  title,
  event,
}: {
  title: string;
  event: EventText | null;
}): ReactElement {
  return (
    <TitledRow title={title}>
      {event ? (
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Text variant="figure">{event.time}</Text>
          <Text variant="strong" className="grow">
            {event.elapsed ?? event.date}
          </Text>
          <Text variant="detail" tone="muted">
            {event.detail}
          </Text>
        </View>
      ) : (
        <Text>Not logged</Text>
      )}
    </TitledRow>
  );
}
