import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { useControlFill } from './surface';
import { Text } from './Text';

interface ValueButtonProps {
  /** The field's name. Screen readers speak it before the value. */
  label: string;
  value: string | null;
  placeholder?: string;
  icon: IconName;
  hasError?: boolean;
  onPress(): void;
  className?: string;
}

/** Looks like a text field, and opens a picker. */
export function ValueButton({
  label,
  value,
  placeholder = 'Choose',
  icon,
  hasError = false,
  onPress,
  className = '',
}: ValueButtonProps): ReactElement {
  const fill = useControlFill();
  const border = hasError ? 'border-danger' : 'border-transparent';
  return (
    <Pressable
      aria-label={`${label}, ${value ?? placeholder}`}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center justify-between gap-2 rounded-button border-2 px-4 py-2 ${fill} ${border} ${className}`}
    >
      <Text tone={value === null ? 'muted' : 'foreground'} className="shrink font-body-bold">
        {value ?? placeholder}
      </Text>
      <Icon name={icon} color="accentText" />
    </Pressable>
  );
}
