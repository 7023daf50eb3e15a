import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/app/components/Avatar';
import { HeroFigure } from '@/app/components/HeroFigure';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';

import type { HandoffText } from './describeHandoff';

export function CurrentStateCard({ handoff }: { handoff: HandoffText }): ReactElement {
  const { headline, subheading, label, value, hint } = handoff.guidance;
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
          {subheading !== undefined && <Text variant="detail">{subheading}</Text>}
        </View>
      </View>
      <View className="h-px bg-divider" />
      <View accessible>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <HeroFigure value={value} />
        <Text>{hint}</Text>
      </View>
    </Card>
  );
}
