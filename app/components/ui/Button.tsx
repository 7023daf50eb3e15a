import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/app/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { useControlFill } from './surface';
import { Text, type Tone } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const TONES: Record<ButtonVariant, Tone> = {
  primary: 'onAccent',
  secondary: 'foreground',
  danger: 'danger',
  link: 'accentText',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { palette } = useTheme();
  const controlFill = useControlFill();
  const fill = { primary: 'bg-accent', secondary: controlFill, danger: controlFill, link: '' }[
    variant
  ];
  const tone = TONES[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-button px-5 py-2 ${fill} ${className}`}
    >
      {isBusy && <ActivityIndicator color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} color={tone} />}
      <Text variant="heading" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
