import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RecordIcon } from '@/app/components/RecordIcon';
import { Icon } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import type { CalendarDate } from '@/app/domain/time';
import { useAppNavigation } from '@/app/screens/routes';

const CHOICES = [
  { route: 'EditSession', icon: 'night', label: 'A sleep', hint: 'Nap or night' },
  { route: 'FeedLog', icon: 'feed', label: 'A feed', hint: 'Breast, bottle or other' },
] as const;

/** The floating "+", and its choice between a past sleep and a feed on `date`. */
export function AddRecordButton({ date }: { date: CalendarDate }): ReactElement {
  const navigation = useAppNavigation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        aria-label="Add a sleep or feed"
        onPress={() => setSheetOpen(true)}
        className="h-14 w-14 items-center justify-center rounded-full bg-accent"
      >
        <Icon name="add" size={30} color="onAccent" />
      </Pressable>
      {isSheetOpen && (
        <Sheet title="Add to the timeline" onClose={() => setSheetOpen(false)}>
          <View className="flex-row gap-2.5">
            {CHOICES.map(({ route, icon, label, hint }) => (
              <Pressable
                key={route}
                aria-label={label}
                accessibilityHint={hint}
                onPress={() => {
                  setSheetOpen(false);
                  navigation.navigate(route, { date });
                }}
                className="flex-1 items-center rounded-card bg-inset px-2 py-5"
              >
                <RecordIcon kind={icon} size={56} />
                <Text variant="heading" className="pt-2.5">
                  {label}
                </Text>
                <Text variant="caption" tone="muted" className="text-center">
                  {hint}
                </Text>
              </Pressable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
