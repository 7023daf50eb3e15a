import { LIGHT_PALETTE } from '@/app/theme/palettes';

import { markup } from './markup';

/**
 * The height that sections may fill. The shortest page is US Letter under WebKit, which prints 1.25
 * CSS pixels to the point: 990 px. The top padding and the header take 72, and 40 stay free below.
 */
export const PAGE_CONTENT_HEIGHT_PX = 878;
export const SECTION_TITLE_HEIGHT_PX = 40;
export const TABLE_ROW_HEIGHT_PX = 19;
export const TABLE_HEADER_HEIGHT_PX = 28;

/** The fills differ in lightness as well as hue, so they stay distinct in greyscale. */
const COLORS = {
  ink: LIGHT_PALETTE.foreground,
  muted: LIGHT_PALETTE.muted,
  rule: '#CBD1DF',
  night: '#3D3285',
  nap: '#E58BB0',
  typicalFill: '#E1F0E9',
  typicalEdge: LIGHT_PALETTE.status,
};

// iOS ignores @page margins and omits CSS backgrounds, so margins are padding and fills are SVG.
export const REPORT_STYLES = markup`
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${COLORS.ink};
  font-size: 10.5px;
  line-height: 14px;
  font-variant-numeric: tabular-nums;
  -webkit-text-size-adjust: none;
}
body, small { font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; font-weight: normal; }
h1, h2 { font-family: Georgia, 'Noto Serif', serif; }
small, dt, .muted { color: ${COLORS.muted}; }
small { font-size: 9.5px; }
svg { display: block; overflow: visible; }
svg text { fill: ${COLORS.muted}; font-size: 9px; }

.page { padding: 44px 44px 0; }
.page + .page { page-break-before: always; }
.row { display: flex; justify-content: space-between; gap: 16px; white-space: nowrap; }
.truncated { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
header { height: 28px; }

h1 { font-size: 28px; line-height: 40px; }
h1.long { font-size: 16px; }
.profile { margin-top: 6px; }
.profile dd { font-size: 12px; line-height: 18px; font-weight: 600; }

.title { height: ${SECTION_TITLE_HEIGHT_PX}px; padding-bottom: 5px; align-items: flex-end; }
h2 { font-size: 14px; line-height: 16px; }
h2 small { margin-left: 6px; }
.legend, .legend span { display: flex; align-items: center; gap: 4px; }
.legend span + span { margin-left: 8px; }

.figures { display: flex; flex-wrap: wrap; padding: 5px 0; border: 1px solid ${COLORS.rule}; border-radius: 8px; }
.figures div { width: 25%; padding: 5px 0 5px 12px; white-space: nowrap; }
.figures dd { font-size: 17px; line-height: 23px; font-weight: bold; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { height: ${TABLE_ROW_HEIGHT_PX}px; border-bottom: 1px solid ${COLORS.rule}; text-align: right; white-space: nowrap; }
th { height: ${TABLE_HEADER_HEIGHT_PX}px; padding-bottom: 3px; border-color: ${COLORS.ink}; vertical-align: bottom; white-space: normal; color: ${COLORS.muted}; font-size: 9.5px; line-height: 11px; }
th:first-child, td:first-child { text-align: left; }
.chart td { border: 0; }

.notes p { margin-bottom: 4px; }

.grid { stroke: ${COLORS.rule}; stroke-width: 0.6; }
.midnight { stroke: ${COLORS.muted}; stroke-width: 0.8; }
.night { fill: ${COLORS.night}; }
.nap { fill: ${COLORS.nap}; }
.feed { fill: ${COLORS.ink}; }
.partial { fill: white; stroke: ${COLORS.muted}; stroke-width: 0.8; }
.typical { fill: ${COLORS.typicalFill}; stroke: ${COLORS.typicalEdge}; stroke-width: 0.5; stroke-dasharray: 2 2; }
`;
