import type { Page } from '@playwright/test';

import {
  clickButton,
  clickControl,
  failStorageWrites,
  fillField,
  locateControl,
  pickFile,
} from '@test/support/browser';
import { readSamplePlan } from '@test/support/builders';
import {
  generateSheetCsv,
  generateSheetRows,
  OPEN_WEIGHT_CSV,
  readSheetFixture,
} from '@test/support/route-sheet-samples';
import { buildWorkbook } from '@test/support/workbooks';

import type { Scene } from './scene';
import { largestPlan } from './scene-plans';

type Step = (page: Page) => Promise<unknown>;

const IMPORT_URL = '/import/route-sheet';
const PASTED_LIST =
  'Friday:\n1. The Net Loft, 7 Pier Road\n2. Dock Cafe - 1 Slip Lane\n3. 22 Harbour View, Westport';
const LONG_TEXT =
  'Wholesale cooperative of the northern harbour district and its outlying islands, east gate';
const LONGEST_TEXT_CSV = `Customer (${LONG_TEXT.replace(',', '')}),Address,Notes,Cargo,Qty,Unit weight (kg),Size (cm),Tags
"${LONG_TEXT}","${LONG_TEXT}","${LONG_TEXT}","${LONG_TEXT}",9999,50000,9999x9999x9999,"fragile, chilled, this side up"`;

const WIDE_CSV = `Stop${',Remark code'.repeat(79)}\nNet Loft${',A1'.repeat(79)}`;

const tuesdayPlan = readSamplePlan('tuesday');

function buildScene(name: string, ...steps: Step[]): Scene {
  return {
    name: `route-sheet-${name}`,
    url: IMPORT_URL,
    interact: async (page) => {
      for (const runStep of steps) await runStep(page);
    },
  };
}

function openFromPlan(record: typeof tuesdayPlan, scene: Scene): Scene {
  return { ...scene, plans: [record], url: `${IMPORT_URL}?planId=${record.plan.id}` };
}

function chooseFile(name: string, content: string | Buffer = readSheetFixture(name)): Step {
  return (page) => pickFile(page, 'Choose file', name, content);
}

function pressButtons(...names: (string | RegExp)[]): Step {
  return (page) => clickButton(page, ...names);
}

const pasteList: Step = async (page) => {
  await clickButton(page, 'Paste a list');
  await fillField(page, 'Stops in driving order', PASTED_LIST);
};

const scrollToStops: Step = (page) =>
  locateControl(page, 'heading', 'Stops').evaluate((heading) => heading.scrollIntoView());

const stallFileReads: Step = (page) =>
  page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => undefined);
  });

const chooseTypicalFile = chooseFile('harbour-friday.csv');
const chooseProblemFile = chooseFile('problem-rows.csv');
const chooseOpenWeightFile = chooseFile('friday.csv', OPEN_WEIGHT_CSV);
const chooseWorkbook = chooseFile(
  'week.xlsx',
  buildWorkbook({ Monday: generateSheetRows(12, 3), Tuesday: generateSheetRows(8, 2) }),
);
const openProblems = pressButtons('3 rows have a problem');

export const ROUTE_SHEET_SCENES: Scene[] = [
  buildScene('source'),
  buildScene('reading', stallFileReads, chooseTypicalFile),
  buildScene('refused-encoding', chooseFile('not-utf-8.csv')),
  buildScene('refused-no-rows', chooseFile('header-only.csv')),
  buildScene('refused-format', chooseFile('route.pdf', '%PDF')),
  buildScene('refused-quote', chooseFile('route.csv', 'Stop,Cargo\n"Net Loft,Oil')),
  buildScene('refused-workbook', chooseFile('route.xlsx', 'PK\u0003\u0004')),
  buildScene('refused-row-count', chooseFile('year.csv', generateSheetCsv(20_001, 1))),
  buildScene('paste-empty', pressButtons('Paste a list')),
  buildScene('paste-filled', pasteList),
  buildScene('paste-discard', pasteList, pressButtons('Back')),
  buildScene('paste-review', pasteList, pressButtons('Review stops')),
  buildScene('review', chooseTypicalFile),
  buildScene(
    'review-stops',
    chooseFile('clean.csv'),
    scrollToStops,
    pressButtons('Riverside Hotel'),
    scrollToStops,
  ),
  buildScene('review-vehicles', chooseFile('two-vehicles.csv')),
  buildScene('review-vehicles-stops', chooseFile('two-vehicles.csv'), scrollToStops),
  buildScene('review-split', chooseFile('friday.csv', generateSheetCsv(230, 2))),
  buildScene(
    'review-split-stops',
    chooseFile('friday.csv', generateSheetCsv(230, 2)),
    scrollToStops,
  ),
  buildScene('review-longest', chooseFile(`${LONG_TEXT}.csv`, LONGEST_TEXT_CSV)),
  buildScene(
    'review-longest-stops',
    chooseFile('long.csv', LONGEST_TEXT_CSV),
    scrollToStops,
    pressButtons(/^1 item/),
    scrollToStops,
  ),
  buildScene(
    'review-save-failed',
    chooseTypicalFile,
    failStorageWrites,
    pressButtons('Create plan'),
  ),
  buildScene('question-weight', chooseOpenWeightFile, pressButtons('Create plan')),
  buildScene('question-answered', chooseOpenWeightFile, (page) =>
    clickControl(page, 'radio', 'For the whole row'),
  ),
  buildScene('question-separator', chooseFile('yard.csv', 'Stop;Cargo;kg\nEast Yard;Tiles;1,250')),
  buildScene('question-columns', chooseFile('no-header.tsv')),
  buildScene('question-stop-column', chooseFile('stock.csv', 'Cargo,Qty\nTiles,2')),
  buildScene('picker-column', chooseTypicalFile, pressButtons('Quantity')),
  buildScene('picker-columns', chooseTypicalFile, pressButtons('Address')),
  buildScene('picker-many-columns', chooseFile('orders.csv', WIDE_CSV), pressButtons('Stop')),
  buildScene('picker-field', chooseTypicalFile, pressButtons('Add a column')),
  buildScene('picker-unit', chooseTypicalFile, pressButtons('Weights in')),
  buildScene('picker-header-row', chooseTypicalFile, pressButtons('Header row')),
  buildScene('picker-worksheet', chooseWorkbook, pressButtons('Reading “Monday”')),
  buildScene('problems-notice', chooseProblemFile),
  buildScene('problems', chooseProblemFile, openProblems),
  buildScene('problems-correction', chooseProblemFile, openProblems, pressButtons('Correct row 3')),
  buildScene(
    'problems-resolved',
    chooseProblemFile,
    openProblems,
    pressButtons('Correct row 3'),
    (page) => fillField(page, 'Unit weight (kg)', '40'),
    pressButtons('Save', 'Skip 2 rows'),
  ),
  buildScene('skipped', chooseTypicalFile, pressButtons('2 rows skipped', 'Include row 2')),
  openFromPlan(tuesdayPlan, buildScene('append', chooseTypicalFile)),
  openFromPlan(
    tuesdayPlan,
    buildScene('append-existing-stops', chooseFile('clean.csv'), scrollToStops),
  ),
  openFromPlan(
    tuesdayPlan,
    buildScene('append-picker', chooseFile('two-vehicles.csv'), pressButtons('Add to')),
  ),
  openFromPlan(largestPlan, buildScene('append-full', chooseTypicalFile)),
];
