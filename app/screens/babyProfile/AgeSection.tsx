import type { ReactElement } from 'react';

import { InfoRow, SwitchRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { getAdjustedAge, getChronologicalAge, isAgeAdjusted } from '@/app/domain/age';
import type { Baby } from '@/app/domain/records';
import { useNow } from '@/app/hooks/useNow';
import { formatAge } from '@/app/text/describeAge';

interface AgeSectionProps {
  baby: Baby;
  onAdjustedAgeChange(useAdjustedAge: boolean): void;
}

export function AgeSection({ baby, onAdjustedAgeChange }: AgeSectionProps): ReactElement {
  const now = useNow();
  const adjustedBaby = { ...baby, useAdjustedAge: true };
  const canAdjustAge = isAgeAdjusted(adjustedBaby, now);
  return (
    <ListSection title="Age">
      <InfoRow label="Since birth" value={formatAge(getChronologicalAge(baby, now))} />
      {canAdjustAge && (
        <InfoRow label="Adjusted" value={formatAge(getAdjustedAge(adjustedBaby, now))} />
      )}
      {canAdjustAge && (
        <SwitchRow
          label="Use adjusted age"
          description="For suggestions and the rest status, until 24 months"
          isOn={baby.useAdjustedAge}
          onChange={onAdjustedAgeChange}
        />
      )}
    </ListSection>
  );
}
