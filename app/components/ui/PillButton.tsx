import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { type ButtonVariant, useButtonColors } from './useButtonColors';

interface PillButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  variant?: ButtonVariant;
  className?: string;
}

/** A compact button, 48 points high. */
export function PillButton({
  label,
  onPress,
  icon,
  spokenLabel = label,
  variant = 'secondary',
  className = '',
}: PillButtonProps): ReactElement {
  const { fill, tone } = useButtonColors(variant);
  return (
    <Pressable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-1.5 rounded-full px-4 ${fill} ${className}`}
    >
      {icon && <Icon name={icon} size={18} color={tone} />}
      <Text variant="strong" tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
