import fc from 'fast-check';

import { isResolved } from '@/domain/cargo-state';
import { applyRecommendedOrder } from '@/domain/derived-fields';
import * as cargoEdits from '@/domain/edits/cargo-edits';
import * as checklistEdits from '@/domain/edits/checklist-edits';
import { fixBlockedItems, moveCargoItem } from '@/domain/edits/order-edits';
import { addStops, deleteStop, moveStop, reverseStops } from '@/domain/edits/stop-edits';
import { sortByLoadIndex } from '@/domain/loading-order';
import { buildLoadingSequence } from '@/domain/loading-sequence';
import { EXCEPTION_REASONS, type PlanChange, type PlanRecord } from '@/domain/model';
import { parsePlanRecord } from '@/domain/plan-validation';
import { groupCargoByStop } from '@/domain/stop-lookup';
import {
  buildCargoDetails,
  buildException,
  createEditContext,
  readSamplePlan,
} from '@test/support/builders';

const context = createEditContext();

const parametersArbitrary = fc.record({
  stopIndex: fc.nat(20),
  itemIndex: fc.nat(40),
  position: fc.integer({ min: 1, max: 16 }),
  quantity: fc.integer({ min: 1, max: 10 }),
  flag: fc.boolean(),
  reason: fc.constantFrom(...EXCEPTION_REASONS),
});
type EditParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Edit = (
  record: PlanRecord,
  input: EditParameters & { stopId: string; itemId: string },
) => PlanRecord;

const REORDERING_EDITS: Record<string, Edit> = {
  moveItem: (record, { itemId, position }) => moveCargoItem(record, itemId, position),
  recalculate: applyRecommendedOrder,
  fix: fixBlockedItems,
};

const OTHER_EDITS: Record<string, Edit> = {
  addStop: (record) => addStops(record, [{ name: 'New', address: null, notes: null }], context),
  moveStop: (record, { stopId, position }) => moveStop(record, stopId, position),
  reverseStops,
  deleteEmptyStop: (record, { stopId }) =>
    record.cargo.some((item) => item.stopId === stopId) ? record : deleteStop(record, stopId),
  reassignStopCargo: (record, { stopId }) =>
    cargoEdits.reassignStopCargo(record, record.stops[0]?.id ?? '', stopId),
  addItem: (record, { stopId, quantity }) =>
    cargoEdits.addCargoItems(record, [buildCargoDetails({ stopId, quantity })], context),
  updateItem: (record, { itemId, quantity, flag }) =>
    cargoEdits.updateCargoItem(record, itemId, { quantity, fragile: flag }),
  reassignItem: (record, { itemId, stopId }) =>
    cargoEdits.updateCargoItem(record, itemId, { stopId }),
  deleteItem: (record, { itemId }) => cargoEdits.deleteCargoItem(record, itemId),
  setLoaded: (record, { itemId, flag }) => checklistEdits.setItemLoaded(record, itemId, flag),
  markNotLoaded: (record, { itemId }) =>
    checklistEdits.markItemNotLoaded(record, itemId, 'cancelled'),
  setUnloaded: (record, { itemId, flag }) => checklistEdits.setItemUnloaded(record, itemId, flag),
  setStopUnloaded: (record, { stopId, flag }) =>
    checklistEdits.setStopUnloaded(record, stopId, flag),
  setException: (record, { itemId, reason, quantity, flag }) =>
    checklistEdits.setDeliveryException(
      record,
      [itemId],
      buildException(reason, quantity, { remainsOnBoard: flag }),
    ),
  resetUnloading: checklistEdits.resetUnloadChecklist,
};

const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.entries({ ...REORDERING_EDITS, ...OTHER_EDITS })),
  parametersArbitrary,
);

function assertAfterEveryEdit(assertInvariant: (change: PlanChange, editName: string) => void) {
  const initialRecord = readSamplePlan('tuesday');
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), (steps) => {
    let before = initialRecord;
    for (const [[editName, applyEdit], parameters] of steps) {
      const stopId = before.stops[parameters.stopIndex % before.stops.length]?.id ?? '';
      const itemId = before.cargo[parameters.itemIndex % before.cargo.length]?.id ?? '';
      const after = applyEdit(before, { ...parameters, stopId, itemId });
      assertInvariant({ before, after }, editName);
      before = after;
    }
  });
  fc.assert(property, { seed: 20_270_108, numRuns: 100 });
}

const listOrdinals = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const listItemIds = (record: PlanRecord) => sortByLoadIndex(record.cargo).map((item) => item.id);

it('keeps stop positions running from 1 to N', () => {
  assertAfterEveryEdit(({ after: { stops } }) => {
    expect(stops.map((stop) => stop.position)).toEqual(listOrdinals(stops.length));
  });
});

it('keeps load indexes running from 1 to N', () => {
  assertAfterEveryEdit(({ after: { cargo } }) => {
    expect(sortByLoadIndex(cargo).map((item) => item.loadIndex)).toEqual(
      listOrdinals(cargo.length),
    );
  });
});

it('never blocks a row of an auto plan', () => {
  assertAfterEveryEdit(({ after }) => {
    if (after.plan.orderMode !== 'auto') return;
    expect(buildLoadingSequence(after).filter((entry) => entry.blockerCount > 0)).toEqual([]);
  });
});

it('changes the relative order of a custom plan only by a move, Fix or Recalculate', () => {
  assertAfterEveryEdit(({ before, after }, editName) => {
    if (before.plan.orderMode !== 'custom' || editName in REORDERING_EDITS) return;
    const [idsBefore, idsAfter] = [listItemIds(before), listItemIds(after)];
    expect(idsAfter.filter((id) => idsBefore.includes(id))).toEqual(
      idsBefore.filter((id) => idsAfter.includes(id)),
    );
  });
});

it('ticks a stop that has cargo exactly when all of its items are resolved', () => {
  assertAfterEveryEdit(({ after }) => {
    const groups = groupCargoByStop(after.stops, after.cargo).filter(
      ({ items }) => items.length > 0,
    );
    expect(groups.map(({ stop }) => stop.unloaded)).toEqual(
      groups.map(({ items }) => items.every(isResolved)),
    );
  });
});

it('produces records that read back from JSON unchanged', () => {
  assertAfterEveryEdit(({ after }) => {
    expect(parsePlanRecord(JSON.parse(JSON.stringify(after)))).toEqual(after);
  });
});
