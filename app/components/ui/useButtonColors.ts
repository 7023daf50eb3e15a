import { useControlFill } from './surface';
import type { Tone } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

interface ButtonColors {
  /** A background class name. */
  fill: string;
  tone: Tone;
}

export function useButtonColors(variant: ButtonVariant, isDisabled = false): ButtonColors {
  const controlFill = useControlFill();
  if (isDisabled) return { fill: controlFill, tone: 'muted' };

  const colors: Record<ButtonVariant, ButtonColors> = {
    primary: { fill: 'bg-button', tone: 'onButton' },
    secondary: { fill: controlFill, tone: 'foreground' },
    danger: { fill: controlFill, tone: 'danger' },
    link: { fill: 'bg-transparent', tone: 'accentText' },
  };
  return colors[variant];
}
