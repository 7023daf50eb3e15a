import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Instant } from '@/app/domain/time';

import { DateTimePrompt } from './DateTimePrompt';
import { ValueButton } from './ui/ValueButton';

interface DateTimeButtonProps {
  /** Names the control and titles its picker, such as "Start time". */
  label: string;
  mode: 'date' | 'time';
  /** Where the picker opens. */
  value: Instant;
  /** The value as shown. Null while nothing is chosen. */
  text: string | null;
  hasError?: boolean;
  onChange(value: Instant): void;
  className?: string;
}

/** A form control that opens the date or time picker. */
export function DateTimeButton({
  label,
  mode,
  value,
  text,
  hasError,
  onChange,
  className,
}: DateTimeButtonProps): ReactElement {
  const [isPickerOpen, setPickerOpen] = useState(false);
  const openPicker = (): void => {
    Keyboard.dismiss();
    setPickerOpen(true);
  };
  return (
    <>
      <ValueButton
        label={label}
        value={text}
        placeholder={mode === 'date' ? 'Choose a date' : 'Choose a time'}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        hasError={hasError}
        onPress={openPicker}
        className={className}
      />
      {isPickerOpen && (
        <DateTimePrompt
          title={label}
          mode={mode}
          value={value}
          onConfirm={onChange}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
