import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/app/context/ThemeContext';

/** A four-pointed star, for use inside an `Svg`. */
export function Sparkle({
  cx,
  cy,
  radius,
}: {
  cx: number;
  cy: number;
  radius: number;
}): ReactElement {
  const { palette } = useTheme();
  return (
    <Path
      d="M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10Z"
      transform={`translate(${cx} ${cy}) scale(${radius / 10})`}
      fill={palette.moonShade}
    />
  );
}
