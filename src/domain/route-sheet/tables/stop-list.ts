import { assertRowCount } from '@/domain/route-sheet/sheet-error';

import { createSheetRow, type SheetTable } from './sheet-table';

const LIST_MARKER = /^(?:[-–—*]\s+|[•·]\s*|(?:stop\s*)?\d{1,3}\s*[.):]\s+|\d{1,3}\s+[-–—]\s+)/i;
const ENCLOSING_QUOTES = /^"([^"]*)"$/;
const NAME_AND_ADDRESS = /^(.+?)(\s[-–—]\s|:\s|,\s*)(.+)$/;
const LEADING_HOUSE_NUMBER = /^\d+\w?\s/;

/** "Net Loft, 7 Pier Road" has a name and an address; "7 Pier Road, Eastport" only an address. */
function splitLine(line: string): [name: string, address: string] {
  const text = line.trim().replace(ENCLOSING_QUOTES, '$1').replace(LIST_MARKER, '');
  if (LEADING_HOUSE_NUMBER.test(text)) return ['', text];
  const [, name = text, separator = '', address = ''] = NAME_AND_ADDRESS.exec(text) ?? [];
  const startsWithStreet = separator.startsWith(',') && /\d/.test(name);
  return startsWithStreet ? ['', text] : [name, address];
}

/** Reads one stop per line, as in a message. */
export function parseStopList(text: string): SheetTable {
  const lines = text.split('\n');
  assertRowCount(lines.filter((line) => line.trim() !== '').length);
  const rows = lines.flatMap((line, index) => createSheetRow(index + 1, splitLine(line)) ?? []);
  return { name: '', format: 'list', rows };
}
