import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';

import { SegmentedControl } from './ui/SegmentedControl';

/** Switches between several babies. Renders nothing for one. */
export function BabyControl(): ReactElement | null {
  const logs = useAppState((state) => state.logs);
  const selectedBabyId = useSelectedLog().baby.id;
  const actions = useActions();
  const save = useSave();

  if (logs.length < 2) return null;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className="grow-0 rounded-full"
      contentContainerClassName="grow"
    >
      <SegmentedControl
        label="Baby"
        options={logs.map(({ baby }) => ({ value: baby.id, label: baby.name }))}
        value={selectedBabyId}
        onChange={(babyId) => save(() => actions.selectBaby(babyId))}
        className="grow"
      />
    </ScrollView>
  );
}
