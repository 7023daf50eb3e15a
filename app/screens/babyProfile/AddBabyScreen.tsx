import type { ReactElement } from 'react';

import { BabyFields } from '@/app/components/babyForm/BabyFields';
import { useBabyForm } from '@/app/components/babyForm/useBabyForm';
import { Notice } from '@/app/components/Notice';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { PillButton } from '@/app/components/ui/PillButton';
import { UnsavedChangesGuard } from '@/app/components/UnsavedChangesGuard';
import { useActions } from '@/app/hooks/useAppState';
import { useFormSubmission } from '@/app/hooks/useFormSubmission';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import type { ScreenProps } from '@/app/screens/routes';

export function AddBabyScreen({ navigation }: ScreenProps<'AddBaby'>): ReactElement {
  const actions = useActions();
  const form = useBabyForm();
  const { isSaved, submitForm } = useFormSubmission();
  const { name: siblingName, birthDate, premature, gestationalWeeks } = useSelectedLog().baby;

  const addBaby = (): void =>
    form.submitProfile((profile) => submitForm(() => actions.addBaby(profile)));

  return (
    <StackScreen title="Add a baby" footer={<Button label="Add baby" onPress={addBaby} />}>
      <BabyFields form={form} />
      {form.profile.birthDate === '' && (
        <Notice
          icon="people-outline"
          title={`A twin of ${siblingName}?`}
          message="Each baby has their own log and suggestions, and both can sleep at once."
        >
          <PillButton
            label="Use the same birth details"
            onPress={() => form.updateProfile({ birthDate, premature, gestationalWeeks })}
          />
        </Notice>
      )}
      {!form.hasChanges && (
        <Button
          variant="link"
          label="Join a log that a partner shares"
          onPress={() => navigation.replace('JoinOrSignIn')}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={isSaved} />
    </StackScreen>
  );
}
