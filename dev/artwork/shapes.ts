import type { Palette } from '@/app/theme/palettes';

// SVG markup for the pictures that the system draws without React. It follows
// app/components/artwork, with a larger face that reads at icon sizes.

const CHEEK_COLOR = '#EE9A9C';

type CloudColor = 'cloudBack' | 'cloudMiddle' | 'cloudFront';
export type CloudShape = [cx: number, cy: number, radius: number, color: CloudColor];

function drawCircle(cx: number, cy: number, radius: number, attributes = ''): string {
  return `<circle cx="${cx}" cy="${cy}" r="${radius}" ${attributes}/>`;
}

/** The moons below have radius 100 and are centred on the origin. */
export function placeMoon(moon: string, cx: number, cy: number, radius: number): string {
  return `<g transform="translate(${cx} ${cy}) scale(${radius / 100})">${moon}</g>`;
}

function drawFace(color: string, isAwake: boolean, strokeWidth = 5.5): string {
  const eyes = isAwake
    ? `<g fill="${color}" stroke="none"><ellipse cx="-34" cy="-14" rx="7" ry="9"/><ellipse cx="34" cy="-14" rx="7" ry="9"/></g>`
    : '<path d="M-52 -16q15 15 30 0M22 -16q15 15 30 0"/>';
  const mouth = isAwake ? 'M-15 10q15 14 30 0' : 'M-10 14q10 9 20 0';
  return `<g fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round">${eyes}<path d="${mouth}"/></g>`;
}

function drawHalo({ accent }: Palette, opacity: number): string {
  return `<g fill="${accent}" fill-opacity="${opacity}"><circle r="116"/><circle r="108"/></g>`;
}

/** The highlight is a blur, because Chromium dithers a gradient and that enlarges the file. */
export function drawFullMoon(palette: Palette, isAwake: boolean): string {
  return `
    <clipPath id="disc"><circle r="100"/></clipPath>
    <filter id="blur" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="42"/></filter>
    ${drawHalo(palette, 0.1)}
    <circle r="100" fill="${palette.moonShade}"/>
    <g clip-path="url(#disc)" fill="${palette.moonHighlight}">${drawCircle(-24, -44, 88, 'filter="url(#blur)"')}</g>
    <g fill="${palette.moonShade}" fill-opacity="0.5">
      ${drawCircle(50, -60, 13)}${drawCircle(-46, -64, 6)}${drawCircle(-80, -26, 8)}${drawCircle(78, -28, 6)}
    </g>
    <g fill="${CHEEK_COLOR}" fill-opacity="0.65">${drawCircle(-56, 12, 12)}${drawCircle(56, 12, 12)}</g>
    ${drawFace(palette.onAccent, isAwake)}`;
}

export function drawCrescentMoon(palette: Palette, isAwake: boolean): string {
  return `
    <mask id="crescent"><circle r="100" fill="white"/>${drawCircle(22, -8, 98)}</mask>
    ${drawHalo(palette, 0.05)}
    <circle r="100" fill="${palette.moonShadow}"/>
    <circle r="100" fill="${palette.moonShade}" mask="url(#crescent)"/>
    <g transform="translate(10 0)">${drawFace(palette.accent, isAwake)}</g>`;
}

/** A white disc with the face cut out, for icons that the system tints. */
export function drawMoonSilhouette(strokeWidth: number): string {
  return `
    <mask id="face">
      <circle r="100" fill="white"/>
      <g transform="translate(0 8) scale(1.2)">${drawFace('black', false, strokeWidth)}</g>
    </mask>
    <circle r="100" fill="white" mask="url(#face)"/>`;
}

export function drawClouds(clouds: CloudShape[], palette: Palette, ringOpacity: number): string {
  const drawCloud = ([cx, cy, radius, color]: CloudShape): string => {
    const ring = `fill="none" stroke="white" stroke-opacity="${ringOpacity}" stroke-width="${radius / 60}"`;
    return [
      drawCircle(cx, cy, radius * 1.04, `fill="${palette.onAccent}" opacity="0.1"`),
      drawCircle(cx, cy, radius, `fill="${palette[color]}"`),
      ...[0.86, 0.73, 0.6].map((scale) => drawCircle(cx, cy, radius * scale, ring)),
    ].join('');
  };
  return clouds.map(drawCloud).join('');
}

export function drawSparkle(cx: number, cy: number, radius: number, color: string): string {
  return `<path d="M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10Z" transform="translate(${cx} ${cy}) scale(${radius / 10})" fill="${color}"/>`;
}
