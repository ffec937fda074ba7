import { buildBox, buildFixedBlock, buildSpacer, buildStack, type Block } from './layout/blocks';
import { html, type Markup } from './layout/html';
import { buildText } from './layout/text';

export const MARKER_SIZE = 22;
export const CHECKBOX_SIZE = 18;
export const ICON_SIZE = 12;
export const BADGE_SPACING = { paddingX: 6, paddingY: 2, gap: 3 } as const;

const HANDWRITING_HEIGHT = 22;

/** Stroked paths on a 12 × 12 grid. */
const ICON_PATHS = {
  check: 'M2 6.5 4.8 9.2 10 3',
  cross: 'M2.5 2.5 9.5 9.5M9.5 2.5 2.5 9.5',
  glass: 'M3.8 1H8.2L8.7 4.3A2.7 2.7 0 0 1 3.3 4.3ZM6 7V11M3.8 11H8.2',
  warning: 'M6 1.2 11.2 10.6H.8ZM6 4.8V7M6 8.8V8.9',
  note: 'M1.5 1.5H7.5L10.5 4.5V10.5H1.5ZM7.2 1.5V4.8H10.5',
};

type IconName = keyof typeof ICON_PATHS;

function renderIcon(name: IconName): Markup {
  return html`<svg class="icon ${name}" viewBox="0 0 12 12"><path d="${ICON_PATHS[name]}" /></svg>`;
}

export function buildIcon(name: IconName): Block {
  return buildFixedBlock(renderIcon(name), ICON_SIZE);
}

export interface CheckboxState {
  isChecked: boolean;
  /** There is nothing to tick, because the item cannot be loaded or delivered. */
  isCrossed: boolean;
}

export function buildCheckbox({ isChecked, isCrossed }: CheckboxState): Block {
  const icon = isCrossed ? renderIcon('cross') : isChecked && renderIcon('check');
  return buildFixedBlock(html`<div class="checkbox">${icon}</div>`, CHECKBOX_SIZE);
}

/** A load number is a rounded square; a stop number is a circle. */
export function buildMarker(kind: 'load-number' | 'stop-number', value: number): Block {
  const className = value > 99 ? `${kind} three-digits` : kind;
  return buildFixedBlock(html`<div class="marker ${className}">${value}</div>`, MARKER_SIZE);
}

/** Without color, the tones still differ: a warning is outlined and an error is solid. */
export function buildBadge(
  label: string,
  tone: 'warning' | 'error',
  icon: IconName = 'warning',
): Block {
  const { paddingX, paddingY, gap } = BADGE_SPACING;
  const text = buildText(label, 'badge');
  return {
    markup: html`<div class="pill ${tone}-tone">${renderIcon(icon)}${text.markup}</div>`,
    estimateHeight: (width) =>
      text.estimateHeight(width - 2 * paddingX - ICON_SIZE - gap) + 2 * paddingY,
  };
}

/** Room for handwriting, above a captioned line. */
export function buildSignatureLine(caption: string): Block {
  return buildStack([
    buildSpacer(HANDWRITING_HEIGHT),
    buildBox(buildText(caption, 'caption'), { className: 'signature-line', paddingY: 1 }),
  ]);
}
