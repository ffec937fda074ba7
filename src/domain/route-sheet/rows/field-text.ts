import { isPlaceholder } from '@/domain/route-sheet/cells/cell-vocabulary';
import type { SheetColumn } from '@/domain/route-sheet/columns/sheet-columns';
import type { SheetField } from '@/domain/route-sheet/sheet-choices';
import type { SheetLayout } from '@/domain/route-sheet/sheet-layout';
import { getCellText, type SheetRow } from '@/domain/route-sheet/tables/sheet-table';

const COLUMN_SEPARATORS: Partial<Record<SheetField, string>> = {
  vehicle: ' · ',
  notes: '\n',
  tags: ', ',
};

/** Consecutive address parts that share a line: "Lindenweg 4", "01067 Dresden". */
const SPACED_ROLE_PAIRS = [
  'street houseNumber',
  'houseNumber street',
  'postalCode city',
  'region postalCode',
];

/** True when a full address, in the first column, already has `part` after its street. */
function includesPart(address: string, part: string): boolean {
  const commaIndex = address.indexOf(',');
  return (
    commaIndex >= 0 && `${address.slice(commaIndex).replaceAll(',', ' ')} `.includes(` ${part} `)
  );
}

function joinAddressParts(row: SheetRow, columns: readonly SheetColumn[]): string {
  const parts = columns
    // Shops put an apostrophe before a postal code, to keep its leading zero.
    .map(({ role, index }) => ({ role, text: getCellText(row, index).replace(/^'(?=\d)/, '') }))
    .filter(({ text }) => !isPlaceholder(text));
  const firstText = parts[0]?.text ?? '';
  return parts
    .filter(({ text }) => !includesPart(firstText, text))
    .map(({ role, text }, index, keptParts) => {
      const previousPart = keptParts[index - 1];
      if (!previousPart) return text;
      return SPACED_ROLE_PAIRS.includes(`${previousPart.role} ${role}`) ? ` ${text}` : `, ${text}`;
    })
    .join('');
}

/** Returns the text of `field` in `row`, joined from its columns. Empty when it has none. */
export function getFieldText(row: SheetRow, { mapping }: SheetLayout, field: SheetField): string {
  const columns = mapping[field];
  const firstColumn = columns[0];
  if (!firstColumn) return '';
  if (columns.length === 1) return getCellText(row, firstColumn.index);
  if (field === 'address') return joinAddressParts(row, columns);
  const texts = new Set(columns.map((column) => getCellText(row, column.index)).filter(Boolean));
  return [...texts].join(COLUMN_SEPARATORS[field] ?? ' ');
}

/** Returns the first text that `field` has in `rows`, or else in its first column. */
export function findSampleText(
  rows: readonly SheetRow[],
  layout: SheetLayout,
  field: SheetField,
): string | undefined {
  const sampleRow = rows.find((row) => getFieldText(row, layout, field) !== '');
  return sampleRow
    ? getFieldText(sampleRow, layout, field)
    : layout.mapping[field][0]?.sampleValues[0];
}
