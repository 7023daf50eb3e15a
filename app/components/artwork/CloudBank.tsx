import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { Cloud, type CloudProps } from './Cloud';

const WIDTH = 390;
const HEIGHT = 170;

const BACK_CLOUDS: CloudProps[] = [
  { cx: -8, cy: 112, radius: 84, color: 'cloudBack' },
  { cx: 396, cy: 100, radius: 90, color: 'cloudBack' },
];

const FRONT_CLOUDS: CloudProps[] = [
  { cx: 22, cy: 164, radius: 76, color: 'cloudMiddle' },
  { cx: 366, cy: 158, radius: 80, color: 'cloudMiddle' },
  { cx: 104, cy: 178, radius: 58, color: 'cloudFront' },
  { cx: 288, cy: 180, radius: 60, color: 'cloudFront' },
  { cx: 194, cy: 185, radius: 60, color: 'cloudFront' },
];

const LAYERS = { back: BACK_CLOUDS, front: FRONT_CLOUDS, all: [...BACK_CLOUDS, ...FRONT_CLOUDS] };

/** Clouds along the bottom of its parent. Home draws the moon between `back` and `front`. */
export const CloudBank = memo(function CloudBank({
  layer = 'all',
}: {
  layer?: keyof typeof LAYERS;
}): ReactElement {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-0 w-full"
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {LAYERS[layer].map((cloud) => (
          <Cloud key={cloud.cx} {...cloud} />
        ))}
      </Svg>
    </View>
  );
});
