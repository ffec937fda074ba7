import type { SequenceEntry } from '@/domain/loading-sequence';
import type { CargoItem } from '@/domain/model';
import { formatNumber } from '@/domain/numbers';
import type { UnitSystem } from '@/domain/units';
import { formatItemProblem, formatLineWeight } from '@/ui/format/cargo';
import { formatDimensions } from '@/ui/format/measures';

import { buildBox, buildRow, buildStack, type Block, type OptionalBlock } from './layout/blocks';
import { buildText } from './layout/text';
import {
  buildBadge,
  buildCheckbox,
  buildIcon,
  buildMarker,
  MARKER_SIZE,
  type CheckboxState,
} from './marks';

export const TABLE_PADDING_X = 8;
export const HANDLING_WIDTH = 110;
export const CONTEXT_WIDTH = 190;
const MAX_COLUMN_TAGS_LENGTH = 40;

/** Both sheets have these columns. `context` holds an item's stop on one, its remarks on the other. */
type TableCells = Record<
  'checkbox' | 'loadNumber' | 'cargo' | 'quantity' | 'weight' | 'handling' | 'context',
  OptionalBlock
>;

function buildTableRow(cells: TableCells): Block {
  return buildRow([
    { content: cells.checkbox, width: MARKER_SIZE },
    { content: cells.loadNumber, width: MARKER_SIZE + 2 },
    { content: cells.cargo },
    { content: cells.quantity, width: 38, align: 'right' },
    { content: cells.weight, width: 70, align: 'right' },
    // Doubles the gap between a right-aligned and a left-aligned column.
    { content: null, width: 0 },
    { content: cells.handling, width: HANDLING_WIDTH },
    { content: cells.context, width: CONTEXT_WIDTH },
  ]);
}

export function buildTableHeader(contextTitle: string): Block {
  const row = buildTableRow({
    checkbox: buildIcon('check'),
    loadNumber: buildText('No.', 'caption'),
    cargo: buildText('Cargo', 'caption'),
    quantity: buildText('Qty', 'caption'),
    weight: buildText('Weight', 'caption'),
    handling: buildText('Handling', 'caption'),
    context: buildText(contextTitle, 'caption'),
  });
  return buildBox(row, { className: 'table-header', paddingX: TABLE_PADDING_X, paddingY: 5 });
}

export function buildNote(text: string): Block {
  return buildRow(
    [
      { content: buildBox(buildIcon('note'), { paddingY: 1 }), width: MARKER_SIZE },
      { content: buildText(text, 'body') },
    ],
    'top',
  );
}

/** Leaves out the problem's note, which can be too long for a column. */
export function buildProblemBadge(item: CargoItem): OptionalBlock {
  const deliveryException = item.deliveryException && { ...item.deliveryException, note: null };
  const problem = formatItemProblem({ ...item, deliveryException });
  return problem !== null && buildBadge(problem, 'error');
}

/** Tags that are too long for the handling column move below the row. */
function buildHandling(
  item: CargoItem,
  unitSystem: UnitSystem,
): { cell: Block; overflow: OptionalBlock } {
  const dimensions = formatDimensions(item, unitSystem);
  const tags = item.tags.join(', ');
  const fitsColumn = tags.length <= MAX_COLUMN_TAGS_LENGTH;
  const lines = [
    item.fragile && buildBadge('Fragile', 'warning', 'glass'),
    dimensions !== null && buildText(dimensions, 'detail'),
    tags !== '' && fitsColumn && buildText(tags, 'detail'),
  ];
  return { cell: buildStack(lines, 1), overflow: !fitsColumn && buildNote(tags) };
}

interface ItemRowOptions extends CheckboxState {
  unitSystem: UnitSystem;
  context: OptionalBlock[];
  note?: string | null;
  /** Draws a heavier rule below the row. */
  endsGroup?: boolean;
}

export function buildItemRow({ item, loadNumber }: SequenceEntry, options: ItemRowOptions): Block {
  const { unitSystem, context, note, endsGroup } = options;
  const handling = buildHandling(item, unitSystem);
  const row = buildTableRow({
    checkbox: buildCheckbox(options),
    loadNumber: buildMarker('load-number', loadNumber),
    cargo: buildText(item.label, 'label'),
    quantity: buildText(formatNumber(item.quantity), 'label'),
    weight: buildText(formatLineWeight(item, unitSystem), 'body'),
    handling: handling.cell,
    context: buildStack(context, 2),
  });
  return buildBox(buildStack([row, handling.overflow, note ? buildNote(note) : null], 3), {
    className: endsGroup ? 'item-row group-end' : 'item-row',
    paddingX: TABLE_PADDING_X,
    paddingY: 3,
  });
}
