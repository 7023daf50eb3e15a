import { getContrastRatio } from '@/test/contrast';

import { DARK_PALETTE, DIM_PALETTE, LIGHT_PALETTE } from '../palettes';

const PALETTES = { dark: DARK_PALETTE, dim: DIM_PALETTE, light: LIGHT_PALETTE };

const TEXT_ON_SURFACE = [
  ...['foreground', 'muted', 'accentText', 'danger', 'status'].flatMap((text) =>
    ['skyTop', 'skyBottom', 'card', 'sheet', 'inset'].map((surface) => [text, surface]),
  ),
  ['foreground', 'cloudBack'],
  ['muted', 'cloudMiddle'],
  ['onAccent', 'accent'],
  ['onButton', 'button'],
  ['onAccent', 'moonShade'],
  ['accent', 'moonShadow'],
  ['onMoonShadow', 'moonShadow'],
];

// A card is translucent, so it looks like a colour between its own and the sky's. Both are checked.
const removeAlpha = (color) => color.slice(0, 7);

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each(TEXT_ON_SURFACE)('gives %s on %s a contrast of at least 4.5:1', (text, surface) => {
    expect(getContrastRatio(palette[text], removeAlpha(palette[surface]))).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each(['nap', 'night', 'feed'])(
    'gives %s marks a contrast of at least 3:1 on a track',
    (mark) => {
      expect(getContrastRatio(palette[mark], palette.inset)).toBeGreaterThanOrEqual(3);
    },
  );
});
