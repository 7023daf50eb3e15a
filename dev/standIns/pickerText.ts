import type { DatePickerProps } from '@/app/services/datePicker';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

export const PICKER_LABEL = 'Picker value';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatPickerText({ mode, value }: DatePickerProps): string {
  return format(value, PATTERNS[mode]);
}

/** Reports `text` to the picker's owner once it is a complete date or time. */
export function submitPickerText({ mode, value, onChange }: DatePickerProps, text: string): void {
  const date = parse(text, PATTERNS[mode], value);
  if (isValid(date)) onChange(date.getTime());
}
