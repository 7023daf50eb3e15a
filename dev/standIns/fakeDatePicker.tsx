import type { DatePicker, DatePickerProps } from '@/app/services/datePicker';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { formatPickerText, PICKER_LABEL, submitPickerText } from './pickerText';

function TextPicker(props: DatePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={PICKER_LABEL}
      defaultValue={formatPickerText(props)}
      onChangeText={(text) => submitPickerText(props, text)}
    />
  );
}

/** Takes `2027-01-09` or `13:05` as text. */
export const fakeDatePicker: DatePicker = { presentation: 'inline', Picker: TextPicker };
