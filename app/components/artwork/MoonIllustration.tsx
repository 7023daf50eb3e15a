import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/app/context/ThemeContext';

import { FullMoon, MoonFace } from './Moon';
import { Sparkle } from './Sparkle';

const CLOUD_PATH = 'M0 0a16 16 0 0 1 2-32a24 24 0 0 1 45-8a19 19 0 0 1 29 12a14 14 0 0 1 0 28Z';

/** The moon resting on two clouds, for empty and finished states. */
export function MoonIllustration({
  isAwake,
  width = 200,
}: {
  isAwake: boolean;
  width?: number;
}): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        <Path d={CLOUD_PATH} transform="translate(108 128) scale(0.95)" fill={palette.cloudBack} />
        <G transform="translate(100 68) scale(0.56)">
          <FullMoon />
          <MoonFace isAwake={isAwake} transform="translate(0 -14) scale(1.7)" />
        </G>
        <Path
          d={CLOUD_PATH}
          transform="translate(148 146) scale(-0.8 0.8)"
          fill={palette.cloudMiddle}
        />
        <Path d={CLOUD_PATH} transform="translate(26 146) scale(0.95)" fill={palette.cloudFront} />
        <Sparkle cx={20} cy={46} radius={7} />
        <Sparkle cx={38} cy={16} radius={4} />
        <Sparkle cx={178} cy={34} radius={5.5} />
      </Svg>
    </View>
  );
}
