import { useTheme } from '@/app/context/ThemeContext';
import type { DatePicker, DatePickerProps } from '@/app/services/datePicker';
import type { ReactElement } from 'react';

import { formatPickerText, PICKER_LABEL, submitPickerText } from '@/dev/standIns/pickerText';

function InputPicker(props: DatePickerProps): ReactElement {
  const { palette, colorScheme } = useTheme();
  return (
    <input
      aria-label={PICKER_LABEL}
      type={props.mode}
      defaultValue={formatPickerText(props)}
      onChange={(event) => submitPickerText(props, event.target.value)}
      style={{
        colorScheme,
        color: palette.foreground,
        background: palette.inset,
        font: '26px Nunito_700Bold',
        borderRadius: 16,
        padding: 20,
        width: '100%',
        outline: 'none',
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Picker: InputPicker };
