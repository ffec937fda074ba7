import * as v from 'valibot';

import { AppError } from './app-error';
import { applyRecommendedOrder, syncStopFlags } from './derived-fields';
import { MAX_ITEM_COUNT, MAX_STOP_COUNT } from './limits';
import { cargoItemSchema, planSchema, stopSchema, type PlanRecord } from './model';
import { findIntegrityIssue, type RecordIssue } from './plan-integrity';

export class InvalidRecordError extends AppError {
  readonly issue: RecordIssue;

  constructor(issue: RecordIssue) {
    super('invalid-record', `Invalid plan record at ${issue.path.join('.')}: ${issue.message}`);
    this.issue = issue;
  }
}

/**
 * Accepts, unchanged, any object that `schema` has output before. Entities are immutable, so a
 * save validates only those that the edit replaced, and the others keep their identity.
 */
function memoizeSchema<Entity extends object>(
  schema: v.GenericSchema<unknown, Entity>,
): v.GenericSchema<unknown, Entity> {
  const validEntities = new WeakSet<object>();
  const passThroughSchema = v.custom<Entity>(() => true);
  const recordingSchema = v.pipe(
    schema,
    v.transform((entity) => {
      validEntities.add(entity);
      return entity;
    }),
  );
  return v.lazy((input) =>
    validEntities.has(Object(input)) ? passThroughSchema : recordingSchema,
  );
}

/** Checks the length before the elements, so that an oversized list is refused at once. */
function createListSchema<Entity extends object>(
  entitySchema: v.GenericSchema<unknown, Entity>,
  maxCount: number,
  pluralNoun: string,
): v.GenericSchema<unknown, Entity[]> {
  const oversizedSchema = v.never(`A plan holds up to ${maxCount} ${pluralNoun}`);
  const listSchema = v.array(memoizeSchema(entitySchema), 'Must be a list');
  return v.lazy((input) =>
    Array.isArray(input) && input.length > maxCount ? oversizedSchema : listSchema,
  );
}

const planRecordSchema = v.object({
  plan: planSchema,
  stops: createListSchema(stopSchema, MAX_STOP_COUNT, 'stops'),
  cargo: createListSchema(cargoItemSchema, MAX_ITEM_COUNT, 'items'),
});

/** The message of every rule that does not declare its own. */
function describeTypeIssue({ type, expected, input }: v.BaseIssue<unknown>): string {
  if (input === undefined) return 'Is missing';
  if (type === 'object') return 'Must be an object';
  // valibot writes the options of a picklist as ("auto" | "custom").
  return `Must be ${expected?.replace(/[()]/g, '').replaceAll(' | ', ' or ')}`;
}

/** Applies every rule of the data model. Throws `InvalidRecordError` for the first violation. */
export function validatePlanRecord(input: unknown): PlanRecord {
  const config = { abortEarly: true, message: describeTypeIssue };
  const result = v.safeParse(planRecordSchema, input, config);
  if (!result.success) {
    const [{ path = [], message }] = result.issues;
    const keys = path.map(({ key }) => (typeof key === 'number' ? key : String(key)));
    throw new InvalidRecordError({ path: keys, message });
  }
  const issue = findIntegrityIssue(result.output);
  if (issue) throw new InvalidRecordError(issue);
  return result.output;
}

/** Validates a stored or imported record, and recomputes its derived fields. */
export function parsePlanRecord(input: unknown): PlanRecord {
  const validRecord = validatePlanRecord(input);
  const stops = [...validRecord.stops].sort((left, right) => left.position - right.position);
  const record = syncStopFlags({ ...validRecord, stops });
  return record.plan.orderMode === 'auto' ? applyRecommendedOrder(record) : record;
}
