const { DARK_PALETTE } = require('./app/theme/palettes');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/app/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android falls back to the system font when a bundled family gets a weight, so each weight is a family.
  corePlugins: { fontWeight: false },
  theme: {
    // PaletteScope sets one variable for each palette key.
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      ...Object.fromEntries(Object.keys(DARK_PALETTE).map((key) => [key, `var(--${key})`])),
    },
    extend: {
      fontFamily: {
        display: 'Fraunces_600SemiBold',
        body: 'Nunito_600SemiBold',
        'body-bold': 'Nunito_700Bold',
        'body-extrabold': 'Nunito_800ExtraBold',
      },
      borderRadius: { button: '16px', card: '20px', sheet: '28px' },
    },
  },
};
