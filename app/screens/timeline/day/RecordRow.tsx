import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordIcon, type RecordKind } from '@/app/components/RecordIcon';
import { Icon } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';

import type { EntryText } from './describeDayEntry';

interface RecordRowProps extends EntryText {
  kind: RecordKind;
  onPress(): void;
}

export function RecordRow({ kind, title, detail, figure, onPress }: RecordRowProps): ReactElement {
  return (
    <Pressable
      aria-label={[title, detail, figure].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-1.5"
    >
      <RecordIcon kind={kind} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" className="text-[16px] leading-[22px]">
            {title}
          </Text>
          <Text variant="strong">{figure}</Text>
        </View>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="accentText" />
    </Pressable>
  );
}
