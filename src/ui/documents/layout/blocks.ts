import { compact } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { html, type Markup } from './html';
import { convertPxToRem } from './scale';

const COLUMN_GAP = 8;

/** Markup that knows its height, so that pages can be filled without a browser. Lengths are in px. */
export interface Block {
  markup: Markup;
  estimateHeight: (width: number) => number;
}

export type OptionalBlock = Block | false | null;

export interface Cell {
  content: OptionalBlock;
  /** Cells without a width share the remaining space equally. */
  width?: number;
  align?: 'left' | 'right';
}

interface BoxOptions {
  /** The class must not change the size of the box. */
  className?: string;
  paddingX?: number;
  paddingY?: number;
}

function renderElement(className: string, style: string, children: Markup[]): Markup {
  return html`<div class="${className}" style="${convertPxToRem(style)}">${children}</div>`;
}

export function buildFixedBlock(markup: Markup, height: number): Block {
  return { markup, estimateHeight: () => height };
}

export function buildSpacer(height: number): Block {
  return buildFixedBlock(renderElement('spacer', `height: ${height}px`, []), height);
}

export function buildStack(optionalBlocks: readonly OptionalBlock[], gap = 0): Block {
  const blocks = compact(optionalBlocks);
  const children = blocks.map((block) => block.markup);
  const totalGap = gap * Math.max(0, blocks.length - 1);
  return {
    markup: renderElement('stack', `gap: ${gap}px`, children),
    estimateHeight: (width) => sumBy(blocks, (block) => block.estimateHeight(width)) + totalGap,
  };
}

function renderCell({ content, width, align = 'left' }: Cell): Markup {
  const flex = width === undefined ? '1' : `0 0 ${width}px`;
  return renderElement(`cell ${align}`, `flex: ${flex}`, content ? [content.markup] : []);
}

export function buildRow(cells: readonly Cell[], align: 'top' | 'middle' = 'middle'): Block {
  const fixedWidth = sumBy(cells, (cell) => cell.width ?? 0) + COLUMN_GAP * (cells.length - 1);
  const flexibleCount = cells.filter((cell) => cell.width === undefined).length;
  return {
    markup: renderElement(`row ${align}`, `gap: ${COLUMN_GAP}px`, cells.map(renderCell)),
    estimateHeight: (rowWidth) => {
      const flexibleWidth = (rowWidth - fixedWidth) / flexibleCount;
      const heights = cells.map(({ content, width = flexibleWidth }) =>
        content ? content.estimateHeight(width) : 0,
      );
      return Math.max(...heights);
    },
  };
}

export function buildBox(
  content: Block,
  { className = '', paddingX = 0, paddingY = 0 }: BoxOptions,
): Block {
  return {
    markup: renderElement(className, `padding: ${paddingY}px ${paddingX}px`, [content.markup]),
    estimateHeight: (width) => content.estimateHeight(width - 2 * paddingX) + 2 * paddingY,
  };
}
