import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { useTheme } from '@/app/context/ThemeContext';

export interface CloudProps {
  cx: number;
  cy: number;
  radius: number;
  color: 'cloudBack' | 'cloudMiddle' | 'cloudFront';
}

const RING_SCALES = [0.86, 0.73, 0.6];

/** One round cloud with a soft edge shadow and faint rings, for use inside an `Svg`. */
export function Cloud({ cx, cy, radius, color }: CloudProps): ReactElement {
  const { palette, colorScheme } = useTheme();
  const isDark = colorScheme === 'dark';
  return (
    <G>
      <Circle
        cx={cx}
        cy={cy - 1}
        r={radius + 2}
        fill={palette.onAccent}
        opacity={isDark ? 0.16 : 0.04}
      />
      <Circle cx={cx} cy={cy} r={radius} fill={palette[color]} />
      {RING_SCALES.map((scale) => (
        <Circle
          key={scale}
          cx={cx}
          cy={cy}
          r={radius * scale}
          fill="none"
          stroke="white"
          strokeOpacity={isDark ? 0.08 : 0.45}
        />
      ))}
    </G>
  );
}
