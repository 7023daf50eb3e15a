import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/app/components/StackScreen';
import { Text } from '@/app/components/ui/Text';
import { useServices } from '@/app/context/RuntimeContext';
import { useAppState } from '@/app/hooks/useAppState';

import { AndroidVoiceTips, AndroidWidgetTips, IosVoiceTips, IosWidgetTips } from './setupTips';
import { VoicePhrases } from './VoicePhrases';
import { WidgetGallery } from './WidgetGallery';

export function ShortcutsScreen(): ReactElement {
  const isIos = useServices().platform === 'ios';
  const hasSeveralBabies = useAppState((state) => state.logs.length > 1);
  return (
    <StackScreen title="Voice and widgets">
      <Text variant="detail" tone="muted" className="px-1">
        {hasSeveralBabies
          ? 'Both follow the baby that’s selected on Home.'
          : 'For when your hands are full.'}
      </Text>
      <View className="gap-2">
        <Text role="heading" variant="label" tone="muted" className="px-1">
          {isIos ? 'Say to Siri' : 'Say to Google Assistant'}
        </Text>
        <VoicePhrases />
      </View>
      <View className="gap-2">
        <Text role="heading" variant="label" tone="muted" className="px-1">
          Your widget right now
        </Text>
        <WidgetGallery />
      </View>
      {isIos ? <IosWidgetTips /> : <AndroidWidgetTips />}
      {isIos ? <IosVoiceTips /> : <AndroidVoiceTips />}
    </StackScreen>
  );
}
