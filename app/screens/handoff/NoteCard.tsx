import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import { useTheme } from '@/app/context/ThemeContext';

import { TitledRow } from './TitledRow';

export function NoteCard({ note }: { note: string }): ReactElement {
  // Gold over navy turns grey, so the dark theme has only the border.
  const isTinted = useTheme().colorScheme === 'light';
  return (
    <Card className="overflow-hidden border-2 border-accent px-3.5">
      {isTinted && <View className="absolute inset-0 bg-accent opacity-25" />}
      <TitledRow title="Note">
        <Text className="font-body-bold">{note}</Text>
      </TitledRow>
    </Card>
  );
}
