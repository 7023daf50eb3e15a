import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PickerField } from '@/app/components/picker/PickerField';
import { EASES, MOODS } from '@/app/domain/records';
import type { SessionFields } from '@/app/domain/validation/validateSession';
import { EASE_LABELS, MOOD_LABELS } from '@/app/text/labels';

const UNRATED = { value: null, label: 'Not noted' };
const EASE_OPTIONS = [UNRATED, ...EASES.map((value) => ({ value, label: EASE_LABELS[value] }))];
const MOOD_OPTIONS = [UNRATED, ...MOODS.map((value) => ({ value, label: MOOD_LABELS[value] }))];

interface RatingFieldsProps {
  fields: SessionFields;
  onChange(patch: Partial<SessionFields>): void;
}

/** An open session has no wake mood yet. */
export function RatingFields({ fields, onChange }: RatingFieldsProps): ReactElement {
  return (
    <View className="flex-row items-end gap-2.5">
      <View className="flex-1">
        <PickerField
          label="Falling asleep"
          options={EASE_OPTIONS}
          value={fields.ease}
          onChange={(ease) => onChange({ ease })}
        />
      </View>
      {fields.end !== null && (
        <View className="flex-1">
          <PickerField
            label="Woke up"
            options={MOOD_OPTIONS}
            value={fields.mood}
            onChange={(mood) => onChange({ mood })}
          />
        </View>
      )}
    </View>
  );
}
