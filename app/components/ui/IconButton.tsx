import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { useControlFill } from './surface';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full ${useControlFill()} ${className}`}
    >
      <Icon name={icon} size={22} />
    </Pressable>
  );
}
