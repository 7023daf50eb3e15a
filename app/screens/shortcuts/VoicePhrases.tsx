import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { useServices } from '@/app/context/RuntimeContext';
import { SLEEP_KINDS } from '@/app/domain/records';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { describeStartedSleep, VOICE_PHRASES } from '@/app/voice/voiceText';

/** Each phrase with its reply for the selected baby, as a conversation. */
export function VoicePhrases(): ReactElement {
  const { platform } = useServices();
  const { baby } = useSelectedLog();
  return (
    <Card className="gap-3 p-4">
      {SLEEP_KINDS.map((kind) => (
        <View key={kind} accessible className="gap-1.5">
          <View className="max-w-full flex-row items-center gap-2 self-end rounded-card rounded-br-md bg-accent px-3.5 py-2.5">
            <Icon name="mic" size={17} color="onAccent" />
            <Text variant="strong" tone="onAccent" className="shrink">
              “{VOICE_PHRASES[platform][kind]}”
            </Text>
          </View>
          <View className="mr-8 self-start rounded-card rounded-bl-md bg-inset px-3.5 py-2">
            <Text variant="detail">{describeStartedSleep(baby.name, kind)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
