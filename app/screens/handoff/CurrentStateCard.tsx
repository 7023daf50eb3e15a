import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroFigure } from '@/app/components/HeroFigure';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';

import type { HandoffText } from './describeHandoff';

export function CurrentStateCard({ handoff }: { handoff: HandoffText }): ReactElement {
  const { headline, subheading, label, value, hint } = handoff.guidance;
  return (
    <Card className="gap-2.5 px-4 py-3.5">
      <View accessible>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading">{headline}</Text>
          <Text variant="detail" tone="muted">
            {handoff.age}
          </Text>
        </View>
        {subheading !== undefined && <Text variant="detail">{subheading}</Text>}
      </View>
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
