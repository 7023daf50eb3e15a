import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/app/components/Avatar';
import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { Icon } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';
import { parseCalendarDate } from '@/app/domain/time';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { useAppNavigation } from '@/app/screens/routes';
import { formatLongDate } from '@/app/text/formatTime';

export function BabySection(): ReactElement {
  const { navigate } = useAppNavigation();
  const { baby } = useSelectedLog();
  return (
    <ListSection>
      <Pressable
        aria-label={`${baby.name}’s profile`}
        onPress={() => navigate('BabyProfile')}
        className="flex-row items-center gap-3 py-3.5"
      >
        <Avatar name={baby.name} size={52} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2} className="text-[19px] leading-[25px]">
            {baby.name}
          </Text>
          <Text variant="detail" tone="muted">
            Born {formatLongDate(parseCalendarDate(baby.birthDate))}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="accentText" />
      </Pressable>
      <LinkRow icon="create" label="Handoff note" onPress={() => navigate('HandoffNote')} />
      <LinkRow icon="add" label="Add a baby" onPress={() => navigate('AddBaby')} />
    </ListSection>
  );
}
