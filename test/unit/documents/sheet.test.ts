import { FULL_DISCLAIMER } from '@/ui/disclaimers';
import { renderDeliverySheet } from '@/ui/documents/delivery-sheet';
import { renderLoadSheet } from '@/ui/documents/load-sheet';
import { buildPlanRecord, readSamplePlan } from '@test/support/builders';
import { readPageTexts, readSheetText, SHEET_OPTIONS } from '@test/support/sheets';

const MARKUP_TEXT = '</title><b class="x">tea</b>';

const markupPlan = buildPlanRecord({
  name: MARKUP_TEXT,
  vehicle: MARKUP_TEXT,
  notes: MARKUP_TEXT,
  stops: [
    {
      name: MARKUP_TEXT,
      address: MARKUP_TEXT,
      notes: MARKUP_TEXT,
      items: [
        {
          label: MARKUP_TEXT,
          tags: [MARKUP_TEXT],
          deliveryException: {
            reason: 'refused',
            affectedQuantity: 1,
            remainsOnBoard: true,
            note: MARKUP_TEXT,
          },
        },
      ],
    },
  ],
});

const largestPlan = buildPlanRecord({
  name: 'City round',
  stops: Array.from({ length: 100 }, (_, stopIndex) => ({
    items: [1, 2, 3, 4, 5].map((itemNumber) => ({ label: `Parcel-${stopIndex}-${itemNumber}` })),
  })),
});

describe.each([
  ['load sheet', renderLoadSheet],
  ['delivery sheet', renderDeliverySheet],
])('the %s', (_name, renderSheet) => {
  it('escapes the text of every field', () => {
    const sheetHtml = renderSheet(markupPlan, SHEET_OPTIONS);

    expect(sheetHtml).toContain('&lt;b class=&quot;x&quot;&gt;tea');
    expect(sheetHtml).not.toContain('<b ');
  });

  it('references only its embedded fonts', () => {
    const { regular, semiBold } = SHEET_OPTIONS.fonts;

    const sheetHtml = renderSheet(readSamplePlan('tuesday'), SHEET_OPTIONS);

    expect(sheetHtml.match(/url\(.*?\)|\s(src|href)=|@import/g)).toEqual([
      `url("${regular}")`,
      `url("${semiBold}")`,
    ]);
  });

  it('states the vehicle, the date and the totals', () => {
    const text = readSheetText(renderSheet(readSamplePlan('tuesday'), SHEET_OPTIONS));

    expect(text).toContain(
      'Printed Jan 5, 2027, 6:40 AM Vehicle Van 2 Stops 5 Items 14 Pieces 65 Weight 742 kg',
    );
  });

  it('prints weights in the chosen units', () => {
    const sheetHtml = renderSheet(readSamplePlan('tuesday'), {
      ...SHEET_OPTIONS,
      unitSystem: 'imperial',
    });

    expect(readSheetText(sheetHtml)).toContain('1,635.83 lb');
    expect(readSheetText(sheetHtml)).not.toContain(' kg');
  });

  it('lists each of 500 items once', () => {
    const labels = readSheetText(renderSheet(largestPlan, SHEET_OPTIONS)).match(/Parcel-\S+/g);

    expect(labels?.sort()).toEqual(largestPlan.cargo.map((item) => item.label).sort());
  });

  it('puts the plan, the table header, the disclaimer and a page number on every page', () => {
    const pageTexts = readPageTexts(renderSheet(largestPlan, SHEET_OPTIONS));

    expect(pageTexts.length).toBeGreaterThan(1);
    pageTexts.forEach((text, index) => {
      expect(text).toMatch(/^City round .* No\. Cargo Qty Weight Handling/);
      expect(text).toContain(`${FULL_DISCLAIMER} Page ${index + 1} of ${pageTexts.length}`);
    });
  });
});
