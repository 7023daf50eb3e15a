import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/app/context/RuntimeContext';
import {
  addCalendarDays,
  getDayStart,
  getMinuteOfDay,
  type Instant,
  parseCalendarDate,
  setMinuteOfDay,
} from '@/app/domain/time';
import { useClockFormat } from '@/app/hooks/useFormats';

import { Button } from './ui/Button';
import { Sheet } from './ui/Sheet';

const EARLIEST_DATE = '2000-01-02';

interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  value: Instant;
  /** Receives `value` with its date or its time of day replaced, at a whole minute. */
  onConfirm(value: Instant): void;
  /** Called when the prompt ends, before `onConfirm` if a value was chosen. */
  onClose(): void;
}

/** The system's date or time picker, open while mounted. It offers dates up to today. */
export function DateTimePrompt({
  title,
  mode,
  value,
  onConfirm,
  onClose,
}: DateTimePromptProps): ReactElement {
  const { datePicker, clock } = useServices();
  const [draft, setDraft] = useState(value);
  const pickerProps = {
    mode,
    value: draft,
    minimum: parseCalendarDate(EARLIEST_DATE),
    maximum: addCalendarDays(getDayStart(Math.max(value, clock.getNow())), 1) - 1,
    is24Hour: useClockFormat() === '24h',
    onDismiss: onClose,
  };

  const confirmValue = (picked: Instant): void => {
    const [date, time] = mode === 'date' ? [picked, value] : [value, picked];
    onClose();
    onConfirm(setMinuteOfDay(date, getMinuteOfDay(time)));
  };

  if (datePicker.presentation === 'dialog') {
    return <datePicker.Picker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <Sheet hasWheel title={title} onClose={onClose}>
      <View className="items-center">
        <datePicker.Picker {...pickerProps} onChange={setDraft} />
      </View>
      <Button label="Done" onPress={() => confirmValue(draft)} />
    </Sheet>
  );
}
