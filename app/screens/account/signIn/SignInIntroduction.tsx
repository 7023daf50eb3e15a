import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { FullMoon, MoonFace } from '@/app/components/artwork/Moon';
import { Sparkle } from '@/app/components/artwork/Sparkle';
import { Text } from '@/app/components/ui/Text';
import { useTheme } from '@/app/context/ThemeContext';

/** The moon in an envelope, beside `children`. It is short, so the field stays above the keyboard. */
export function SignInIntroduction({ children }: { children: ReactNode }): ReactElement {
  const { palette } = useTheme();
  return (
    <View className="flex-row items-center gap-3 pr-1">
      <View aria-hidden>
        <Svg width={96} height={84} viewBox="0 0 96 84">
          <Path d="M8 40L48 12L88 40V76H8Z" fill={palette.cloudBack} />
          <G transform="translate(48 32) scale(0.27)">
            <FullMoon />
            <MoonFace isAwake transform="translate(0 -8) scale(2)" />
          </G>
          <Path d="M8 40L48 62L88 40V76a8 8 0 0 1 -8 8H16a8 8 0 0 1 -8 -8Z" fill={palette.night} />
          <Path
            d="M11 81L38 57M85 81L58 57"
            stroke={palette.cloudFront}
            strokeOpacity={0.5}
            strokeWidth={1.5}
          />
          <Sparkle cx={8} cy={16} radius={6} />
          <Sparkle cx={88} cy={10} radius={4} />
        </Svg>
      </View>
      <Text tone="muted" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
