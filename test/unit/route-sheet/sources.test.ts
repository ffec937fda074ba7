import { zipSync } from 'fflate';

import { readSheetFile } from '@/application/route-sheet/read-sheet-source';
import { buildPickedFile } from '@test/support/fake-files';
import {
  listDraftItems,
  listDraftStopNames,
  listDraftStops,
  listRowIssues,
  reviewContent,
  reviewLines,
} from '@test/support/route-sheet-reading';
import {
  generateSheetCsv,
  generateSheetRows,
  readSheetFixture,
} from '@test/support/route-sheet-samples';
import { buildWorkbook } from '@test/support/workbooks';

describe('a list', () => {
  it.each([
    ['Net Loft', 'Net Loft', null],
    ['1. Net Loft, 7 Pier Road, Eastport', 'Net Loft', '7 Pier Road, Eastport'],
    ['• Pier 39 Cafe - 7 Pier Road', 'Pier 39 Cafe', '7 Pier Road'],
    ['7 Pier Road, Eastport', '7 Pier Road', '7 Pier Road, Eastport'],
    ['Lindenweg 4, 01067 Dresden', 'Lindenweg 4', 'Lindenweg 4, 01067 Dresden'],
    ['12, rue du Port, Brest', '12, rue du Port', '12, rue du Port, Brest'],
  ])('reads the line "%s"', async (line, name, address) => {
    const review = await reviewLines(line, 'Dock Cafe');

    expect(listDraftStops(review)).toMatchObject([{ name, address }, { name: 'Dock Cafe' }]);
  });

  it('skips a line that introduces the list', async () => {
    expect(listDraftStopNames(await reviewLines('For tomorrow:', 'Net Loft'))).toEqual([
      'Net Loft',
    ]);
  });

  it('does not take a later line for the header because it is a header word', async () => {
    const review = await reviewLines('Bakery', 'Hotel', 'School', 'Pharmacy');

    expect(listDraftStopNames(review)).toEqual(['Bakery', 'Hotel', 'School', 'Pharmacy']);
  });
});

describe('delimited text', () => {
  it('reads quotes and line breaks inside a cell', async () => {
    const review = await reviewLines('Stop,Notes', 'Cafe,"Ring ""twice"",', 'then wait"');

    expect(listDraftStops(review)).toMatchObject([{ notes: 'Ring "twice",\nthen wait' }]);
  });

  it('reads a quoted cell after a comma and a space', async () => {
    const review = await reviewLines('Stop, Address, Cargo', 'Cafe, "1 Slip Lane, Eastport", Oil');

    expect(listDraftStops(review)).toMatchObject([{ address: '1 Slip Lane, Eastport' }]);
  });

  it('finds the header below a row of labelled values', async () => {
    const review = await reviewLines(
      'Driver:,Ana,Vehicle:,Transit,Route:,North',
      'Name,Address',
      'Cafe,1 Slip Lane',
    );

    expect(listDraftStopNames(review)).toEqual(['Cafe']);
  });

  it('counts titles and empty rows in row numbers', async () => {
    const review = await reviewLines('Friday', '', 'Stop,Cargo,Qty', '', 'Cafe,Oil,many');

    expect(listRowIssues(review)).toMatchObject([{ rowNumber: 5 }]);
  });
});

describe('a workbook', () => {
  it('is read from the worksheet that has the route', async () => {
    const workbook = buildWorkbook({
      Help: [['Fill in the next sheet']],
      Route: generateSheetRows(2, 1),
    });

    expect(listDraftStopNames(await reviewContent(workbook))).toEqual(['Customer 1', 'Customer 2']);
  });

  it('has numbers and booleans that need no question', async () => {
    const workbook = buildWorkbook({
      Route: [
        ['Stop', 'kg', 'Fragile'],
        ['Cafe', 1.125, true],
      ],
    });

    const review = await reviewContent(workbook);

    expect(listDraftItems(review)).toMatchObject([{ unitWeightKg: 1.125, fragile: true }]);
    expect(review.questions).toEqual([]);
  });

  it('reports a weight whose formula failed', async () => {
    const workbook = buildWorkbook({
      Route: [
        ['Stop', 'kg'],
        ['Café', { error: '#N/A' }],
      ],
    });

    const review = await reviewContent(workbook);

    expect(listRowIssues(review)).toEqual([
      { rowNumber: 2, field: 'weight', message: 'Must be a number' },
    ]);
    expect(listDraftStopNames(review)).toEqual(['Café']);
  });

  it('is read when its worksheet has more than 512 KB of XML', async () => {
    const review = await reviewContent(buildWorkbook({ Route: generateSheetRows(100, 30) }));

    expect(listDraftItems(review)).toHaveLength(3000);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', 'no-rows', () => ''],
    ['a header without rows', 'no-rows', () => readSheetFixture('header-only.csv')],
    ['a legacy code page', 'not-utf-8', () => readSheetFixture('not-utf-8.csv')],
    ['UTF-16', 'not-utf-8', () => Buffer.from('Stop\nCafe', 'utf16le')],
    ['a backup', 'backup-file', () => '{"format":"cargo-plan-backup"}'],
    ['a web page', 'unsupported-format', () => '<!doctype html><table></table>'],
    ['an .xls file', 'legacy-workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    [
      'a truncated workbook',
      'unreadable-workbook',
      () => buildWorkbook({ Route: [['Stop']] }).subarray(0, 99),
    ],
    ['301 columns', 'too-many-columns', () => `Stop${',x'.repeat(300)}`],
    ['20,001 rows of text', 'too-many-rows', () => generateSheetCsv(20_001, 1)],
    [
      '20,001 rows in a workbook',
      'too-many-rows',
      () => buildWorkbook({ Route: Array(20_002).fill(['Cafe']) }),
    ],
  ])('refuses %s', async (_name, code, buildContent) => {
    await expect(reviewContent(buildContent())).rejects.toMatchObject({ code });
  });

  it('accepts 20,000 rows', async () => {
    const { tables } = await readSheetFile(buildPickedFile(generateSheetCsv(20_000, 1)));

    expect(tables[0]?.rows).toHaveLength(20_001);
  });

  it('refuses a workbook by the unpacked size that its directory states', async () => {
    const archive = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(1) }, { level: 0 }));
    const sizeOffset = archive.indexOf('PK\u0001\u0002') + 24;
    archive.writeUInt32LE(50 * 1024 * 1024 + 1, sizeOffset);

    await expect(reviewContent(archive)).rejects.toMatchObject({ code: 'unpacked-too-large' });
  });

  it('refuses a file over 10 MB without reading it', async () => {
    const file = buildPickedFile('', { sizeBytes: 10 * 1024 * 1024 + 1, readBytes: jest.fn() });

    await expect(readSheetFile(file)).rejects.toMatchObject({ code: 'file-too-large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('names the row of a quote that is never closed', async () => {
    const result = reviewLines('Stop,Cargo', 'Cafe,Oil', 'Inn,"Ice', 'Loft,Cups');

    await expect(result).rejects.toMatchObject({ code: 'unbalanced-quote', rowNumber: 3 });
  });
});
