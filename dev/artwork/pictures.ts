import { DARK_PALETTE, DIM_PALETTE, LIGHT_PALETTE } from '@/app/theme/palettes';
import { readFileSync } from 'node:fs';

import {
  type CloudShape,
  drawClouds,
  drawCrescentMoon,
  drawFullMoon,
  drawMoonSilhouette,
  drawSparkle,
  placeMoon,
} from './shapes';

export interface Picture {
  path: string;
  /** The size of the coordinate system of `markup`. */
  viewBox: [width: number, height: number];
  widthPx: number;
  markup: string;
}

// An icon competes with its neighbours, so its moon takes the brighter gold of the light theme.
const ICON_MOON = drawFullMoon({ ...LIGHT_PALETTE, onAccent: DARK_PALETTE.onAccent }, false);

const ICON_SKY = `<rect width="100" height="100" fill="${DARK_PALETTE.skyBottom}"/>`;

const ICON_BACK_CLOUDS: CloudShape[] = [
  [-4, 84, 27, 'cloudBack'],
  [104, 81, 28, 'cloudBack'],
];

const ICON_FRONT_CLOUDS: CloudShape[] = [
  [15, 98, 27, 'cloudMiddle'],
  [86, 97, 28, 'cloudMiddle'],
  [50, 105, 29, 'cloudFront'],
];

const ICON_SCENE = [
  drawSparkle(13, 22, 4.2, DARK_PALETTE.accent),
  drawSparkle(23, 10, 2.2, DARK_PALETTE.accent),
  drawSparkle(86, 16, 3, DARK_PALETTE.accent),
  drawClouds(ICON_BACK_CLOUDS, DARK_PALETTE, 0.1),
  placeMoon(ICON_MOON, 50, 51, 33),
  drawClouds(ICON_FRONT_CLOUDS, DARK_PALETTE, 0.1),
].join('');

const WIDGET_CLOUDS: CloudShape[] = [
  [146, 42, 38, 'cloudBack'],
  [34, 66, 32, 'cloudMiddle'],
  [120, 64, 34, 'cloudMiddle'],
  [76, 68, 36, 'cloudFront'],
];

function embedFont(family: string, path: string): string {
  const data = readFileSync(require.resolve(`@expo-google-fonts/${path}`), 'base64');
  return `<style>@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}) }</style>`;
}

/** The example in Android's widget picker. */
const WIDGET_PREVIEW = `
  ${embedFont('Display', 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf')}
  ${embedFont('Body', 'nunito/700Bold/Nunito_700Bold.ttf')}
  <clipPath id="frame"><rect width="340" height="160" rx="24"/></clipPath>
  <g clip-path="url(#frame)" font-family="Body" font-size="12" fill="${DARK_PALETTE.muted}">
    <rect width="340" height="160" fill="${DARK_PALETTE.skyBottom}"/>
    ${placeMoon(drawFullMoon(DARK_PALETTE, true), 274, 82, 50)}
    <g transform="translate(190 96)">${drawClouds(WIDGET_CLOUDS, DARK_PALETTE, 0.1)}</g>
    <text x="16" y="32" font-size="16" fill="${DARK_PALETTE.foreground}">Your baby</text>
    <text x="16" y="50">Awake since 10:55</text>
    <text x="16" y="94" font-size="11" letter-spacing="0.8">NAP WINDOW</text>
    <text x="16" y="123" font-family="Display" font-size="28" fill="${DARK_PALETTE.accentText}">13:05 – 13:45</text>
    <text x="16" y="143">from 31 recent naps</text>
  </g>`;

function createSquare(path: string, widthPx: number, markup: string): Picture {
  return { path, widthPx, markup, viewBox: [100, 100] };
}

function createWidgetMoon(name: string, moon: string): Picture {
  return createSquare(`app/theme/widget/moon-${name}.png`, 288, placeMoon(moon, 50, 50, 43));
}

function createWidgetClouds(name: string, markup: string): Picture {
  return { path: `app/theme/widget/clouds-${name}.png`, widthPx: 450, markup, viewBox: [150, 64] };
}

export const PICTURES: Picture[] = [
  createSquare('assets/icon.png', 1024, ICON_SKY + ICON_SCENE),
  // A launcher shows the middle two thirds of an adaptive icon.
  createSquare(
    'assets/adaptive-icon.png',
    432,
    `<g transform="translate(17 17) scale(0.66)">${ICON_SCENE}</g>`,
  ),
  createSquare('assets/monochrome-icon.png', 432, placeMoon(drawMoonSilhouette(8), 50, 50, 21)),
  createSquare('assets/notification-icon.png', 96, placeMoon(drawMoonSilhouette(12), 50, 50, 44)),
  createSquare('assets/splash.png', 512, placeMoon(drawFullMoon(DARK_PALETTE, false), 50, 50, 43)),
  { path: 'assets/widget-preview.png', widthPx: 680, markup: WIDGET_PREVIEW, viewBox: [340, 160] },
  createWidgetMoon('awake-light', drawFullMoon(LIGHT_PALETTE, true)),
  createWidgetMoon('asleep-light', drawFullMoon(LIGHT_PALETTE, false)),
  createWidgetMoon('nightWaking-light', drawCrescentMoon(LIGHT_PALETTE, true)),
  createWidgetMoon('awake-dark', drawFullMoon(DARK_PALETTE, true)),
  createWidgetMoon('asleep-dark', drawCrescentMoon(DIM_PALETTE, false)),
  createWidgetMoon('nightWaking-dark', drawCrescentMoon(DIM_PALETTE, true)),
  createWidgetClouds('light', drawClouds(WIDGET_CLOUDS, LIGHT_PALETTE, 0.5)),
  createWidgetClouds('dark', drawClouds(WIDGET_CLOUDS, DARK_PALETTE, 0.1)),
];
