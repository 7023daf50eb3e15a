import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useTheme } from '@/app/context/ThemeContext';

import type { OptionPickerProps } from './OptionPickerProps';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ValueButton } from '../ui/ValueButton';

/** The iOS wheel is too tall for a form, so it opens in a sheet. Each turn applies at once. */
export function WheelPicker({
  label,
  optionLabels,
  selectedLabel,
  onSelect,
}: OptionPickerProps): ReactElement {
  const { palette } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const openSheet = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      <ValueButton label={label} value={selectedLabel} icon="chevron-expand" onPress={openSheet} />
      {isOpen && (
        <Sheet hasWheel title={label} onClose={() => setOpen(false)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={selectedLabel}
            onValueChange={onSelect}
            itemStyle={{ color: palette.foreground }}
          >
            {optionLabels.map((text) => (
              <Picker.Item key={text} label={text} value={text} color={palette.foreground} />
            ))}
          </Picker>
          <Button variant="secondary" label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
