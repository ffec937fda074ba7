import { addCargoItems } from '@/domain/edits/cargo-edits';
import { createPlanRecord } from '@/domain/edits/plan-edits';
import { addStops } from '@/domain/edits/stop-edits';
import { MAX_ITEM_COUNT, MAX_STOP_COUNT, MAX_TEXT_LENGTH } from '@/domain/limits';
import type { EditContext, PlanRecord, Stop } from '@/domain/model';
import { shortenText } from '@/domain/route-sheet/cells/shorten-text';
import { buildTextKey } from '@/domain/route-sheet/tables/sheet-table';

import { sumDraftTotals, type PlanDraft } from './plan-drafts';
import type { StopDraft } from './route-grouping';

function buildStopKey({ name, address }: Stop | StopDraft): string {
  return `${buildTextKey(name)}\n${buildTextKey(address ?? '')}`;
}

/**
 * Returns the position that each stop of `draft` takes in `record`: that of a stop with the same
 * name and address which is still to be visited, or else the next one after the route's end.
 */
export function assignStopPositions(record: PlanRecord, draft: PlanDraft): number[] {
  const openStopKeys = record.stops.map((stop) => (stop.unloaded ? null : buildStopKey(stop)));
  let stopCount = record.stops.length;
  return draft.stops.map((stop) => {
    const stopIndex = openStopKeys.indexOf(buildStopKey(stop));
    if (stopIndex < 0) return (stopCount += 1);
    // A second visit in the draft stays a second stop.
    openStopKeys[stopIndex] = null;
    return stopIndex + 1;
  });
}

export function canAppendDraft(record: PlanRecord, draft: PlanDraft): boolean {
  return (
    record.cargo.length + sumDraftTotals([draft]).itemCount <= MAX_ITEM_COUNT &&
    Math.max(...assignStopPositions(record, draft)) <= MAX_STOP_COUNT
  );
}

function addNotes(stop: Stop, newNotes: string | null | undefined): Stop {
  if (!newNotes || stop.notes?.includes(newNotes)) return stop;
  const notes = stop.notes ? `${stop.notes}\n${newNotes}` : newNotes;
  return { ...stop, notes: shortenText(notes, MAX_TEXT_LENGTH) };
}

export function appendDraft(
  record: PlanRecord,
  draft: PlanDraft,
  context: EditContext,
): PlanRecord {
  const positions = assignStopPositions(record, draft);
  const draftsByPosition = new Map(draft.stops.map((stop, index) => [positions[index], stop]));
  const matchedDrafts = record.stops.map((stop) => draftsByPosition.get(stop.position));
  const newStops = draft.stops
    .filter((stop) => !matchedDrafts.includes(stop))
    .map(({ name, address, notes }) => ({ name, address, notes }));
  const extendedRecord = addStops(record, newStops, context);

  const cargo = extendedRecord.stops.flatMap((stop) =>
    (draftsByPosition.get(stop.position)?.items ?? []).map((item) => ({
      ...item,
      stopId: stop.id,
    })),
  );
  const stops = extendedRecord.stops.map((stop) =>
    addNotes(stop, draftsByPosition.get(stop.position)?.notes),
  );
  return addCargoItems({ ...extendedRecord, stops }, cargo, context);
}

export function createDraftRecord(draft: PlanDraft, context: EditContext): PlanRecord {
  const details = { name: draft.name, vehicle: draft.vehicle, notes: null };
  return appendDraft(createPlanRecord(details, context), draft, context);
}
