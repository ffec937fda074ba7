import type { DeliveryException, PlanRecord } from '@/domain/model';
import { renderDeliverySheet } from '@/ui/documents/delivery-sheet';
import { finishedPlan, loadedPlan, tuesdayPlan } from '@test/e2e/scenes/scene-plans';
import { buildPlanRecord, readSamplePlan, type StopFields } from '@test/support/builders';
import { readPageTexts, readSheetText, SHEET_OPTIONS } from '@test/support/sheets';

function renderText(record: PlanRecord) {
  return readSheetText(renderDeliverySheet(record, SHEET_OPTIONS));
}

function renderStopText(stop: StopFields) {
  return renderText(buildPlanRecord({ stops: [stop] }));
}

describe('renderDeliverySheet', () => {
  it('heads a stop with its address, totals, signature line and notes', () => {
    expect(renderText(tuesdayPlan)).toContain(
      '2 Riverside Hotel 2 Quay Street, service yard 4 items · 158 kg Received by Ring at the kitchen door',
    );
  });

  it('lists the stops in driving order, and their items from the door inwards', () => {
    expect(renderText(tuesdayPlan)).toMatch(
      /1 Corner Bakery .* 14 Egg trays .* 13 Butter .* 12 Flour sacks .* 2 Riverside Hotel/,
    );
  });

  it('separates the lines of an address', () => {
    expect(renderStopText({ address: '14 Mill Lane\r\n\r\nEastport' })).toContain(
      '14 Mill Lane · Eastport',
    );
  });

  it('keeps the totals of the plan while it is being loaded', () => {
    expect(renderText(loadedPlan)).toContain('Stops 5 Items 14');
  });

  it('sums up the day once the route is under way', () => {
    expect(renderText(finishedPlan)).toContain(
      'Stops done 5 of 5 Unloaded 12 of 14 Problems 2 Still on board 32 kg',
    );
  });

  it('ticks an unloaded item', () => {
    expect(renderText(finishedPlan)).toContain('[check] 13 Butter 3 15 kg Unloaded');
  });

  it('reports a refused item with its note, and not as unloaded', () => {
    expect(renderText(finishedPlan)).toContain(
      '[cross] 9 Coffee beans 4 32 kg Refused: 4 of 4, still on board Wrong roast',
    );
  });

  it('counts only the delivered pieces of a partly missing item', () => {
    const deliveryException: DeliveryException = {
      reason: 'missing',
      affectedQuantity: 1,
      remainsOnBoard: false,
      note: null,
    };

    const text = renderStopText({ items: [{ quantity: 4, unloaded: true, deliveryException }] });

    expect(text).toContain('3 of 4 unloaded Missing: 1 of 4');
  });

  it('warns that an item is blocked', () => {
    const rows = renderText(readSamplePlan('custom')).split('[ ]');

    expect(rows.filter((row) => row.includes('Blocked by 1 item'))).toEqual([
      expect.stringContaining('Piano'),
    ]);
  });

  it('reports a ticked stop that has no cargo', () => {
    expect(renderStopText({ name: 'Depot', unloaded: true })).toContain('Depot No cargo · done');
  });

  it('names the stop again where its items continue on the next page', () => {
    const items = Array.from({ length: 40 }, () => ({}));
    const record = buildPlanRecord({ stops: [{ name: 'Market', items }] });

    const pageTexts = readPageTexts(renderDeliverySheet(record, SHEET_OPTIONS));

    expect(pageTexts[1]).toContain('1 Market Continued [ ]');
  });
});
