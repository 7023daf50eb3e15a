import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/app/components/Avatar';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';

import type { HandoffText } from './describeHandoff';

/** A longer value, such as `11:40 am – 12:20 pm`, does not fit one line at the hero size. */
const MAX_HERO_LENGTH = 14;

export function CurrentStateCard({ handoff }: { handoff: HandoffText }): ReactElement {
  const { headline, label, value, hint } = handoff.guidance;
  return (
    <Card className="gap-3.5 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={handoff.name} size={48} />
        <View accessible className="flex-1">
          <Text variant="detail" tone="muted">
            {handoff.name} · {handoff.age}
          </Text>
          <Text variant="heading" className="text-[19px] leading-[25px]">
            {headline}
          </Text>
        </View>
      </View>
      <View className="h-px bg-divider" />
      <View accessible>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant={value.length > MAX_HERO_LENGTH ? 'figure' : 'hero'} tone="accentText">
          {value}
        </Text>
        <Text>{hint}</Text>
      </View>
    </Card>
  );
}
