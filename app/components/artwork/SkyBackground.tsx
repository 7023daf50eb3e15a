import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/app/context/ThemeContext';

// Multiples of two irrational numbers scatter the stars evenly, without a visible grid.
const STARS = Array.from({ length: 34 }, (_, index) => ({
  cx: `${((index * index * Math.SQRT2) % 1) * 100}%`,
  cy: `${12 + ((index * Math.LN2) % 1) * 76}%`,
  r: 0.6 + (index % 3) * 0.25,
  opacity: 0.12 + (index % 4) * 0.07,
}));

/** Fills its parent with the sky's gradient, and with stars in the dark theme. */
export const SkyBackground = memo(function SkyBackground(): ReactElement {
  const { palette, colorScheme } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 bg-skyTop">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.skyTop} />
            <Stop offset="1" stopColor={palette.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {colorScheme === 'dark' &&
          STARS.map((star) => <Circle key={star.cy} {...star} fill={palette.foreground} />)}
      </Svg>
    </View>
  );
});
