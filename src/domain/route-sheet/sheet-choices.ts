import * as v from 'valibot';

import type { Cell, SheetRow, SheetTable } from './tables/sheet-table';

/** What a column can be imported as, in the order in which the review lists them. */
export const SHEET_FIELDS = [
  'vehicle',
  'stopOrder',
  'stopName',
  'address',
  'notes',
  'label',
  'reference',
  'quantity',
  'weight',
  'weightUnit',
  'length',
  'width',
  'height',
  'dimensions',
  'lengthUnit',
  'fragile',
  'tags',
  'rowType',
] as const;

export type SheetField = (typeof SHEET_FIELDS)[number];

/** The fields that join the values of several columns. */
export const MULTI_COLUMN_FIELDS: readonly SheetField[] = [
  'vehicle',
  'stopName',
  'address',
  'notes',
  'label',
  'tags',
];
export const SIZE_FIELDS: readonly SheetField[] = ['length', 'width', 'height', 'dimensions'];
export const NUMBER_FIELDS: readonly SheetField[] = ['quantity', 'weight', ...SIZE_FIELDS];

export const WEIGHT_BASES = ['piece', 'row'] as const;
export const DECIMAL_SEPARATORS = ['.', ','] as const;

/** Only what the user chose. Everything else is suggested again for each file. */
export const sheetChoicesSchema = v.object({
  /** Column indexes. An empty list leaves the field out. */
  columnIndexes: v.record(v.picklist(SHEET_FIELDS), v.array(v.number())),
  areColumnsConfirmed: v.boolean(),
  weightBasis: v.nullable(v.picklist(WEIGHT_BASES)),
  weightUnitSymbol: v.nullable(v.string()),
  lengthUnitSymbol: v.nullable(v.string()),
  decimalSeparator: v.nullable(v.picklist(DECIMAL_SEPARATORS)),
});

export type SheetChoices = v.InferOutput<typeof sheetChoicesSchema>;
export type WeightBasis = NonNullable<SheetChoices['weightBasis']>;

export const NO_CHOICES: SheetChoices = {
  columnIndexes: {},
  areColumnsConfirmed: false,
  weightBasis: null,
  weightUnitSymbol: null,
  lengthUnitSymbol: null,
  decimalSeparator: null,
};

export const rememberedChoicesSchema = v.object({
  headerSignature: v.string(),
  tableName: v.string(),
  choices: sheetChoicesSchema,
});

export type RememberedChoices = v.InferOutput<typeof rememberedChoicesSchema>;

/** `include` imports a row that would be skipped; `correct` also replaces its cells. */
export type RowEdit =
  { action: 'skip' | 'include' } | { action: 'correct'; cells: readonly Cell[] };

/** Everything that determines how a source is read. */
export interface SheetSelection {
  table: SheetTable;
  headerRow: SheetRow | null;
  choices: SheetChoices;
  /** By row number. */
  rowEdits: ReadonlyMap<number, RowEdit>;
}

/** Assigns `indexes` to `field`, and takes them from any other field that the user gave them. */
export function assignColumns(
  choices: SheetChoices,
  field: SheetField,
  indexes: readonly number[],
): SheetChoices {
  const columnIndexes: SheetChoices['columnIndexes'] = {};
  for (const otherField of SHEET_FIELDS) {
    const otherIndexes = choices.columnIndexes[otherField];
    if (otherIndexes) {
      columnIndexes[otherField] = otherIndexes.filter((index) => !indexes.includes(index));
    }
  }
  // What was answered about one weight column does not hold for another.
  const weightChoices = field === 'weight' && { weightBasis: null, weightUnitSymbol: null };
  return { ...choices, ...weightChoices, columnIndexes: { ...columnIndexes, [field]: indexes } };
}

export function hasCorrections({ rowEdits }: SheetSelection): boolean {
  return [...rowEdits.values()].some((edit) => edit.action === 'correct');
}
