import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';

import type { EventText } from './describeHandoff';
import { TitledCard } from './TitledCard';

interface EventCardProps {
  icon: IconName;
  title: string;
  event: EventText | null;
}

export function EventCard({ icon, title, event }: EventCardProps): ReactElement {
  return (
    <TitledCard icon={icon} title={title} className="flex-1">
      {event ? (
        <View accessible>
          <Text variant="figure">{event.time}</Text>
          <Text variant="detail">{event.elapsed ?? event.date}</Text>

          <Text variant="detail" tone="muted">
            {event.detail}
          </Text>
        </View>
      ) : (
        <Text>Not logged</Text>
      )}
    </TitledCard>
  );
}
