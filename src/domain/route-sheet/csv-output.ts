import { unparse } from 'papaparse';

import { escapeFormula } from './cell-text';

/** Without it, Excel decodes a CSV file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Formats `rows` as a file that a spreadsheet program opens without evaluating any cell. */
export function formatCsv(rows: readonly (readonly string[])[]): string {
  return `${BYTE_ORDER_MARK}${unparse(rows.map((row) => row.map(escapeFormula)))}\r\n`;
}
