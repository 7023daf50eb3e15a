import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InfoRow } from '@/app/components/ListRow';
import { IconButton } from '@/app/components/ui/IconButton';
import { useServices } from '@/app/context/RuntimeContext';
import { MAX_LEAD_MIN } from '@/app/domain/settings';
import { clampValue } from '@/app/domain/statistics';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';

const LEAD_STEP_MIN = 5;

function describeLeadTime(leadMin: number): string {
  return leadMin === 0 ? 'As it opens' : `${leadMin} min before`;
}

export function LeadTimeRow(): ReactElement {
  const leadMin = useAppState((state) => state.settings.leadMin);
  const { updateSettings } = useActions();
  const { screenReader } = useServices();
  const save = useSave();

  const changeLeadTime = (changeMin: number): Promise<void> =>
    save(async () => {
      const nextLeadMin = clampValue(leadMin + changeMin, 0, MAX_LEAD_MIN);
      await updateSettings({ leadMin: nextLeadMin });
      screenReader.announce(describeLeadTime(nextLeadMin));
    });

  return (
    <InfoRow icon="time" label={describeLeadTime(leadMin)} description="Lead time">
      <View className="flex-row gap-2">
        <IconButton
          icon="remove"
          label="Shorter lead time"
          isDisabled={leadMin === 0}
          onPress={() => changeLeadTime(-LEAD_STEP_MIN)}
        />
        <IconButton
          icon="add"
          label="Longer lead time"
          isDisabled={leadMin === MAX_LEAD_MIN}
          onPress={() => changeLeadTime(LEAD_STEP_MIN)}
        />
      </View>
    </InfoRow>
  );
}
