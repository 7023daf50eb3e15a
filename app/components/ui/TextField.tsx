import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/app/context/ThemeContext';

import { Field, type FieldProps } from './Field';
import { useControlFill } from './surface';

const getInputClassName = tva({
  base: 'min-h-14 rounded-button border-2 px-4 py-3 font-body-bold text-[17px] text-foreground outline-none',
  variants: {
    hasError: { true: 'border-danger', false: 'border-transparent focus:border-accentText' },
  },
});

export function TextField({
  label,
  hint,
  error,
  className = '',
  ...inputProps
}: FieldProps & TextInputProps): ReactElement {
  const { palette, colorScheme } = useTheme();
  const fill = useControlFill();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.muted}
        // Android would paint this colour, opaque, behind the selected text.
        selectionColor={Platform.select({ ios: palette.accentText })}
        cursorColor={palette.accentText}
        maxFontSizeMultiplier={2}
        className={getInputClassName({
          hasError: error !== undefined,
          class: `${fill} ${className}`,
        })}
        {...inputProps}
      />
    </Field>
  );
}
