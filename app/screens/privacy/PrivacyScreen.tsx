import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MoonIllustration } from '@/app/components/artwork/MoonIllustration';
import { ExplanationRow } from '@/app/components/ExplanationRow';
import { ListSection } from '@/app/components/ListSection';
import { StackScreen } from '@/app/components/StackScreen';
import { Text } from '@/app/components/ui/Text';

import { PRIVACY_SECTIONS } from './privacySections';

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Privacy">
      <View className="flex-row items-center gap-2 px-1">
        <View className="flex-1 gap-1">
          <Text variant="figure" tone="accentText">
            Your log is yours
          </Text>
          <Text tone="muted">No ads, no analytics and no tracking.</Text>
        </View>
        <MoonIllustration isAwake={false} width={124} />
      </View>
      {PRIVACY_SECTIONS.map(({ title, rows }) => (
        <ListSection key={title} title={title}>
          {rows.map((row) => (
            <ExplanationRow key={row.title} {...row} />
          ))}
        </ListSection>
      ))}
    </StackScreen>
  );
}
