import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import type { PlatformOSType } from 'react-native';

import type { Instant } from '@/app/domain/time';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Instant;
  /** The bounds apply in `date` mode. The iOS spinner needs both. */
  minimum: Instant;
  maximum: Instant;
  is24Hour: boolean;
  onChange(value: Instant): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** A `dialog` has its own buttons and reports one value. An `inline` picker reports every turn. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}

type NativeProps = Pick<
  AndroidNativeProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'
>;

function getNativeProps({ mode, value, minimum, maximum, onChange }: DatePickerProps): NativeProps {
  return {
    mode,
    value: new Date(value),
    minimumDate: new Date(minimum),
    maximumDate: new Date(maximum),
    onValueChange: (_event, date) => onChange(date.getTime()),
  };
}

function IosSpinner(props: DatePickerProps): ReactElement {
  return <DateTimePicker display="spinner" {...getNativeProps(props)} />;
}

/** Opens once. The library's component reopens on each render, which resets the user's selection. */
function AndroidDialog(props: DatePickerProps): null {
  const { mode, is24Hour, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...getNativeProps(props), is24Hour, onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export function getPhoneDatePicker(platform: PlatformOSType): DatePicker {
  return platform === 'ios'
    ? { presentation: 'inline', Picker: IosSpinner }
    : { presentation: 'dialog', Picker: AndroidDialog };
}
