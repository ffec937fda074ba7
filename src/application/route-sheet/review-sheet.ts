import { mapInBatches, type ProgressListener } from '@/application/batches';
import { createRowReader } from '@/domain/route-sheet/rows/row-reading';
import type { SheetSelection } from '@/domain/route-sheet/sheet-choices';
import { resolveLayout } from '@/domain/route-sheet/sheet-layout';
import { buildReview, type SheetReview } from '@/domain/route-sheet/sheet-review';
import type { UnitSystem } from '@/domain/units';

/** A sheet that fills one plan is a single batch, so a changed choice shows in the next frame. */
const ROW_BATCH_SIZE = 600;

interface ReviewOptions {
  planName: string;
  unitSystem: UnitSystem;
  onProgress?: ProgressListener;
}

export async function reviewSheet(
  selection: SheetSelection,
  { planName, unitSystem, onProgress }: ReviewOptions,
): Promise<SheetReview> {
  const layout = resolveLayout(selection, unitSystem);
  const readRow = createRowReader(layout);
  const readings = await mapInBatches(layout.dataRows, ROW_BATCH_SIZE, readRow, onProgress);
  return buildReview(layout, readings, planName);
}
