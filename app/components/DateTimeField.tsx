import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PickedTime } from '@/app/domain/drafts/pickedTime';
import type { Instant } from '@/app/domain/time';
import { useClockFormat } from '@/app/hooks/useFormats';
import { formatRelativeDate, formatTime } from '@/app/text/formatTime';

import { DateTimeButton } from './DateTimeButton';
import { Field, type FieldProps } from './ui/Field';

interface DateTimeFieldProps extends FieldProps {
  value: Instant;
  now: Instant;
  /** Starts the names of the two controls, as in "Start date". Defaults to `label`. */
  controlName?: string;
  onChange(picked: PickedTime): void;
}

/** A date and a time side by side, each with its own picker. */
export function DateTimeField({
  label,
  hint,
  error,
  value,
  now,
  controlName = label,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const texts = { date: formatRelativeDate(value, now), time: formatTime(value, useClockFormat()) };
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row gap-2.5">
        {(['date', 'time'] as const).map((part) => (
          <DateTimeButton
            key={part}
            label={`${controlName} ${part}`}
            mode={part}
            value={value}
            text={texts[part]}
            hasError={error !== undefined}
            onChange={(picked) => onChange({ part, value: picked })}
            className={part === 'date' ? 'flex-1' : 'min-w-[137px]'}
          />
        ))}
      </View>
    </Field>
  );
}
