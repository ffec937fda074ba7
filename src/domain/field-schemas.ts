import * as v from 'valibot';

import {
  MAX_DIMENSION_CM,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_TAG_COUNT,
  MAX_TEXT_LENGTH,
  MAX_UNIT_WEIGHT_KG,
} from './limits';
import { formatNumber } from './numbers';
import { fitsLength } from './text';

// Each field's rule, shared by forms, storage and imports. Users see the messages.

function limitLength(maxLength: number): v.CheckAction<string, string> {
  return v.check(
    (text) => fitsLength(text, maxLength),
    `Must be ${formatNumber(maxLength)} characters or fewer`,
  );
}

export function describeRange(maxValue: number, unit: string): string {
  return `Must be from 0 to ${formatNumber(maxValue)} ${unit}`;
}

function createMeasureSchema(maxValue: number, unit: string): v.GenericSchema<number> {
  const message = describeRange(maxValue, unit);
  return v.pipe(v.number(message), v.minValue(0, message), v.maxValue(maxValue, message));
}

const textSchema = v.string('Must be text');
export const shortTextSchema = v.pipe(textSchema, v.trim(), limitLength(MAX_NAME_LENGTH));
export const longTextSchema = v.pipe(textSchema, limitLength(MAX_TEXT_LENGTH));

export const nameSchema = v.pipe(shortTextSchema, v.nonEmpty('A name is required'));
export const labelSchema = v.pipe(shortTextSchema, v.nonEmpty('A label is required'));

export const tagsSchema = v.pipe(
  v.array(v.pipe(shortTextSchema, v.nonEmpty('A tag must not be empty')), 'Must be a list'),
  v.maxLength(MAX_TAG_COUNT, `An item can have up to ${MAX_TAG_COUNT} tags`),
);

export function createCountSchema(maxValue: number): v.GenericSchema<number> {
  const message = `Must be a whole number from 1 to ${formatNumber(maxValue)}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(1, message),
    v.maxValue(maxValue, message),
  );
}

export const quantitySchema = createCountSchema(MAX_QUANTITY);
export const unitWeightKgSchema = createMeasureSchema(MAX_UNIT_WEIGHT_KG, 'kg');
export const dimensionCmSchema = createMeasureSchema(MAX_DIMENSION_CM, 'cm');

export const idSchema = v.pipe(textSchema, v.nonEmpty('An id is required'));
export const flagSchema = v.boolean('Must be true or false');
export const ordinalSchema = v.number('Must be a number');

const TIMESTAMP_MESSAGE = 'Must be a date and time such as 2027-01-05T06:00:00Z';
export const timestampSchema = v.pipe(
  v.string(TIMESTAMP_MESSAGE),
  v.isoTimestamp(TIMESTAMP_MESSAGE),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp)), TIMESTAMP_MESSAGE),
);
