import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { describeWidget } from '@/app/services/handsFree/describeWidget';
import type { WidgetSnapshot } from '@/app/services/handsFree/nativeTypes';

import { PreviewText } from './PreviewText';

interface LockScreenPreviewProps {
  snapshot: WidgetSnapshot;
  clockText: string;
}

/** A likeness of the iOS Lock Screen widget, under the system's clock. */
export function LockScreenPreview({ snapshot, clockText }: LockScreenPreviewProps): ReactElement {
  const [entry] = snapshot.entries;
  return (
    <View
      accessible
      role="img"
      aria-label={`Lock Screen preview. ${describeWidget(snapshot)}`}
      className="h-[158px] items-center justify-center"
    >
      <PreviewText className="font-body-bold text-[56px] leading-[66px]">{clockText}</PreviewText>
      <View className="w-[184px] rounded-button bg-divider px-3 py-2">
        <View className="flex-row items-center gap-1">
          <Icon name={entry.scene === 'asleep' ? 'moon' : 'moon-outline'} size={12} />
          <PreviewText className="shrink text-[12px]">
            {snapshot.title} · {entry.label}
          </PreviewText>
        </View>
        <PreviewText variant="heading" className="text-[16px]">
          {entry.value}
        </PreviewText>
        <PreviewText>{entry.hint}</PreviewText>
        {snapshot.syncNote !== null && (
          <PreviewText className="text-[10px] leading-[13px]">{snapshot.syncNote}</PreviewText>
        )}
      </View>
    </View>
  );
}
