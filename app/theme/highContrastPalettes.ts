import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

/** Handoff's palettes. Every text colour has a contrast of at least 7:1 on every surface. */
export const HIGH_CONTRAST_PALETTES: Record<'light' | 'dark', Palette> = {
  dark: {
    ...DARK_PALETTE,
    skyTop: '#030B17',
    skyBottom: '#071830',
    card: '#10294A',
    inset: '#1B3A5E',
    muted: '#CDD6E6',
    accentText: '#F0D6A3',
  },
  light: {
    ...LIGHT_PALETTE,
    card: '#FFFFFF',
    foreground: '#0A1A33',
    muted: '#34435F',
    accentText: '#5E3D05',
  },
};
