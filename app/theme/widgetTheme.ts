import type { ImageRequireSource } from 'react-native';

import { DARK_PALETTE, DIM_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

// `npm run generate:assets` renders these pictures. The iOS widget bundles the same files.

const MOON_IMAGES = {
  awake: {
    light: require('./widget/moon-awake-light.png'),
    dark: require('./widget/moon-awake-dark.png'),
  },
  asleep: {
    light: require('./widget/moon-asleep-light.png'),
    dark: require('./widget/moon-asleep-dark.png'),
  },
  nightWaking: {
    light: require('./widget/moon-nightWaking-light.png'),
    dark: require('./widget/moon-nightWaking-dark.png'),
  },
};

const CLOUD_IMAGES = {
  light: require('./widget/clouds-light.png'),
  dark: require('./widget/clouds-dark.png'),
};

/** In points. `textInset` keeps a wide widget's text clear of the artwork. */
export const WIDGET_ARTWORK_SIZES = {
  smallMoon: 28,
  largeMoon: 116,
  cloudsWidth: 150,
  cloudsHeight: 64,
  textInset: 128,
};

interface WidgetTheme {
  palette: Palette;
  moon: ImageRequireSource;
  clouds: ImageRequireSource;
}

export function getWidgetTheme(
  scene: keyof typeof MOON_IMAGES,
  colorScheme: 'light' | 'dark',
): WidgetTheme {
  const darkPalette = scene === 'awake' ? DARK_PALETTE : DIM_PALETTE;
  return {
    palette: colorScheme === 'dark' ? darkPalette : LIGHT_PALETTE,
    moon: MOON_IMAGES[scene][colorScheme],
    clouds: CLOUD_IMAGES[colorScheme],
  };
}
