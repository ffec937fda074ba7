import { countBy, maxBy } from 'es-toolkit/array';
import { parse } from 'papaparse';

import {
  countKnownHeaders,
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
} from '@/domain/route-sheet/headers/header-row';
import { assertRowCount, SheetError } from '@/domain/route-sheet/sheet-error';

import { createSheetRow, type SheetRow, type SheetTable } from './sheet-table';
import { parseStopList } from './stop-list';

/** In order of preference. Those with a space let a quoted cell follow that space. */
const DELIMITERS = ['\t', ';', ',', '|', '; ', ', '];
const SAMPLE_LENGTH = 30_000;

interface DelimiterFit {
  delimiter: string;
  knownHeaderCount: number;
  /** The share of rows that have the most frequent number of cells, if that is more than one. */
  regularRowShare: number;
}

function measureFit(sample: string, delimiter: string): DelimiterFit {
  const { data } = parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
  const rows = data.flatMap((cells, index) => createSheetRow(index + 1, cells) ?? []);
  const headerRow = findHeaderRow({ name: '', format: 'delimited', rows });
  const splitRows = data.filter((cells) => cells.length > 1);
  const rowCounts = Object.values(countBy(splitRows, (cells) => cells.length));
  return {
    delimiter,
    knownHeaderCount: headerRow ? countKnownHeaders(headerRow) : 0,
    regularRowShare: Math.max(0, ...rowCounts) / Math.max(1, data.length),
  };
}

/**
 * Returns null for text that has no columns. The parser's own guess counts cells only, so a title
 * or decimal commas mislead it; here the delimiter that reveals a header row wins.
 */
function findDelimiter(text: string): string | null {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split('\n')
    .filter((line) => /[^\s,;]/.test(line))
    .slice(0, HEADER_SEARCH_ROW_COUNT);
  const sample = lines.join('\n');
  const fits = DELIMITERS.filter(
    (delimiter) => delimiter === ',' || sample.includes(delimiter),
  ).map((delimiter) => measureFit(sample, delimiter));
  const bestFit = maxBy(fits, (fit) => 2 * fit.knownHeaderCount + fit.regularRowShare);
  if (!bestFit) return null;
  if (bestFit.knownHeaderCount > 0) return bestFit.delimiter;

  const hasOnlyProseCommas = bestFit.delimiter.startsWith(',') && !/,\S/.test(sample);
  return hasOnlyProseCommas || bestFit.regularRowShare < 1 / 3 ? null : bestFit.delimiter;
}

function parseDelimitedText(text: string, delimiter: string): SheetTable {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors: [error] }) => {
      rowNumber += 1;
      // After an unbalanced quote, the parser merges the following rows into one cell.
      if (error) throw new SheetError('unbalanced-quote', error.message, rowNumber);
      const row = createSheetRow(rowNumber, data);
      if (row) rows.push(row);
      assertRowCount(rows.length);
    },
  });
  return { name: '', format: 'delimited', delimiter, rows };
}

/** Reads CSV, TSV, cells copied from a spreadsheet, or a list with one stop per line. */
export function parseSheetText(rawText: string): SheetTable {
  // Every row then ends in LF. The CR of a CRLF is trimmed with the row's last cell.
  const text = rawText.replace(/\r(?!\n)/g, '\n');
  const delimiter = findDelimiter(text);
  return delimiter === null ? parseStopList(text) : parseDelimitedText(text, delimiter);
}
