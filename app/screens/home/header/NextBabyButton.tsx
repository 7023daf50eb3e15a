import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';
import type { BabyLog } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { useActions } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';

import { describeSleepState } from './describeSleepState';

/** Another baby's state, and the one-tap switch to that baby. */
export function NextBabyButton({ log, now }: { log: BabyLog; now: Instant }): ReactElement {
  const actions = useActions();
  const save = useSave();
  const { baby, openSession } = log;
  const sleepState = describeSleepState(log, now);
  return (
    <Pressable
      aria-label={`Switch to ${baby.name}. ${sleepState}`}
      onPress={() => save(() => actions.selectBaby(baby.id))}
      className="min-h-12 max-w-[44%] items-center justify-center rounded-full bg-card px-3.5"
    >
      <View className="max-w-full flex-row items-center gap-1">
        <Icon
          name={openSession ? 'moon' : 'sunny'}
          size={14}
          color={openSession ? 'night' : 'accentText'}
        />
        <Text variant="caption" numberOfLines={1} className="shrink font-body-extrabold">
          {baby.name}
        </Text>
      </View>
      <Text variant="caption" tone="muted" numberOfLines={1} className="text-[12px] leading-[16px]">
        {sleepState}
      </Text>
    </Pressable>
  );
}
