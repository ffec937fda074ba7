import { maxBy } from 'es-toolkit/array';

import {
  buildHeaderSignature,
  countKnownHeaders,
  findHeaderRow,
  listHeaderCandidates,
} from './headers/header-row';
import { NO_CHOICES, type RememberedChoices, type SheetSelection } from './sheet-choices';
import { MAX_ROW_COUNT, SheetError } from './sheet-error';
import type { SheetRow, SheetTable } from './tables/sheet-table';

function findRemembered(
  headerRow: SheetRow | null,
  history: readonly RememberedChoices[],
): RememberedChoices | undefined {
  if (!headerRow || history.length === 0) return undefined;
  const headerSignature = buildHeaderSignature(headerRow);
  return history.find((entry) => entry.headerSignature === headerSignature);
}

export function listDataRows({ table, headerRow }: SheetSelection): SheetRow[] {
  return table.rows.filter((row) => row.rowNumber > (headerRow?.rowNumber ?? 0));
}

/** Starts from the choices that are remembered for `headerRow`, if any. */
export function selectHeaderRow(
  table: SheetTable,
  headerRow: SheetRow | null,
  history: readonly RememberedChoices[],
): SheetSelection {
  const choices = findRemembered(headerRow, history)?.choices ?? NO_CHOICES;
  return { table, headerRow, choices, rowEdits: new Map() };
}

export function selectTable(
  table: SheetTable,
  history: readonly RememberedChoices[],
): SheetSelection {
  const rememberedRow = listHeaderCandidates(table).find((row) => findRemembered(row, history));
  return selectHeaderRow(table, rememberedRow ?? findHeaderRow(table), history);
}

/** The number of known headers. Without any, a fraction that grows with the number of rows. */
function scoreSelection({ table, headerRow }: SheetSelection): number {
  return (headerRow && countKnownHeaders(headerRow)) || table.rows.length / (2 * MAX_ROW_COUNT);
}

/** Prefers the worksheet that was imported before, then the one with the most known headers. */
export function suggestSelection(
  tables: readonly SheetTable[],
  history: readonly RememberedChoices[],
): SheetSelection {
  const selections = tables
    .map((table) => selectTable(table, history))
    .filter((selection) => listDataRows(selection).length > 0);
  const selection =
    selections.find(
      ({ table, headerRow }) => findRemembered(headerRow, history)?.tableName === table.name,
    ) ?? maxBy(selections, scoreSelection);
  if (!selection) throw new SheetError('no-rows', `No data row in tableCount=${tables.length}`);
  return selection;
}
