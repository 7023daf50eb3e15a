import { type ReactElement, useState } from 'react';

import { BabyFields } from '@/app/components/babyForm/BabyFields';
import { useBabyForm } from '@/app/components/babyForm/useBabyForm';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { UnsavedChangesGuard } from '@/app/components/UnsavedChangesGuard';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useFormLog } from '@/app/hooks/useFormLog';
import { useFormSubmission } from '@/app/hooks/useFormSubmission';
import { getLog } from '@/app/store/selectors';

import { AgeSection } from './AgeSection';
import { RemoveBabyButton } from './RemoveBabyButton';

export function BabyProfileScreen(): ReactElement {
  const { baby } = useFormLog();
  const isRemoved = useAppState((state) => getLog(state, baby.id) === null);
  const actions = useActions();
  const form = useBabyForm(baby);
  const [useAdjustedAge, setUseAdjustedAge] = useState(baby.useAdjustedAge);
  const { isSaved, submitForm } = useFormSubmission();

  const saveProfile = (): void =>
    form.submitProfile((profile) =>
      submitForm(() => actions.updateBaby(baby.id, { ...profile, useAdjustedAge })),
    );

  return (
    <StackScreen title="Profile" footer={<Button label="Save" onPress={saveProfile} />}>
      <BabyFields form={form} />
      {form.isValid && (
        <AgeSection
          baby={{ ...baby, ...form.profile, useAdjustedAge }}
          onAdjustedAgeChange={setUseAdjustedAge}
        />
      )}
      <RemoveBabyButton baby={baby} />
      <UnsavedChangesGuard
        hasChanges={form.hasChanges || useAdjustedAge !== baby.useAdjustedAge}
        isSaved={isSaved || isRemoved}
      />
    </StackScreen>
  );
}
