import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/context/ThemeContext';

import type { OptionPickerProps } from './OptionPickerProps';
import { ValueButton } from '../ui/ValueButton';

/**
 * Android's dropdown. Closed, it cannot take the app's font or shape, so it lies transparently over
 * a field that has them, and receives the taps.
 */
export function DropdownPicker({
  label,
  optionLabels,
  selectedLabel,
  onSelect,
}: OptionPickerProps): ReactElement {
  const { palette } = useTheme();
  const pickerRef = useRef<Picker<string>>(null);
  const menuColors = { color: palette.foreground, backgroundColor: palette.sheet };
  return (
    <View>
      <View aria-hidden>
        <ValueButton
          label={label}
          value={selectedLabel}
          icon="chevron-down"
          onPress={() => pickerRef.current?.focus()}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Picker
          ref={pickerRef}
          mode="dropdown"
          accessibilityLabel={`${label}, ${selectedLabel}`}
          selectedValue={selectedLabel}
          onValueChange={onSelect}
          style={[styles.picker, menuColors]}
        >
          {optionLabels.map((text) => (
            <Picker.Item key={text} label={text} value={text} style={menuColors} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: { opacity: 0.001 },
  picker: { flex: 1 },
});
