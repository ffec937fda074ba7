import { markAllLoaded, markItemNotLoaded } from '@/domain/edits/checklist-edits';
import { setPlanFields } from '@/domain/edits/plan-edits';
import type { PlanRecord } from '@/domain/model';
import { renderLoadSheet } from '@/ui/documents/load-sheet';
import {
  buildPlanRecord,
  buildThreeStopPlan,
  getItem,
  readSamplePlan,
} from '@test/support/builders';
import { readSheetText, SHEET_OPTIONS } from '@test/support/sheets';

function renderText(record: PlanRecord) {
  return readSheetText(renderLoadSheet(record, SHEET_OPTIONS));
}

describe('renderLoadSheet', () => {
  it('lists the cargo in loading order with its quantity, weight and stop', () => {
    expect(renderText(buildThreeStopPlan())).toContain(
      '[ ] 1 Box C 1 10 kg 3 C [ ] 2 Box B 1 10 kg 2 B [ ] 3 Box A 1 10 kg 1 A',
    );
  });

  it('says how to handle an item', () => {
    const item = { fragile: true, lengthCm: 60, widthCm: 40, heightCm: 15, tags: ['chilled'] };

    expect(renderText(buildPlanRecord({ stops: [{ items: [item] }] }))).toContain(
      'Fragile 60 × 40 × 15 cm chilled',
    );
  });

  it('prints tags that are too long for their column below the row', () => {
    const tags = ['keep upright at all times', 'do not stack anything on top'];

    expect(renderText(buildPlanRecord({ stops: [{ name: 'A', items: [{ tags }] }] }))).toContain(
      `10 kg 1 A ${tags.join(', ')}`,
    );
  });

  it('warns on the blocked row only', () => {
    const rows = renderText(readSamplePlan('custom')).split('[ ]');

    expect(rows.filter((row) => row.includes('Behind 1 item for a later stop'))).toEqual([
      expect.stringContaining('Piano'),
    ]);
  });

  it('warns that a custom order may be outdated', () => {
    const record = setPlanFields(readSamplePlan('custom'), { orderOutdated: true });

    expect(renderText(record)).toContain('Order may be outdated');
  });

  it('ticks a loaded item', () => {
    expect(renderText(markAllLoaded(buildThreeStopPlan()))).toContain('[check] 1 Box C');
  });

  it('crosses out an item that was not loaded, and says why', () => {
    const plan = buildThreeStopPlan();

    const record = markItemNotLoaded(plan, getItem(plan, 'Box B').id, 'did-not-fit');

    expect(renderText(record)).toContain('[cross] 2 Box B 1 10 kg 2 B Not loaded: did not fit');
  });
});
