import type { ReactElement, ReactNode } from 'react';

import { Pressable } from './Pressable';
import { useControlFill } from './surface';

interface RadioCardProps {
  label: string;
  /** Screen readers speak it after `label`. */
  hint?: string;
  isSelected: boolean;
  onSelect(): void;
  /** The card's shape and layout. */
  className: string;
  children: ReactNode;
}

/** One option of a radio group, outlined in gold while it is selected. */
export function RadioCard({
  label,
  hint,
  isSelected,
  onSelect,
  className,
  children,
}: RadioCardProps): ReactElement {
  const fill = useControlFill();
  const border = isSelected ? 'border-accentText' : 'border-transparent';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={() => onSelect()}
      className={`border-2 ${fill} ${border} ${className}`}
    >
      {children}
    </Pressable>
  );
}
