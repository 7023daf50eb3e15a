import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/app/context/ThemeContext';
import type { Palette } from '@/app/theme/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const { palette } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
