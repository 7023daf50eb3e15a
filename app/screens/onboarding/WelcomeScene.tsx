import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { Cloud, type CloudProps } from '@/app/components/artwork/Cloud';
import { FullMoon, MoonFace } from '@/app/components/artwork/Moon';
import { Sparkle } from '@/app/components/artwork/Sparkle';

const WIDTH = 390;
const HEIGHT = 320;

const BACK_CLOUDS: CloudProps[] = [
  { cx: -4, cy: 200, radius: 76, color: 'cloudBack' },
  { cx: 392, cy: 190, radius: 84, color: 'cloudBack' },
];

const FRONT_CLOUDS: CloudProps[] = [
  { cx: 16, cy: 248, radius: 72, color: 'cloudMiddle' },
  { cx: 372, cy: 244, radius: 76, color: 'cloudMiddle' },
  { cx: 102, cy: 254, radius: 60, color: 'cloudFront' },
  { cx: 290, cy: 256, radius: 62, color: 'cloudFront' },
  { cx: 196, cy: 272, radius: 66, color: 'cloudFront' },
  { cx: 8, cy: 340, radius: 84, color: 'cloudBack' },
  { cx: 384, cy: 338, radius: 84, color: 'cloudBack' },
  { cx: 130, cy: 352, radius: 82, color: 'cloudBack' },
  { cx: 262, cy: 350, radius: 84, color: 'cloudBack' },
];

/** The sleeping moon in its clouds. Its bottom edge is solid `cloudBack`. */
export function WelcomeScene(): ReactElement {
  return (
    <View aria-hidden className="-mb-px w-full" style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Sparkle cx={38} cy={92} radius={8} />
        <Sparkle cx={68} cy={58} radius={4} />
        <Sparkle cx={352} cy={72} radius={6} />
        {BACK_CLOUDS.map((cloud) => (
          <Cloud key={cloud.cx} {...cloud} />
        ))}
        <G transform="translate(195 136) scale(1.08)">
          <FullMoon />
          <MoonFace isAwake={false} transform="translate(0 -12) scale(1.65)" />
        </G>
        {FRONT_CLOUDS.map((cloud) => (
          <Cloud key={cloud.cx} {...cloud} />
        ))}
      </Svg>
    </View>
  );
}
