export interface Palette {
  skyTop: string;
  skyBottom: string;
  card: string;
  /** Opaque: sheets, toasts and the tab bar. */
  sheet: string;
  /** A control or track on a card or a sheet. */
  inset: string;
  divider: string;
  backdrop: string;
  foreground: string;
  muted: string;
  accent: string;
  onAccent: string;
  /** The accent as a text or icon colour. */
  accentText: string;
  /** The fill of a primary button. */
  button: string;
  onButton: string;
  /** Form errors and destructive actions. Never a baby's sleep. */
  danger: string;
  nap: string;
  night: string;
  feed: string;
  status: string;
  cloudBack: string;
  cloudMiddle: string;
  cloudFront: string;
  moonHighlight: string;
  moonShade: string;
  /** The unlit side of the crescent. */
  moonShadow: string;
  onMoonShadow: string;
}

export const DARK_PALETTE: Palette = {
  skyTop: '#061427',
  skyBottom: '#0D2544',
  card: '#153559EB',
  sheet: '#112E50',
  inset: '#22476F',
  divider: '#FFFFFF1A',
  backdrop: '#020812B8',
  foreground: '#F3EEF9',
  muted: '#B7C2D6',
  accent: '#DDBD86',
  onAccent: '#0B2440',
  accentText: '#E6C994',
  button: '#DDBD86',
  onButton: '#0B2440',
  danger: '#FFB4AB',
  nap: '#F5A3C4',
  night: '#B9A8F5',
  feed: '#F2D27A',
  status: '#96D6BC',
  cloudBack: '#2E3068',
  cloudMiddle: '#47356F',
  cloudFront: '#5E4A86',
  moonHighlight: '#EED7A8',
  moonShade: '#CDA96C',
  moonShadow: '#162B4D',
  onMoonShadow: '#D9D5E6',
};

/** The dark palette at night and while the baby sleeps: no large surface is bright. */
export const DIM_PALETTE: Palette = {
  ...DARK_PALETTE,
  skyTop: '#030B17',
  skyBottom: '#08182E',
  card: '#0F2541EB',
  inset: '#1B3A5E',
  foreground: '#D9D5E6',
  button: '#47356F',
  onButton: '#E6C994',
  cloudBack: '#191B45',
  cloudMiddle: '#292151',
  cloudFront: '#372F5E',
  moonShade: '#B89A66',
};

export const LIGHT_PALETTE: Palette = {
  skyTop: '#D6E6F7',
  skyBottom: '#FCEBE0',
  card: '#FFFFFFDB',
  sheet: '#FFFFFF',
  inset: '#EBEEF7',
  divider: '#14294A1A',
  backdrop: '#14294A73',
  foreground: '#14294A',
  muted: '#485978',
  accent: '#F0C878',
  onAccent: '#14294A',
  accentText: '#80560F',
  button: '#F0C878',
  onButton: '#14294A',
  danger: '#A8323E',
  nap: '#CE5689',
  night: '#6E58C9',
  feed: '#A97812',
  status: '#1F7355',
  cloudBack: '#D5CBF2',
  cloudMiddle: '#EBCDE4',
  cloudFront: '#F5E6F5',
  moonHighlight: '#FFE6AC',
  moonShade: '#F0BC68',
  moonShadow: '#2B3C6E',
  onMoonShadow: '#FFFFFF',
};
