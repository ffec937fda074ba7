import { parse, unparse } from 'papaparse';

import { createDraftRecord } from '@/domain/route-sheet/drafts/draft-records';
import { sumDraftTotals } from '@/domain/route-sheet/drafts/plan-drafts';
import { formatLineWeight } from '@/ui/format/cargo';
import { createEditContext, listLoadingLabels, readSamplePlan } from '@test/support/builders';
import {
  getSkipReasons,
  listDraftItems,
  listDraftStops,
  listRowIssues,
  reviewContent,
} from '@test/support/route-sheet-reading';
import { readSheetFixture } from '@test/support/route-sheet-samples';

function reviewFixture(fileName: string) {
  return reviewContent(readSheetFixture(fileName));
}

function changeDelimiter(text: string, delimiter: string) {
  return unparse(parse(text, { skipEmptyLines: true }).data, { delimiter });
}

const VARIANTS: Record<string, (text: string) => string> = {
  'as it is': (text) => text,
  'with semicolons': (text) => changeDelimiter(text, ';'),
  'with commas': (text) => changeDelimiter(text, ','),
  'with tabs': (text) => changeDelimiter(text, '\t'),
  'in upper case': (text) => text.toUpperCase(),
  'with CRLF line ends': (text) => text.replace(/\r?\n/g, '\r\n'),
  'with CR line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'with empty rows': (text) => text.replaceAll('\n', '\n\n'),
  'below a title': (text) => `Deliveries for Friday\n\n${text}`,
};

describe.each([
  ['clean.csv', 5, 14, 742],
  ['title-and-totals.csv', 2, 3, 40.5],
  ['semicolon-decimal-comma.csv', 2, 3, 1363],
  ['pounds-and-inches.csv', 2, 2, 589.67],
  ['two-vehicles.csv', 4, 4, 55],
  ['shop-orders.csv', 2, 3, 0],
  ['one-name-many-addresses.csv', 3, 0, 0],
  ['no-header.tsv', 2, 0, 0],
  ['problem-rows.csv', 2, 1, 55.2],
])('%s', (fileName, stopCount, itemCount, weightKg) => {
  it.each(Object.entries(VARIANTS))('gives its totals %s', async (_name, rewriteText) => {
    const review = await reviewContent(rewriteText(readSheetFixture(fileName).toString()));

    expect(sumDraftTotals(review.drafts)).toEqual({
      stopCount,
      itemCount,
      totalWeightKg: expect.closeTo(weightKg),
    });
  });
});

it('gives clean.csv the loading order of "Tuesday route"', async () => {
  const { drafts } = await reviewFixture('clean.csv');

  const labels = drafts.flatMap((draft) =>
    listLoadingLabels(createDraftRecord(draft, createEditContext())),
  );

  expect(labels).toEqual(listLoadingLabels(readSamplePlan('tuesday')));
});

it('has nothing to ask or report about clean.csv', async () => {
  expect(await reviewFixture('clean.csv')).toMatchObject({
    questions: [],
    warnings: [],
    flaggedRows: [],
  });
});

it('keeps the leading zeros of a reference that becomes the label', async () => {
  const items = listDraftItems(await reviewFixture('title-and-totals.csv'));

  expect(items.map((item) => item.label)).toEqual(['00417', '00419', '00418']);
});

it('names a stop after its street when the sheet has no name', async () => {
  const [stop] = listDraftStops(await reviewFixture('semicolon-decimal-comma.csv'));

  expect(stop).toMatchObject({ name: 'Lindenweg 4', address: 'Lindenweg 4, 01067 Beispielstadt' });
});

it('stores pounds precisely enough to show them again', async () => {
  const items = listDraftItems(await reviewFixture('pounds-and-inches.csv'));

  expect(items.map((item) => formatLineWeight(item, 'imperial'))).toEqual(['1,200 lb', '100 lb']);
});

it('makes one plan per vehicle, with its stops in numeric order', async () => {
  const { drafts } = await reviewFixture('two-vehicles.csv');

  expect(drafts.map(({ vehicle, stops }) => [vehicle, ...stops.map((stop) => stop.name)])).toEqual([
    ['Van 1', '10 Yew Row', '20 Ash Row', '30 Elm Row'],
    ['Van 2', '8 Fir Close'],
  ]);
});

it('lists depot and pickup rows as skipped', async () => {
  expect(getSkipReasons(await reviewFixture('two-vehicles.csv'))).toEqual({
    2: 'depot',
    7: 'pickup',
  });
});

it('asks to confirm the columns of a sheet without a header', async () => {
  const { questions } = await reviewFixture('no-header.tsv');

  expect(questions).toEqual([{ kind: 'columns', isAnswered: false }]);
});

it('names the row, the field and the cause of each problem', async () => {
  expect(listRowIssues(await reviewFixture('problem-rows.csv'))).toEqual([
    { rowNumber: 3, field: 'weight', message: 'Must be a number' },
    { rowNumber: 4, field: 'quantity', message: 'Must be a whole number from 1 to 9,999' },
    { rowNumber: 5, field: 'weight', message: 'Must be from 0 to 50,000 kg' },
  ]);
});
