import { expect, type Page } from '@playwright/test';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';
import { truncateText } from '@/domain/text';
import { renderDeliverySheet } from '@/ui/documents/delivery-sheet';
import { renderLoadSheet } from '@/ui/documents/load-sheet';
import { A4, getContentSize, LETTER } from '@/ui/documents/paper';
import { clickButton, launchApp, test } from '@test/support/browser';
import { buildPlanRecord } from '@test/support/builders';
import { SHEET_OPTIONS } from '@test/support/sheets';

import { finishedPlan, largestPlan, longestTextPlan, tuesdayPlan } from './scenes/scene-plans';

/** Every text repeats `phrase`, and grows from stop to stop up to its limit. */
function buildPhrasePlan(phrase: string) {
  const stopCount = 20;
  const repeatPhrase = (length: number) => truncateText(phrase.repeat(length), length);
  const stops = Array.from({ length: stopCount }, (_, index) => {
    const name = repeatPhrase((MAX_NAME_LENGTH * (index + 1)) / stopCount);
    const text = repeatPhrase((MAX_TEXT_LENGTH * (index + 1)) / stopCount);
    const items = [{ label: name }, { label: name, fragile: true, tags: [name] }, {}];
    return { name, address: text, notes: text, items };
  });
  const name = repeatPhrase(MAX_NAME_LENGTH);
  return buildPlanRecord({ name, vehicle: name, notes: repeatPhrase(MAX_TEXT_LENGTH), stops });
}

const LAYOUT_PLANS = {
  'a finished route': finishedPlan,
  '500 items': largestPlan,
  'the longest texts': longestTextPlan,
  'capital letters': buildPhrasePlan('WAREHOUSE GOODS DOCK-04 MWQ0099887766554433 '),
  'Cyrillic text': buildPhrasePlan('ЖЁЛТЫЕ ящики между шкафами '),
  'right-to-left text': buildPhrasePlan('רחוב הנמל 3 شارع الميناء '),
  'CJK text': buildPhrasePlan('東京商店の倉庫、裏口へ。'),
  emoji: buildPhrasePlan('🍵📦🚚'),
};

function measureTallestPage(page: Page) {
  return page
    .locator('.page-content')
    .evaluateAll((contents) => Math.max(...contents.map((content) => content.clientHeight)));
}

function findOverflowingCells(page: Page) {
  return page
    .locator('.cell')
    .evaluateAll((cells) =>
      cells.filter((cell) => cell.scrollWidth > cell.clientWidth).map((cell) => cell.textContent),
    );
}

async function countPdfPages(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

for (const [kind, renderSheet] of Object.entries({
  load: renderLoadSheet,
  delivery: renderDeliverySheet,
})) {
  for (const paper of [A4, LETTER]) {
    for (const [description, record] of Object.entries(LAYOUT_PLANS)) {
      test(`the ${kind} sheet fits ${description} on its ${paper.name} pages`, async ({ page }) => {
        await page.setContent(renderSheet(record, { ...SHEET_OPTIONS, paper }));

        expect(await countPdfPages(page)).toBe(await page.locator('.page').count());
        expect(await measureTallestPage(page)).toBe(getContentSize(paper).height);
        expect(await findOverflowingCells(page)).toEqual([]);
      });
    }
  }
}

test('the preview prints the load sheet in Archivo', async ({ page }) => {
  await launchApp(page, { plans: [tuesdayPlan], url: '/plan/tuesday/share' });

  await page.getByRole('group', { name: 'Load sheet' }).getByLabel('Print').click();

  const sheet = page.frameLocator('#print-frame').locator('body');
  await expect(sheet).toContainText('Compost bags');
  const fontStatuses = await sheet.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  );
  expect(fontStatuses).toEqual(['loaded', 'loaded']);
});

for (const [buttonName, expectedFileName] of Object.entries({
  'Send to another phone': 'Tuesday-route-plan.json',
  'Export spreadsheet': 'Tuesday-route-cargo.csv',
})) {
  test(`"${buttonName}" downloads a file in the preview`, async ({ page }) => {
    await launchApp(page, { plans: [tuesdayPlan], url: '/plan/tuesday/share' });
    const download = page.waitForEvent('download');

    await clickButton(page, buttonName);

    expect((await download).suggestedFilename()).toBe(expectedFileName);
  });
}
