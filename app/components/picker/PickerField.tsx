import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { DropdownPicker } from './DropdownPicker';
import { WheelPicker } from './WheelPicker';
import { Field } from '../ui/Field';
import type { Option } from '../ui/SegmentedControl';

const OptionPicker = Platform.OS === 'ios' ? WheelPicker : DropdownPicker;

interface PickerFieldProps<T> {
  label: string;
  hint?: string;
  /** Their labels must be unique. */
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** A form field that chooses one of `options` with the system's picker. */
export function PickerField<T>({
  label,
  hint,
  options,
  value,
  onChange,
}: PickerFieldProps<T>): ReactElement {
  const selectOption = (optionLabel: string): void => {
    const option = options.find((candidate) => candidate.label === optionLabel);
    if (option) onChange(option.value);
  };
  return (
    <Field label={label} hint={hint}>
      <OptionPicker
        label={label}
        optionLabels={options.map((option) => option.label)}
        selectedLabel={options.find((option) => option.value === value)?.label ?? ''}
        onSelect={selectOption}
      />
    </Field>
  );
}
