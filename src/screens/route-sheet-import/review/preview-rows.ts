import { assignStopPositions } from '@/domain/route-sheet/drafts/draft-records';
import type { PlanDraft } from '@/domain/route-sheet/drafts/plan-drafts';
import type { StopDraft } from '@/domain/route-sheet/drafts/route-grouping';
import type { CargoDraft } from '@/domain/route-sheet/rows/cargo-cells';

import type { Destination } from './use-destination';

export interface StopPreviewRow {
  kind: 'stop';
  key: string;
  stop: StopDraft;
  position: number;
  /** The open plan already has this stop, and only gains its cargo. */
  isExisting: boolean;
  isExpanded: boolean;
}

export type PreviewRow =
  | StopPreviewRow
  | { kind: 'plan'; key: string; draft: PlanDraft }
  | { kind: 'item'; key: string; item: CargoDraft; isLast: boolean };

/** Flattens plans, stops and the items of expanded stops into the rows of one list. */
export function buildPreviewRows(
  { drafts, addition }: Destination,
  expandedKeys: readonly string[],
): PreviewRow[] {
  const positions = addition ? assignStopPositions(addition.record, addition.draft) : [];
  const existingStopCount = addition?.record.stops.length ?? 0;
  const rows: PreviewRow[] = [];
  drafts.forEach((draft, draftIndex) => {
    if (drafts.length > 1) rows.push({ kind: 'plan', key: `${draftIndex}`, draft });
    draft.stops.forEach((stop, stopIndex) => {
      const key = `${draftIndex}:${stopIndex}`;
      const position = positions[stopIndex] ?? stopIndex + 1;
      const isExpanded = expandedKeys.includes(key);
      rows.push({
        kind: 'stop',
        key,
        stop,
        position,
        isExisting: position <= existingStopCount,
        isExpanded,
      });
      if (!isExpanded) return;
      stop.items.forEach((item, itemIndex) => {
        const isLast = itemIndex === stop.items.length - 1;
        rows.push({ kind: 'item', key: `${key}:${itemIndex}`, item, isLast });
      });
    });
  });
  return rows;
}
