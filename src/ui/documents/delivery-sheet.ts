import { countDeliveredPieces, isDeliverable, isResolved } from '@/domain/cargo-state';
import type { CargoItem, PlanRecord, Stop } from '@/domain/model';
import { getPlanStatus } from '@/domain/plan-summary';
import type { UnitSystem } from '@/domain/units';
import {
  calculateUnloadProgress,
  type UnloadEntry,
  type UnloadGroup,
} from '@/domain/unload-progress';
import { formatCargoTotals } from '@/ui/format/cargo';
import { formatCount, formatProgress, joinDetails } from '@/ui/format/phrases';

import { listPlanFigures, listProgressFigures } from './figures';
import {
  buildBox,
  buildRow,
  buildSpacer,
  buildStack,
  type Block,
  type Cell,
} from './layout/blocks';
import type { RowGroup } from './layout/pagination';
import { buildText } from './layout/text';
import { buildBadge, buildMarker, buildSignatureLine, MARKER_SIZE } from './marks';
import { renderSheet, type SheetOptions } from './sheet';
import {
  buildItemRow,
  buildNote,
  buildProblemBadge,
  buildTableHeader,
  CONTEXT_WIDTH,
  HANDLING_WIDTH,
  TABLE_PADDING_X,
} from './table';

/** From then on, the delivery sheet reports progress in place of the plan's totals. */
export function hasRouteStarted(record: PlanRecord): boolean {
  const status = getPlanStatus(record);
  // While loading, a stop counts as done when all of its cargo stays behind.
  if (status === 'loading') return false;
  return status !== 'planned' || record.stops.some((stop) => stop.unloaded);
}

function describeUnloading(item: CargoItem): string {
  const deliveredCount = countDeliveredPieces(item);
  return deliveredCount === item.quantity
    ? 'Unloaded'
    : formatProgress(deliveredCount, item.quantity, 'unloaded');
}

function buildDeliveryRow(entry: UnloadEntry, unitSystem: UnitSystem): Block {
  const { item, blockerCount } = entry;
  const isBlocked = blockerCount > 0 && !isResolved(item);
  return buildItemRow(entry, {
    unitSystem,
    isChecked: item.unloaded,
    isCrossed: !isDeliverable(item),
    note: item.deliveryException?.note,
    context: [
      item.unloaded && buildText(describeUnloading(item), 'body'),
      buildProblemBadge(item),
      isBlocked && buildBadge(`Blocked by ${formatCount(blockerCount, 'item')}`, 'warning'),
    ],
  });
}

function buildStopBand(stop: Stop, cells: readonly Cell[]): Block {
  const row = buildRow([
    { content: buildMarker('stop-number', stop.position), width: MARKER_SIZE },
    ...cells,
  ]);
  return buildStack([
    buildSpacer(6),
    buildBox(row, { className: 'stop-heading', paddingX: TABLE_PADDING_X, paddingY: 4 }),
  ]);
}

function buildStopHeading({ stop, entries }: UnloadGroup, unitSystem: UnitSystem): Block {
  const totals = formatCargoTotals(
    entries.map(({ item }) => item),
    unitSystem,
  );
  // A stop without cargo has no rows to show its progress.
  const isTicked = entries.length === 0 && stop.unloaded;
  const address = stop.address ? buildText(stop.address, 'body') : null;
  return buildStopBand(stop, [
    { content: buildStack([buildText(stop.name, 'heading'), address]) },
    {
      content: buildText(joinDetails(totals, isTicked && 'done'), 'detail'),
      width: HANDLING_WIDTH,
    },
    { content: buildSignatureLine('Received by'), width: CONTEXT_WIDTH },
  ]);
}

function buildStopGroup(group: UnloadGroup, unitSystem: UnitSystem): RowGroup {
  const { stop, entries } = group;
  const rows = entries.map((entry) => buildDeliveryRow(entry, unitSystem));
  if (stop.notes) {
    rows.unshift(buildBox(buildNote(stop.notes), { paddingX: TABLE_PADDING_X, paddingY: 4 }));
  }
  return {
    rows: [buildStopHeading(group, unitSystem), ...rows],
    continuation: buildStopBand(stop, [
      { content: buildText(stop.name, 'heading') },
      { content: buildText('Continued', 'caption'), width: CONTEXT_WIDTH },
    ]),
  };
}

/** The stops in driving order as an HTML document. `record` must have a stop. */
export function renderDeliverySheet(record: PlanRecord, options: SheetOptions): string {
  const { unitSystem } = options;
  const progress = calculateUnloadProgress(record);
  return renderSheet(
    {
      sheetName: 'Delivery sheet',
      plan: record.plan,
      figures: hasRouteStarted(record)
        ? listProgressFigures(record, progress, unitSystem)
        : listPlanFigures(record, unitSystem),
      tableHeader: buildTableHeader('Remarks'),
      groups: progress.groups.map((group) => buildStopGroup(group, unitSystem)),
      signOffCaptions: ['Driver', 'Checked by', 'Date and time'],
    },
    options,
  );
}
