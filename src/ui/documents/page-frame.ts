import type { Plan } from '@/domain/model';
import { FULL_DISCLAIMER } from '@/ui/disclaimers';
import { formatDateTime } from '@/ui/format/dates';

import type { Figure } from './figures';
import { buildBox, buildRow, buildStack, type Block } from './layout/blocks';
import { buildText, TEXT_STYLES } from './layout/text';
import { estimateTextWidth } from './layout/text-metrics';
import { buildSignatureLine } from './marks';
import { buildNote, TABLE_PADDING_X } from './table';

const MIN_FIGURE_WIDTH = 92;
const SHEET_NAME_WIDTH = 190;

export interface SheetHeading {
  sheetName: string;
  plan: Plan;
  figures: Figure[];
}

function buildFigure({ caption, value }: Figure): Block {
  return buildStack([buildText(caption, 'caption'), buildText(value, 'figure')]);
}

/** Wide enough for the value, so that a number is never broken. */
function getFigureWidth({ value }: Figure): number {
  return Math.max(
    MIN_FIGURE_WIDTH,
    Math.ceil(estimateTextWidth(value, TEXT_STYLES.figure.fontSize)),
  );
}

function buildTitleRow(title: Block, sheetName: string, printedAt: Date): Block {
  const stamp = buildStack([
    buildBox(buildText(sheetName, 'heading'), { className: 'sheet-name' }),
    buildText(`Printed ${formatDateTime(printedAt)}`, 'detail'),
  ]);
  return buildRow(
    [{ content: title }, { content: stamp, width: SHEET_NAME_WIDTH, align: 'right' }],
    'top',
  );
}

export function buildFirstPageHeader(
  { sheetName, plan, figures }: SheetHeading,
  printedAt: Date,
): Block {
  const figureRow = buildRow(
    [
      // Without a vehicle label, the space stays free for handwriting.
      { content: buildFigure({ caption: 'Vehicle', value: plan.vehicle ?? '' }) },
      ...figures.map((figure) => ({ content: buildFigure(figure), width: getFigureWidth(figure) })),
    ],
    'top',
  );
  return buildStack(
    [
      buildTitleRow(buildText(plan.name, 'title'), sheetName, printedAt),
      buildBox(figureRow, { className: 'figures', paddingX: 12, paddingY: 7 }),
      plan.notes ? buildBox(buildNote(plan.notes), { paddingX: TABLE_PADDING_X }) : null,
    ],
    8,
  );
}

/** Identifies a page that was separated from the others. */
export function buildLaterPageHeader({ sheetName, plan }: SheetHeading, printedAt: Date): Block {
  const title = buildStack([
    buildText(plan.name, 'heading'),
    plan.vehicle ? buildText(plan.vehicle, 'detail') : null,
  ]);
  return buildTitleRow(title, sheetName, printedAt);
}

export function buildSignOff(captions: readonly string[]): Block {
  const cells = captions.map((caption) => ({
    content: buildBox(buildSignatureLine(caption), { paddingX: TABLE_PADDING_X }),
  }));
  return buildRow(cells);
}

export function buildPageFooter(pageNumber: number, pageCount: number): Block {
  const pageLabel = buildStack([
    buildText(`Page ${pageNumber} of ${pageCount}`, 'badge'),
    buildText('Stowline', 'caption'),
  ]);
  return buildRow([
    { content: buildText(FULL_DISCLAIMER, 'footnote'), width: 360 },
    { content: pageLabel, align: 'right' },
  ]);
}
