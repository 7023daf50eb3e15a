import { getContrastRatio } from '@/test/contrast';

import { HIGH_CONTRAST_PALETTES } from '../highContrastPalettes';

const TEXT_ON_SURFACE = [
  ...['foreground', 'muted', 'accentText'].flatMap((text) =>
    ['skyTop', 'skyBottom', 'card', 'inset'].map((surface) => [text, surface]),
  ),
  ['onAccent', 'accent'],
];

describe.each(Object.entries(HIGH_CONTRAST_PALETTES))('the %s palette', (_name, palette) => {
  test.each(TEXT_ON_SURFACE)('gives %s on %s a contrast of at least 7:1', (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(7);
  });
});
