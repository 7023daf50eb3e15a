import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Svg } from 'react-native-svg';

import { CrescentMoon, FullMoon, MoonFace } from '@/app/components/artwork/Moon';
import { Sparkle } from '@/app/components/artwork/Sparkle';

const VIEW_BOX = '-116 -116 232 232';
/** How far the halo reaches beyond the moon on each side, as a share of its diameter. */
const HALO_SHARE = 0.08;
const PHASE_TIMING = { duration: 350 };

interface ToggleMoonProps {
  diameter: number;
  isCrescent: boolean;
  isAwake: boolean;
}

/** Fades between the full moon and the crescent. */
export const ToggleMoon = memo(function ToggleMoon({
  diameter,
  isCrescent,
  isAwake,
}: ToggleMoonProps): ReactElement {
  const fullMoonStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCrescent ? 0 : 1, PHASE_TIMING),
  }));
  const crescentStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCrescent ? 1 : 0, PHASE_TIMING),
  }));
  return (
    <View
      className="pointer-events-none absolute inset-0"
      style={{ margin: -diameter * HALO_SHARE }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, crescentStyle]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <CrescentMoon />
          <MoonFace isInShadow isAwake={isAwake} transform="translate(0 -54)" />
        </Svg>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, fullMoonStyle]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <FullMoon />
          <MoonFace isAwake transform="translate(0 -42)" />
        </Svg>
      </Animated.View>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Sparkle cx={-95} cy={-80} radius={5} />
        <Sparkle cx={-78} cy={-93} radius={2.5} />
        <Sparkle cx={94} cy={-86} radius={3.5} />
      </Svg>
    </View>
  );
});
