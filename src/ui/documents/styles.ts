import { PALETTES } from '@/ui/palette';

import type { Markup } from './layout/html';
import { buildScaleRule, convertPxToRem } from './layout/scale';
import { TEXT_STYLES } from './layout/text';
import { BADGE_SPACING, CHECKBOX_SIZE, ICON_SIZE, MARKER_SIZE } from './marks';
import { getContentSize, PAGE_MARGIN, type Paper } from './paper';

export interface StyleOptions {
  paper: Paper;
  /** The scale of the engine that will print the sheet. */
  pixelsPerInch: number;
  /** Archivo, as data URIs. */
  fonts: { regular: string; semiBold: string };
}

const colors = PALETTES.light;

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([variant, { fontSize, lineHeight, fontWeight }]) =>
    `.${variant} { font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${fontWeight}; }`,
);

// A negative margin cancels each border, so that a block is as tall as its estimate assumes.
const LAYOUT_RULES = `
  * { box-sizing: border-box; margin: 0; }
  p { overflow-wrap: anywhere; word-spacing: 0.07em; text-rendering: geometricPrecision; }
  .caption { letter-spacing: 0.5px; text-transform: uppercase; }
  .caption, .detail, .footnote { color: ${colors.textMedium}; }
  .stack { display: flex; flex-direction: column; }
  .row { display: flex; }
  .row.top { align-items: flex-start; }
  .row.middle { align-items: center; }
  .cell { min-width: 0; }
  .cell.left { text-align: left; }
  .cell.right { text-align: right; font-variant-numeric: tabular-nums; }
  .title, .sheet-name { color: ${colors.primary}; }
  .sheet-name { letter-spacing: 1px; text-transform: uppercase; }
  .figures { margin: -1px; border: 1px solid ${colors.primary}; border-radius: 10px; }
  .table-header { margin-top: -2px; border-bottom: 2px solid ${colors.primary}; }
  .item-row { margin-bottom: -1px; border-bottom: 1px solid ${colors.outline}; }
  .item-row.group-end { border-color: ${colors.textLow}; }
  .stop-heading { border-radius: 8px; background: ${colors.surfaceVariant}; }
  .signature-line { margin-top: -1px; border-top: 1px solid ${colors.textMedium}; }`;

const MARK_RULES = `
  .icon {
    display: block; flex: none; width: ${ICON_SIZE}px; height: ${ICON_SIZE}px; margin: auto;
    fill: none; stroke: currentColor; stroke-width: 1.2; stroke-linecap: round; stroke-linejoin: round;
  }
  .checkbox {
    display: flex; width: ${CHECKBOX_SIZE}px; height: ${CHECKBOX_SIZE}px; margin: auto;
    border: 1px solid; border-radius: 3px;
  }
  .checkbox .icon { stroke-width: 2; }
  .marker {
    display: flex; align-items: center; justify-content: center;
    width: ${MARKER_SIZE}px; height: ${MARKER_SIZE}px; border: 1px solid ${colors.primary};
    font-size: 12px; font-weight: 600;
  }
  .three-digits { font-size: 10.5px; letter-spacing: -0.3px; }
  .load-number { border-radius: 6px; background: ${colors.primary}; color: ${colors.onPrimary}; }
  .stop-number { border-radius: 50%; background: ${colors.surface}; color: ${colors.primary}; }
  .pill {
    display: flex; align-self: flex-start; gap: ${BADGE_SPACING.gap}px;
    padding: ${BADGE_SPACING.paddingY - 1}px ${BADGE_SPACING.paddingX - 1}px;
    border: 1px solid; border-radius: 9px;
  }
  .warning-tone { background: ${colors.warningContainer}; color: ${colors.warning}; }
  .error-tone { border-color: ${colors.error}; background: ${colors.error}; color: ${colors.onStatus}; }`;

const VEHICLE_RULES = `
  .vehicle { width: 100%; fill: ${colors.primary}; text-anchor: middle; }
  .vehicle .line { fill: none; stroke: ${colors.primary}; }
  .vehicle .cutout { fill: ${colors.surface}; }
  .cargo-box rect { fill: ${colors.infoContainer}; stroke: ${colors.primary}; stroke-width: 0.8; }
  .cargo-box.blocked rect { fill: ${colors.warning}; stroke: ${colors.warning}; }
  .cargo-box.blocked text { fill: ${colors.onStatus}; }
  .cargo-box.not-loaded rect { fill: none; stroke-dasharray: 3 3; }
  .stop-circle { fill: ${colors.surface}; stroke: ${colors.primary}; stroke-width: 0.8; }
  .legend { text-align: center; }
  .swatch { display: inline-block; width: 10px; height: 10px; margin: 0 4px -1px 12px; border-radius: 2px; }
  .swatch.blocked { background: ${colors.warning}; }
  .swatch.not-loaded { border: 1px dashed; }`;

/**
 * The margins are padding, because expo-print supports `@page` margins on Android only. A page has
 * no bottom padding, so that rounding cannot push it onto a second sheet of paper.
 */
function buildPageRules(paper: Paper): string {
  const { width, height } = getContentSize(paper);
  return `
    @page { size: ${paper.widthPt}pt ${paper.heightPt}pt; margin: 0; }
    body {
      width: ${width + 2 * PAGE_MARGIN}px; color: ${colors.textHigh}; font-family: Archivo, sans-serif;
      -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
    }
    .page { padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px 0; }
    .page + .page { break-before: page; }
    .page-content { display: flex; flex-direction: column; min-height: ${height}px; }
    .rows { flex-grow: 1; }
    .rows > * { break-inside: avoid; }`;
}

function buildFontRule(dataUri: string, fontWeight: number): string {
  return `@font-face {
    font-family: Archivo; font-weight: ${fontWeight}; font-display: swap; src: url("${dataUri}");
  }`;
}

/** CSS is not escaped, so no text of a plan may be passed into it. */
export function renderStyles({ paper, pixelsPerInch, fonts }: StyleOptions): Markup {
  const sheetRules = [
    buildPageRules(paper),
    ...TEXT_RULES,
    LAYOUT_RULES,
    MARK_RULES,
    VEHICLE_RULES,
  ];
  const rules = [
    buildFontRule(fonts.regular, 400),
    buildFontRule(fonts.semiBold, 600),
    buildScaleRule(pixelsPerInch),
    ...sheetRules.map(convertPxToRem),
  ];
  return { source: `<style>${rules.join('\n')}</style>` };
}
