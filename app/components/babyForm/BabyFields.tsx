import type { ReactElement } from 'react';

import { useServices } from '@/app/context/RuntimeContext';
import { parseCalendarDate, toCalendarDate } from '@/app/domain/time';
import { GESTATIONAL_WEEKS_RANGE } from '@/app/domain/validation/validateBabyProfile';
import { formatLongDate } from '@/app/text/formatTime';

import { DateTimeButton } from '../DateTimeButton';
import { SwitchRow } from '../ListRow';
import { ListSection } from '../ListSection';
import type { BabyForm } from './useBabyForm';
import { Field } from '../ui/Field';
import { TextField } from '../ui/TextField';

function parseWeeks(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export function BabyFields({ form }: { form: BabyForm }): ReactElement {
  const { clock } = useServices();
  const { profile, errorMessages, updateProfile } = form;
  const birthTime = profile.birthDate === '' ? null : parseCalendarDate(profile.birthDate);

  return (
    <>
      <TextField
        label="Name"
        placeholder="A name or nickname"
        value={profile.name}
        error={errorMessages.name}
        onChangeText={(name) => updateProfile({ name })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field label="Birth date" error={errorMessages.birthDate}>
        <DateTimeButton
          label="Birth date"
          mode="date"
          value={birthTime ?? clock.getNow()}
          text={birthTime === null ? null : formatLongDate(birthTime)}
          hasError={errorMessages.birthDate !== undefined}
          onChange={(time) => updateProfile({ birthDate: toCalendarDate(time) })}
        />
      </Field>
      <ListSection>
        <SwitchRow
          icon="heart"
          label="Born premature"
          description="Before 37 weeks"
          isOn={profile.premature}
          onChange={(premature) => updateProfile({ premature })}
        />
      </ListSection>
      {profile.premature && (
        <TextField
          label="Weeks at birth"
          placeholder={`${GESTATIONAL_WEEKS_RANGE.min} to ${GESTATIONAL_WEEKS_RANGE.max}`}
          hint="Suggestions can then count age from the due date."
          value={String(profile.gestationalWeeks ?? '')}
          error={errorMessages.gestationalWeeks}
          onChangeText={(text) => updateProfile({ gestationalWeeks: parseWeeks(text) })}
          inputMode="numeric"
          maxLength={2}
        />
      )}
    </>
  );
}
