import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/app/components/Avatar';
import { Icon } from '@/app/components/ui/Icon';
import { IconButton } from '@/app/components/ui/IconButton';
import { PillButton } from '@/app/components/ui/PillButton';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';
import type { BabyLog } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { useAppState } from '@/app/hooks/useAppState';
import { useAppNavigation } from '@/app/screens/routes';
import { describeAge } from '@/app/text/describeAge';

import { BabyListSheet } from './BabyListSheet';
import { NextBabyButton } from './NextBabyButton';

export function HomeHeader({ log, now }: { log: BabyLog; now: Instant }): ReactElement {
  const navigation = useAppNavigation();
  const logs = useAppState((state) => state.logs);
  const [isListOpen, setListOpen] = useState(false);
  const { baby } = log;
  const age = describeAge(baby, now);
  const nextLog = logs.length > 1 ? logs[(logs.indexOf(log) + 1) % logs.length] : undefined;
  const HandoffButton = nextLog ? IconButton : PillButton;

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        aria-label={`${baby.name}, ${age}. Switch or add a baby`}
        onPress={() => setListOpen(true)}
        className="min-h-12 flex-1 flex-row items-center gap-2.5"
      >
        <Avatar name={baby.name} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="heading" numberOfLines={1} className="shrink">
              {baby.name}
            </Text>
            <Icon name="chevron-down" size={16} />
          </View>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {age}
          </Text>
        </View>
      </Pressable>
      {nextLog && <NextBabyButton log={nextLog} now={now} />}
      <HandoffButton
        icon="people-outline"
        label="Handoff"
        onPress={() => navigation.navigate('Handoff')}
      />
      {isListOpen && (
        <BabyListSheet selectedBabyId={baby.id} now={now} onClose={() => setListOpen(false)} />
      )}
    </View>
  );
}
