import { type ReactElement, useId } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/app/context/ThemeContext';

// The parts of the mascot, for use inside an `Svg`. The moon has radius 100 and is centred on the origin.

const CHEEK_COLOR = '#EE9A9C';

function MoonHalo({ opacity }: { opacity: number }): ReactElement {
  const { palette } = useTheme();
  return (
    <G fill={palette.accent} fillOpacity={opacity}>
      <Circle r={114} />
      <Circle r={107} />
    </G>
  );
}

export function FullMoon(): ReactElement {
  const { palette } = useTheme();
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId} cx="38%" cy="26%" fx="38%" fy="26%" r="82%">
          <Stop offset="0" stopColor={palette.moonHighlight} />
          <Stop offset="1" stopColor={palette.moonShade} />
        </RadialGradient>
      </Defs>
      <MoonHalo opacity={0.09} />
      <Circle r={100} fill={`url(#${gradientId})`} />
      <G fill={palette.moonShade} fillOpacity={0.5}>
        <Circle cx={52} cy={-58} r={13} />
        <Circle cx={-46} cy={-62} r={5.5} />
        <Circle cx={-79} cy={-16} r={8.5} />
        <Circle cx={75} cy={-22} r={6} />
      </G>
    </G>
  );
}

export function CrescentMoon(): ReactElement {
  const { palette } = useTheme();
  return (
    <G>
      <MoonHalo opacity={0.04} />
      <Circle r={100} fill={palette.moonShadow} />
      <Path
        d="M-31.2 -95A100 100 0 1 0 43.6 90A100.3 100.3 0 0 1 -31.2 -95Z"
        fill={palette.moonShade}
      />
    </G>
  );
}

interface MoonFaceProps {
  isAwake: boolean;
  /** On the crescent's dark side the face is drawn in gold, without cheeks. */
  isInShadow?: boolean;
  transform?: string;
}

export function MoonFace({ isAwake, isInShadow = false, transform }: MoonFaceProps): ReactElement {
  const { palette } = useTheme();
  const color = isInShadow ? palette.accent : palette.onAccent;
  return (
    <G transform={transform}>
      {!isInShadow && (
        <G fill={CHEEK_COLOR} fillOpacity={0.6}>
          <Circle cx={-30} cy={11} r={6.5} />
          <Circle cx={30} cy={11} r={6.5} />
        </G>
      )}
      {isAwake && (
        <G fill={color}>
          <Ellipse cx={-19} rx={3.2} ry={4.2} />
          <Ellipse cx={19} rx={3.2} ry={4.2} />
        </G>
      )}
      <G fill="none" stroke={color} strokeWidth={2.2} strokeLinecap="round">
        {!isAwake && <Path d="M-26 -1q7.5 7 15 0M11 -1q7.5 7 15 0" />}
        <Path d={isAwake ? 'M-7.5 11q7.5 7 15 0' : 'M-4.5 13q4.5 4 9 0'} />
      </G>
    </G>
  );
}
