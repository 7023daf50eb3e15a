import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { FullMoon, MoonFace } from '@/app/components/artwork/Moon';
import { Sparkle } from '@/app/components/artwork/Sparkle';
import { useTheme } from '@/app/context/ThemeContext';

function Phone({ transform }: { transform: string }): ReactElement {
  const { palette } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        x={-33}
        y={-58}
        width={66}
        height={116}
        rx={14}
        fill={palette.sheet}
        stroke={palette.night}
        strokeWidth={2.5}
      />
      <Rect x={-22} y={-42} width={44} height={9} rx={4.5} fill={palette.inset} />
      <Rect x={-22} y={-42} width={16} height={9} rx={4.5} fill={palette.night} />
      <Rect x={0} y={-42} width={9} height={9} rx={3} fill={palette.nap} />
      <Rect x={-22} y={-27} width={26} height={5} rx={2.5} fill={palette.inset} />
      <G transform="translate(0 19) scale(0.23)">
        <FullMoon />
        <MoonFace isAwake={false} transform="translate(0 -6) scale(2.1)" />
      </G>
    </G>
  );
}

/** Two phones that show the same nap. */
export function SharingIllustration({ height = 150 }: { height?: number }): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-hidden className="items-center">
      <Svg width={height * 1.8} height={height} viewBox="0 0 270 150">
        <Path
          d="M109 76Q135 52 161 76"
          fill="none"
          stroke={palette.accentText}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="0.1 9.5"
        />
        <Phone transform="translate(66 80) rotate(-8)" />
        <Phone transform="translate(204 80) rotate(8)" />
        <Sparkle cx={135} cy={32} radius={9} />
        <Sparkle cx={12} cy={96} radius={5} />
        <Sparkle cx={260} cy={22} radius={6} />
        <Sparkle cx={140} cy={112} radius={4} />
      </Svg>
    </View>
  );
}
