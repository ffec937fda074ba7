import * as v from 'valibot';

import {
  createCountSchema,
  describeRange,
  labelSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  tagsSchema,
} from './field-schemas';
import { MAX_DIMENSION_CM, MAX_QUANTITY, MAX_UNIT_WEIGHT_KG } from './limits';
import {
  EXCEPTION_REASONS,
  type CargoDetails,
  type DeliveryException,
  type ExceptionReason,
} from './model';
import { formatNumberInput, parseNumber, roundToDecimals } from './numbers';
import {
  convertFromMetric,
  convertToMetric,
  LENGTH_UNITS,
  WEIGHT_UNITS,
  type Unit,
  type UnitSystem,
} from './units';

// Converts what a user typed into the values of the data model. Users see the messages.

const MAX_TYPED_DECIMAL_COUNT = 2;

export interface MeasureInput {
  text: string;
  /** The metric value that `text` displays, rounded. Null once the user has edited `text`. */
  exactValue: number | null;
}

export interface TagsInput {
  tags: string[];
  /** Typed but not yet confirmed as a tag. It is saved too. */
  pendingText: string;
}

export interface CargoFormValues {
  label: string;
  stopId: string;
  unitWeightKg: MeasureInput;
  quantity: string;
  lengthCm: MeasureInput;
  widthCm: MeasureInput;
  heightCm: MeasureInput;
  fragile: boolean;
  tags: TagsInput;
}

function buildMeasureInput(metricValue: number | null, unit: Unit): MeasureInput {
  const text = metricValue === null ? '' : formatNumberInput(convertFromMetric(metricValue, unit));
  return { text, exactValue: metricValue };
}

/** Fields that are absent from `details` start empty, with a quantity of 1. */
export function buildCargoFormValues(
  details: Partial<CargoDetails> & { stopId: string },
  unitSystem: UnitSystem,
): CargoFormValues {
  const lengthUnit = LENGTH_UNITS[unitSystem];
  return {
    label: details.label ?? '',
    stopId: details.stopId,
    unitWeightKg: buildMeasureInput(details.unitWeightKg ?? null, WEIGHT_UNITS[unitSystem]),
    quantity: String(details.quantity ?? 1),
    lengthCm: buildMeasureInput(details.lengthCm ?? null, lengthUnit),
    widthCm: buildMeasureInput(details.widthCm ?? null, lengthUnit),
    heightCm: buildMeasureInput(details.heightCm ?? null, lengthUnit),
    fragile: details.fragile ?? false,
    tags: { tags: details.tags ?? [], pendingText: '' },
  };
}

export function commitPendingTag({ tags, pendingText }: TagsInput): string[] {
  const tag = pendingText.trim();
  return tag === '' || tags.includes(tag) ? tags : [...tags, tag];
}

function createOptionalTextSchema(
  schema: v.GenericSchema<string>,
): v.GenericSchema<string, string | null> {
  return v.pipe(
    schema,
    v.transform((text) => (text.trim() === '' ? null : text)),
  );
}

const numberTextSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const parsed = parseNumber(dataset.value);
    if (parsed.status === 'valid') return parsed.value;
    const message =
      parsed.status === 'ambiguous'
        ? `Could mean ${Math.min(...parsed.values)} or ${Math.max(...parsed.values)}. Type the one you mean.`
        : 'Enter a number';
    addIssue({ message });
    return NEVER;
  }),
);

export function createCountTextSchema(maxValue: number): v.GenericSchema<string, number> {
  return v.pipe(numberTextSchema, createCountSchema(maxValue));
}

function createMeasureInputSchema(
  unit: Unit,
  maxMetricValue: number,
): v.GenericSchema<MeasureInput, number | null> {
  // Rounded down, so that the limit in the message is itself accepted.
  const maxValue = Math.floor(convertFromMetric(maxMetricValue, unit) * 100) / 100;
  const rangeMessage = describeRange(maxValue, unit.symbol);
  const typedValueSchema = v.pipe(
    numberTextSchema,
    v.check((value) => value >= 0 && value <= maxValue, rangeMessage),
    v.check(
      (value) => value === roundToDecimals(value, MAX_TYPED_DECIMAL_COUNT),
      `Use up to ${MAX_TYPED_DECIMAL_COUNT} decimal places`,
    ),
  );
  return v.pipe(
    v.object({ text: v.string(), exactValue: v.nullable(v.number()) }),
    v.rawTransform(({ dataset: { value: input }, addIssue, NEVER }) => {
      if (input.exactValue !== null || input.text.trim() === '') return input.exactValue;
      const result = v.safeParse(typedValueSchema, input.text);
      if (result.success) return convertToMetric(result.output, unit);
      addIssue({ message: result.issues[0].message });
      return NEVER;
    }),
  );
}

/** Reports the first issue on the field itself, where `tagsSchema` would report it on one tag. */
const tagsInputSchema = v.pipe(
  v.object({ tags: v.array(v.string()), pendingText: v.string() }),
  v.transform(commitPendingTag),
  v.rawCheck(({ dataset, addIssue }) => {
    const { issues } = v.safeParse(tagsSchema, dataset.value);
    if (issues) addIssue({ message: issues[0].message });
  }),
);

const noteTextSchema = createOptionalTextSchema(longTextSchema);

export const planFormSchema = v.object({
  name: nameSchema,
  vehicle: createOptionalTextSchema(shortTextSchema),
  notes: noteTextSchema,
});

export const stopFormSchema = v.object({
  name: nameSchema,
  address: noteTextSchema,
  notes: noteTextSchema,
});

function createCargoLineEntries(unitSystem: UnitSystem): {
  unitWeightKg: v.GenericSchema<MeasureInput, number | null>;
  quantity: v.GenericSchema<string, number>;
} {
  return {
    unitWeightKg: createMeasureInputSchema(WEIGHT_UNITS[unitSystem], MAX_UNIT_WEIGHT_KG),
    quantity: createCountTextSchema(MAX_QUANTITY),
  };
}

export function createCargoFormSchema(
  unitSystem: UnitSystem,
): v.GenericSchema<CargoFormValues, CargoDetails> {
  const dimensionSchema = createMeasureInputSchema(LENGTH_UNITS[unitSystem], MAX_DIMENSION_CM);
  return v.object({
    label: labelSchema,
    stopId: v.string(),
    ...createCargoLineEntries(unitSystem),
    lengthCm: dimensionSchema,
    widthCm: dimensionSchema,
    heightCm: dimensionSchema,
    fragile: v.boolean(),
    tags: tagsInputSchema,
  });
}

/** Returns the weight and quantity of a form that is being filled in, or null if one is invalid. */
export function parseCargoLine(
  values: Pick<CargoFormValues, 'unitWeightKg' | 'quantity'>,
  unitSystem: UnitSystem,
): Pick<CargoDetails, 'unitWeightKg' | 'quantity'> | null {
  const result = v.safeParse(v.object(createCargoLineEntries(unitSystem)), values);
  return result.success ? result.output : null;
}

export interface ExceptionFormValues {
  reason: ExceptionReason | null;
  affectedQuantity: string;
  remainsOnBoard: boolean;
  note: string;
}

export function createExceptionFormSchema(
  maxQuantity: number,
): v.GenericSchema<ExceptionFormValues, DeliveryException> {
  return v.object({
    reason: v.pipe(
      v.nullable(v.picklist(EXCEPTION_REASONS)),
      v.picklist(EXCEPTION_REASONS, 'Choose what happened'),
    ),
    affectedQuantity: createCountTextSchema(maxQuantity),
    remainsOnBoard: v.boolean(),
    note: noteTextSchema,
  });
}
