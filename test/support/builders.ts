import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sortByLoadIndex } from '@/domain/loading-order';
import type {
  CargoDetails,
  CargoItem,
  DeliveryException,
  EditContext,
  ExceptionReason,
  Plan,
  PlanRecord,
  Stop,
} from '@/domain/model';
import { parsePlanRecord } from '@/domain/plan-validation';

const CREATED_AT = '2027-01-05T06:00:00.000Z';
const CLOCK_START_MS = Date.parse('2027-01-08T06:40:00.000Z');

let idCount = 0;

function generateId() {
  idCount += 1;
  return `id-${String(idCount).padStart(6, '0')}`;
}

/** The clock starts on 2027-01-08 at 06:40 UTC, and advances by 1 ms with each reading. */
export function createEditContext(): EditContext {
  let elapsedMs = 0;
  return { generateId, getCurrentTime: () => new Date(CLOCK_START_MS + elapsedMs++) };
}

export function buildCargoDetails(
  fields: Partial<CargoDetails> & { stopId: string },
): CargoDetails {
  return {
    label: 'Box',
    unitWeightKg: 10,
    quantity: 1,
    lengthCm: null,
    widthCm: null,
    heightCm: null,
    fragile: false,
    tags: [],
    ...fields,
  };
}

export type StopFields = Partial<Stop> & { items?: Partial<CargoItem>[] };
export type PlanFields = Partial<Plan> & { stops?: StopFields[] };

/** Builds a valid record. Stops are in unload order; a custom plan needs each `loadIndex`. */
export function buildPlanRecord({ stops: stopFields = [], ...planFields }: PlanFields = {}) {
  const plan = {
    id: generateId(),
    name: 'Test plan',
    vehicle: null,
    notes: null,
    pinned: false,
    archived: false,
    orderMode: 'auto',
    checklistMode: 'item',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...planFields,
  };
  const sharedFields = { planId: plan.id, unloaded: false };
  const stops = stopFields.map((fields, index) => ({
    ...sharedFields,
    id: generateId(),
    position: index + 1,
    name: `Customer ${index + 1}`,
    address: null,
    notes: null,
    ...fields,
  }));
  const cargo = stops.flatMap(({ id: stopId, items = [] }) =>
    items.map((fields) => ({
      ...sharedFields,
      ...buildCargoDetails({ stopId }),
      id: generateId(),
      loadIndex: null,
      createdAt: CREATED_AT,
      ...fields,
    })),
  );
  return parsePlanRecord({ plan, stops, cargo });
}

/**
 * Builds the plan "abc": stops A, B and C with one 10 kg item each, "Box A", "Box B" and "Box C".
 * Each stop's and item's id is its name. `itemFields` is keyed by stop name.
 */
export function buildThreeStopPlan(
  fields: Partial<Plan> = {},
  itemFields: Record<string, Partial<CargoItem>> = {},
) {
  const stops = ['A', 'B', 'C'].map((name, index) => ({
    id: name,
    name,
    items: [{ id: `Box ${name}`, label: `Box ${name}`, loadIndex: 3 - index, ...itemFields[name] }],
  }));
  return buildPlanRecord({ id: 'abc', ...fields, stops });
}

/** `relativePath` is relative to test/fixtures. */
export function readFixture(relativePath: string) {
  return readFileSync(path.join(__dirname, '../fixtures', relativePath));
}

/** Returns a plan of the version 1 fixture. "tuesday" has 5 stops and 14 items, of 742 kg. */
export function readSamplePlan(planId: 'tuesday' | 'custom' | 'accents' | 'done' | 'empty') {
  const { plans } = JSON.parse(readFixture('backups/version-1.json').toString());
  return parsePlanRecord(plans.find((record: PlanRecord) => record.plan.id === planId));
}

export function getItem(record: PlanRecord, label: string) {
  const item = record.cargo.find((candidate) => candidate.label === label);
  if (!item) throw new Error(`No item has label=${label}`);
  return item;
}

export function getStop(record: PlanRecord, name: string) {
  const stop = record.stops.find((candidate) => candidate.name === name);
  if (!stop) throw new Error(`No stop has name=${name}`);
  return stop;
}

export function listLoadingLabels(record: PlanRecord) {
  return sortByLoadIndex(record.cargo).map((item) => item.label);
}

export const TUESDAY_LOADING_ORDER = [
  'Compost bags',
  'Fence panels',
  'Clay pots',
  'Water packs',
  'Tissue cartons',
  'Copy paper',
  'Paint',
  'Linen cages',
  'Coffee beans',
  'Menu cards',
  'Wine glasses',
  'Flour sacks',
  'Butter',
  'Egg trays',
];

export function buildException(
  reason: ExceptionReason,
  affectedQuantity = 1,
  fields: Partial<DeliveryException> = {},
): DeliveryException {
  const remainsOnBoard = reason === 'refused' || reason === 'nobody-there';
  return { reason, affectedQuantity, remainsOnBoard, note: null, ...fields };
}
