import fc from 'fast-check';

import { applyCustomOrder } from '@/domain/derived-fields';
import { markItemNotLoaded, setDeliveryException } from '@/domain/edits/checklist-edits';
import { setPlanFields } from '@/domain/edits/plan-edits';
import { EXCEPTION_REASONS, NOT_LOADED_REASONS, type PlanRecord } from '@/domain/model';

import { buildPlanRecord } from './builders';

// Includes control characters, line separators and a lone surrogate.
const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', '\\', '\n', '\0', '\u2028', '\uFEFF', '\uD800', ' '),
);
const text = fc.string({ unit: character, maxLength: 80 });
const name = text.filter((value) => value.trim() !== '');
const timestamp = fc.integer({ min: 0, max: 4e12 }).map((timeMs) => new Date(timeMs).toISOString());
const measure = fc.option(fc.double({ min: 0, max: 10_000, noNaN: true }));
const quantity = fc.integer({ min: 1, max: 9_999 });

const itemFields = fc.record({
  label: name,
  unitWeightKg: measure,
  quantity,
  lengthCm: measure,
  widthCm: measure,
  heightCm: measure,
  fragile: fc.boolean(),
  tags: fc.array(name, { maxLength: 3 }),
  loaded: fc.boolean(),
  unloaded: fc.boolean(),
  createdAt: timestamp,
});

const stopFields = fc.record({
  name,
  address: fc.option(text),
  notes: fc.option(text),
  unloaded: fc.boolean(),
  items: fc.array(itemFields, { maxLength: 4 }),
});

const planFields = fc.record({
  name,
  vehicle: fc.option(name),
  notes: fc.option(text),
  pinned: fc.boolean(),
  archived: fc.boolean(),
  checklistMode: fc.constantFrom('item', 'stop'),
  createdAt: timestamp,
  updatedAt: timestamp,
  stops: fc.array(stopFields, { maxLength: 4 }),
});

const exception = fc.record({
  reason: fc.constantFrom(...EXCEPTION_REASONS),
  affectedQuantity: quantity,
  remainsOnBoard: fc.boolean(),
  note: fc.option(text),
});

function addProblems(record: PlanRecord) {
  const itemIds = fc.subarray(record.cargo.map((item) => item.id));
  return fc
    .tuple(itemIds, exception, itemIds, fc.constantFrom(...NOT_LOADED_REASONS))
    .map(([exceptionIds, deliveryException, notLoadedIds, reason]) =>
      notLoadedIds.reduce(
        (current, itemId) => markItemNotLoaded(current, itemId, reason),
        setDeliveryException(record, exceptionIds, deliveryException),
      ),
    );
}

function addCustomOrder(record: PlanRecord) {
  const sequence = fc.shuffledSubarray([...record.cargo], { minLength: record.cargo.length });
  const notices = fc.record({ cargoAppended: fc.boolean(), orderOutdated: fc.boolean() });
  return fc
    .tuple(sequence, notices)
    .map(([items, fields]) => setPlanFields(applyCustomOrder(record, items), fields));
}

/** A valid plan in which every field of the backup format varies. */
export const planArbitrary = planFields
  .map(buildPlanRecord)
  .chain(addProblems)
  .chain((record) => fc.oneof(fc.constant(record), addCustomOrder(record)));
