import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { useControlFill } from './surface';
import { Text } from './Text';

interface PillButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  variant?: 'filled' | 'link';
  className?: string;
}

/** A compact secondary action, 48 points high. */
export function PillButton({
  label,
  onPress,
  icon,
  spokenLabel = label,
  variant = 'filled',
  className = '',
}: PillButtonProps): ReactElement {
  const controlFill = useControlFill();
  const tone = variant === 'link' ? 'accentText' : 'foreground';
  return (
    <Pressable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-1.5 rounded-full px-4 ${variant === 'link' ? '' : controlFill} ${className}`}
    >
      {icon && <Icon name={icon} size={18} color={tone} />}
      <Text variant="strong" tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
