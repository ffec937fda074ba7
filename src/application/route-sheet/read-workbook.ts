import { sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { yieldToEventLoop, type ProgressListener } from '@/application/batches';
import {
  assertRowCount,
  BYTES_PER_MEGABYTE,
  MAX_UNPACKED_MEGABYTES,
  SheetError,
} from '@/domain/route-sheet/sheet-error';
import {
  createSheetRow,
  type Cell,
  type SheetTable,
} from '@/domain/route-sheet/tables/sheet-table';

/** Excel keeps 15 significant digits; any beyond them are binary rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** Excel's day 0, which a cell with only a time has. */
const TIME_ONLY_DAY = '1899-12-30';
const ERROR_CELL_TYPE = / t="e"(?=[ >/])/g;
const XML_PART = /\.xml(\.rels)?$/;
const WORKSHEET_PART = /worksheets\/[^/]+\.xml$/;

/** Checks the sizes in the archive's directory before it inflates anything. */
function unpackXmlParts(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    const message = `unpackedBytes=${unpackedBytes} exceeds ${MAX_UNPACKED_MEGABYTES} MB`;
    throw new SheetError('unpacked-too-large', message);
  }
  return unzipSync(bytes, { filter: ({ name }) => XML_PART.test(name) });
}

/** Counts the rows that have a value, in a fraction of the time that parsing them takes. */
function countFilledRows(parts: Unzipped): number {
  const worksheets = Object.entries(parts).filter(([name]) => WORKSHEET_PART.test(name));
  return sumBy(worksheets, ([, xmlBytes]) => {
    const rowFragments = strFromU8(xmlBytes, true).split('row>');
    return rowFragments.filter((fragment) => /[<:](v|t)\b[^<>]*>[^<]/.test(fragment)).length;
  });
}

/** The library reads an error such as #N/A as an empty cell. As text, it makes its row invalid. */
function retypeErrorCells(xmlBytes: Uint8Array): Uint8Array {
  const xml = strFromU8(xmlBytes, true);
  const retypedXml = xml.replace(ERROR_CELL_TYPE, ' t="str"');
  return retypedXml === xml ? xmlBytes : strToU8(retypedXml, true);
}

/** "2027-01-08", "10:30" or "2027-01-08 10:30". Empty for an invalid date. */
function formatDateCell(date: Date): string {
  if (Number.isNaN(date.getTime())) return '';
  const [day, time] = date.toISOString().slice(0, 16).split('T');
  return [day !== TIME_ONLY_DAY && day, time !== '00:00' && time].filter(Boolean).join(' ');
}

function convertCell(value: CellValue | null): Cell {
  if (typeof value === 'number') return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  if (value instanceof Date) return formatDateCell(value);
  return String(value ?? '');
}

async function parseWorkbook(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<SheetTable[]> {
  const parts = unpackXmlParts(bytes);
  assertRowCount(countFilledRows(parts));
  onProgress?.(0.3);
  await yieldToEventLoop();

  // The library inflates a large part in a Worker, which Hermes lacks, so it gets an uncompressed
  // archive. It gets bytes, because React Native's Blob has no `arrayBuffer`.
  const worksheets = await readXlsxFile(zipSync(mapValues(parts, retypeErrorCells), { level: 0 }));
  return worksheets
    .map(({ sheet, data }): SheetTable => ({
      name: sheet,
      format: 'worksheet',
      rows: data.flatMap(
        (values, index) => createSheetRow(index + 1, values.map(convertCell)) ?? [],
      ),
    }))
    .filter((table) => table.rows.length > 0);
}

/** Returns the worksheets of an XLSX file that have a value. */
export function readWorkbook(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<SheetTable[]> {
  return parseWorkbook(bytes, onProgress).catch((error: unknown) => {
    throw error instanceof SheetError
      ? error
      : new SheetError('unreadable-workbook', String(error));
  });
}
