import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/app/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { type ButtonVariant, useButtonColors } from './useButtonColors';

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
  const { fill, tone } = useButtonColors(variant, isDisabled);
  const opacity = isBusy ? 'data-[disabled=true]:opacity-100' : 'data-[disabled=true]:opacity-70';
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-button px-5 py-2 ${fill} ${opacity} ${className}`}
    >
      {isBusy && <ActivityIndicator color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} color={tone} />}
      <Text variant="heading" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
