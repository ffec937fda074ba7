import { isNotLoaded } from '@/domain/cargo-state';
import { buildLoadingSequence, type SequenceEntry } from '@/domain/loading-sequence';
import type { PlanRecord } from '@/domain/model';
import type { UnitSystem } from '@/domain/units';
import { buildPlannedSegments } from '@/domain/vehicle-segments';
import { formatBlockedWarning } from '@/ui/format/cargo';

import { listPlanFigures } from './figures';
import { buildRow, type Block } from './layout/blocks';
import { buildText } from './layout/text';
import { buildBadge, buildMarker, MARKER_SIZE } from './marks';
import { renderSheet, type SheetOptions } from './sheet';
import { buildItemRow, buildProblemBadge, buildTableHeader } from './table';
import { buildVehicleFigure } from './vehicle-figure';

function buildLoadRow(entry: SequenceEntry, endsGroup: boolean, unitSystem: UnitSystem): Block {
  const { item, stop, blockerCount } = entry;
  return buildItemRow(entry, {
    unitSystem,
    endsGroup,
    isChecked: item.loaded,
    isCrossed: isNotLoaded(item),
    context: [
      buildRow([
        { content: buildMarker('stop-number', stop.position), width: MARKER_SIZE },
        { content: buildText(stop.name, 'body') },
      ]),
      blockerCount > 0 && buildBadge(formatBlockedWarning(blockerCount), 'warning'),
      isNotLoaded(item) && buildProblemBadge(item),
    ],
  });
}

/** The loading sequence as an HTML document. `record` must have cargo. */
export function renderLoadSheet(record: PlanRecord, options: SheetOptions): string {
  const { plan } = record;
  const sequence = buildLoadingSequence(record);
  const rows = sequence.map((entry, index) =>
    buildLoadRow(entry, entry.stop !== sequence[index + 1]?.stop, options.unitSystem),
  );
  return renderSheet(
    {
      sheetName: 'Load sheet',
      plan,
      figures: listPlanFigures(record, options.unitSystem),
      introduction: [
        plan.orderOutdated && buildBadge('Order may be outdated', 'warning'),
        buildVehicleFigure(buildPlannedSegments(sequence)),
      ],
      tableHeader: buildTableHeader('Stop'),
      groups: [{ rows }],
      signOffCaptions: ['Loaded by', 'Driver', 'Date and time'],
    },
    options,
  );
}
