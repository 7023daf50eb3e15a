import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/app/components/Avatar';
import { Button } from '@/app/components/ui/Button';
import { Icon } from '@/app/components/ui/Icon';
import { RadioCard } from '@/app/components/ui/RadioCard';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import type { Instant } from '@/app/domain/time';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';
import { useAppNavigation } from '@/app/screens/routes';
import { describeAge } from '@/app/text/describeAge';

import { describeSleepState } from './describeSleepState';

interface BabyListSheetProps {
  selectedBabyId: string;
  now: Instant;
  onClose(): void;
}

export function BabyListSheet({ selectedBabyId, now, onClose }: BabyListSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const logs = useAppState((state) => state.logs);
  const actions = useActions();
  const save = useSave();

  const selectBaby = (babyId: string): Promise<void> =>
    save(async () => {
      await actions.selectBaby(babyId);
      onClose();
    });
  const openAddBaby = (): void => {
    onClose();
    navigation.navigate('AddBaby');
  };

  return (
    <Sheet title="Your family" onClose={onClose}>
      <View role="radiogroup" aria-label="Baby" className="gap-2.5">
        {logs.map((log) => {
          const { id, name } = log.baby;
          const isSelected = id === selectedBabyId;
          const summary = `${describeAge(log.baby, now)} · ${describeSleepState(log, now)}`;
          return (
            <RadioCard
              key={id}
              label={name}
              isSelected={isSelected}
              hint={summary}
              onSelect={() => selectBaby(id)}
              className="flex-row items-center gap-3 rounded-button p-3"
            >
              <Avatar name={name} />
              <View className="flex-1">
                <Text variant="heading">{name}</Text>
                <Text variant="caption" tone="muted">
                  {summary}
                </Text>
              </View>
              {isSelected && <Icon name="checkmark-circle" size={24} color="accentText" />}
            </RadioCard>
          );
        })}
      </View>
      <Button variant="secondary" icon="add" label="Add a baby" onPress={openAddBaby} />
    </Sheet>
  );
}
