import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SleepKindControl } from '@/app/components/SleepKindControl';
import { IconButton } from '@/app/components/ui/IconButton';
import { PillButton } from '@/app/components/ui/PillButton';
import type { SleepKind, SleepSession } from '@/app/domain/records';
import { useAppNavigation } from '@/app/screens/routes';

import { AdjustStartSheet } from './sheets/AdjustStartSheet';

function AdjustStartButton({ session }: { session: SleepSession }): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="time-outline" label="Adjust the start" onPress={() => setSheetOpen(true)} />
      {isSheetOpen && <AdjustStartSheet session={session} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

interface HomeControlsProps {
  openSession: SleepSession | null;
  kind: SleepKind;
  onKindChange(kind: SleepKind): void;
}

export function HomeControls({ openSession, kind, onKindChange }: HomeControlsProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="z-10 flex-row items-center gap-2 px-4 pt-2">
      <SleepKindControl value={kind} onChange={onKindChange} className="flex-1" />
      <PillButton
        icon="water-outline"
        label="Feed"
        onPress={() => navigation.navigate('FeedLog', {})}
      />
      {openSession && <AdjustStartButton session={openSession} />}
    </View>
  );
}
