import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Field, type FieldProps } from '@/app/components/ui/Field';
import { Text } from '@/app/components/ui/Text';
import { useTheme } from '@/app/context/ThemeContext';

interface CodeFieldProps extends FieldProps, TextInputProps {
  value: string;
  length: number;
}

/** One box for each character, under a single invisible input that takes typing, paste and autofill. */
export function CodeField({
  label,
  hint,
  error,
  value,
  length,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const { colorScheme } = useTheme();
  const [isFocused, setFocused] = useState(false);

  const getBorderClassName = (index: number): string => {
    if (error !== undefined) return 'border-danger';
    const isCurrent = index === Math.min(value.length, length - 1);
    return isFocused && isCurrent ? 'border-accentText' : 'border-transparent';
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-1.5">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              className={`min-h-16 flex-1 items-center justify-center rounded-xl border-2 bg-card ${getBorderClassName(index)} ${index === length / 2 ? 'ml-2' : ''}`}
            >
              <Text variant="figure">{value[index]}</Text>
            </View>
          ))}
        </View>
        {/* iOS sends no touches to a view whose opacity is 0.01 or less. */}
        <TextInput
          aria-label={label}
          value={value}
          caretHidden
          autoCorrect={false}
          keyboardAppearance={colorScheme}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="absolute inset-0 text-transparent opacity-[0.02]"
          {...inputProps}
        />
      </View>
    </Field>
  );
}
