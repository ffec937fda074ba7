import { escape } from 'es-toolkit/string';
import { strToU8, zipSync } from 'fflate';

type WorkbookCell = string | number | boolean | { error: string } | null;

const RELATIONSHIPS_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildCellXml(value: WorkbookCell, reference: string) {
  if (value === null) return '';
  if (typeof value === 'object') return `<c r="${reference}" t="e"><v>${value.error}</v></c>`;
  if (typeof value === 'string') {
    return `<c r="${reference}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
  }
  const type = typeof value === 'boolean' ? 'b' : 'n';
  return `<c r="${reference}" t="${type}"><v>${Number(value)}</v></c>`;
}

function buildWorksheetXml(rows: WorkbookCell[][]) {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((value, columnIndex) =>
      buildCellXml(value, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** Builds an XLSX file from the rows of each worksheet. A row has up to 26 cells. */
export function buildWorkbook(rowsByName: Record<string, WorkbookCell[][]>) {
  const names = Object.keys(rowsByName);
  const sheetsXml = names.map(
    (name, index) => `<sheet name="${escape(name)}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationshipsXml = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const worksheetParts = Object.values(rowsByName).map((rows, index) => [
    `xl/worksheets/sheet${index}.xml`,
    strToU8(buildWorksheetXml(rows)),
  ]);
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${RELATIONSHIPS_NAMESPACE}"><sheets>${sheetsXml.join('')}</sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships>${relationshipsXml.join('')}</Relationships>`,
      ),
      ...Object.fromEntries(worksheetParts),
    }),
  );
}
