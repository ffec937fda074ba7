import * as v from 'valibot';

import {
  dimensionCmSchema,
  flagSchema,
  idSchema,
  labelSchema,
  longTextSchema,
  nameSchema,
  ordinalSchema,
  quantitySchema,
  shortTextSchema,
  tagsSchema,
  timestampSchema,
  unitWeightKgSchema,
} from './field-schemas';

// These schemas are the stored format and version 1 of the backup format.
// A new field must be `v.optional` with a default, so that existing data still parses.

export const NOT_LOADED_REASONS = ['did-not-fit', 'out-of-stock', 'cancelled'] as const;
export const EXCEPTION_REASONS = [
  'missing',
  'damaged',
  'refused',
  'nobody-there',
  'other',
] as const;

export const planSchema = v.object({
  id: idSchema,
  name: nameSchema,
  vehicle: v.nullable(shortTextSchema),
  notes: v.nullable(longTextSchema),
  pinned: flagSchema,
  archived: flagSchema,
  orderMode: v.picklist(['auto', 'custom']),
  checklistMode: v.picklist(['item', 'stop']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Cargo was added at the end of a custom order. */
  cargoAppended: v.optional(flagSchema, false),
  /** A stop's position or an item's stop changed under a custom order. */
  orderOutdated: v.optional(flagSchema, false),
});

export const stopSchema = v.object({
  id: idSchema,
  planId: idSchema,
  /** 1 is unloaded first. */
  position: ordinalSchema,
  name: nameSchema,
  address: v.nullable(longTextSchema),
  notes: v.nullable(longTextSchema),
  unloaded: flagSchema,
});

const deliveryExceptionSchema = v.object({
  reason: v.picklist(EXCEPTION_REASONS),
  affectedQuantity: quantitySchema,
  remainsOnBoard: flagSchema,
  note: v.nullable(longTextSchema),
});

export const cargoItemSchema = v.object({
  id: idSchema,
  planId: idSchema,
  stopId: idSchema,
  label: labelSchema,
  unitWeightKg: v.nullable(unitWeightKgSchema),
  quantity: quantitySchema,
  lengthCm: v.nullable(dimensionCmSchema),
  widthCm: v.nullable(dimensionCmSchema),
  heightCm: v.nullable(dimensionCmSchema),
  fragile: flagSchema,
  tags: tagsSchema,
  /** 1 is loaded first and stands deepest in the vehicle. */
  loadIndex: v.nullable(ordinalSchema),
  unloaded: flagSchema,
  createdAt: timestampSchema,
  loaded: v.optional(flagSchema, false),
  notLoadedReason: v.optional(v.nullable(v.picklist(NOT_LOADED_REASONS)), null),
  deliveryException: v.optional(v.nullable(deliveryExceptionSchema), null),
});

export type Plan = Readonly<v.InferOutput<typeof planSchema>>;
export type Stop = Readonly<v.InferOutput<typeof stopSchema>>;
export type CargoItem = Readonly<v.InferOutput<typeof cargoItemSchema>>;
export type DeliveryException = Readonly<v.InferOutput<typeof deliveryExceptionSchema>>;
export type NotLoadedReason = (typeof NOT_LOADED_REASONS)[number];
export type ExceptionReason = (typeof EXCEPTION_REASONS)[number];

/** Immutable: an edit returns a new record that shares every unchanged stop and item. */
export interface PlanRecord {
  readonly plan: Plan;
  /** Sorted by `position`. */
  readonly stops: readonly Stop[];
  /** In order of creation; `loadIndex` holds the loading order. */
  readonly cargo: readonly CargoItem[];
}

// The fields that a user enters.
export type PlanDetails = Pick<Plan, 'name' | 'vehicle' | 'notes'>;
export type StopDetails = Pick<Stop, 'name' | 'address' | 'notes'>;
export type CargoDetails = Pick<
  CargoItem,
  | 'stopId'
  | 'label'
  | 'unitWeightKg'
  | 'quantity'
  | 'lengthCm'
  | 'widthCm'
  | 'heightCm'
  | 'fragile'
  | 'tags'
>;

/** The non-deterministic inputs of an edit. */
export interface EditContext {
  generateId: () => string;
  getCurrentTime: () => Date;
}

export type PlanEdit = (record: PlanRecord, context: EditContext) => PlanRecord;

export interface PlanChange {
  before: PlanRecord;
  after: PlanRecord;
}
