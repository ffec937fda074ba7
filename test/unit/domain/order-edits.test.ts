import { applyRecommendedOrder } from '@/domain/derived-fields';
import { addCargoItems, deleteCargoItem, updateCargoItem } from '@/domain/edits/cargo-edits';
import { fixBlockedItems, moveCargoItem } from '@/domain/edits/order-edits';
import { revertChange, setPlanFields } from '@/domain/edits/plan-edits';
import { addStops, deleteStop, moveStop, reverseStops } from '@/domain/edits/stop-edits';
import type { PlanRecord } from '@/domain/model';
import {
  buildCargoDetails,
  buildPlanRecord,
  buildThreeStopPlan,
  createEditContext,
  listLoadingLabels,
} from '@test/support/builders';
import { generatePlan } from '@test/support/generated-plans';

const autoPlan = buildThreeStopPlan();
const customPlan = buildThreeStopPlan({ orderMode: 'custom' });

function addItem(record: PlanRecord, stopId: string) {
  return addCargoItems(record, [buildCargoDetails({ stopId, label: 'New' })], createEditContext());
}

describe('auto mode', () => {
  it('sorts new cargo into the sequence', () => {
    expect(listLoadingLabels(addItem(autoPlan, 'C'))).toEqual(['Box C', 'New', 'Box B', 'Box A']);
  });

  it('re-sorts when a stop moves', () => {
    expect(listLoadingLabels(moveStop(autoPlan, 'A', 3))).toEqual(['Box A', 'Box C', 'Box B']);
  });

  it('sets no notice', () => {
    const { plan } = addItem(reverseStops(autoPlan), 'C');

    expect(plan).toMatchObject({ orderMode: 'auto', cargoAppended: false, orderOutdated: false });
  });

  it('ends with a manual move', () => {
    expect(moveCargoItem(autoPlan, 'Box A', 1).plan.orderMode).toBe('custom');
  });

  it('ignores a move to the current position', () => {
    expect(moveCargoItem(autoPlan, 'Box A', 3)).toBe(autoPlan);
  });
});

describe('custom mode', () => {
  it('appends new cargo, with a notice', () => {
    const record = addItem(customPlan, 'C');

    expect(listLoadingLabels(record)).toEqual(['Box C', 'Box B', 'Box A', 'New']);
    expect(record.plan.cargoAppended).toBe(true);
  });

  it.each([
    ['a stop moves', moveStop(customPlan, 'A', 3)],
    ['an item changes its stop', updateCargoItem(customPlan, 'Box A', { stopId: 'C' })],
  ])('keeps the order and marks it outdated when %s', (_edit, record) => {
    expect(listLoadingLabels(record)).toEqual(['Box C', 'Box B', 'Box A']);
    expect(record.plan.orderOutdated).toBe(true);
  });

  it('closes the gap that a deleted item leaves', () => {
    expect(deleteCargoItem(customPlan, 'Box B').cargo.map((item) => item.loadIndex)).toEqual([
      2, 1,
    ]);
  });

  it('ends, with its notices, on a recalculation', () => {
    const { plan } = applyRecommendedOrder(addItem(reverseStops(customPlan), 'C'));

    expect(plan).toMatchObject({ orderMode: 'auto', cargoAppended: false, orderOutdated: false });
  });

  it('is fixed without changing the order within a stop', () => {
    const record = buildPlanRecord({
      orderMode: 'custom',
      stops: [
        {
          items: [
            { label: 'Fragile', fragile: true, loadIndex: 1 },
            { label: 'Sturdy', loadIndex: 3 },
          ],
        },
        { items: [{ label: 'Later stop', loadIndex: 2 }] },
      ],
    });

    expect(listLoadingLabels(fixBlockedItems(record))).toEqual(['Later stop', 'Fragile', 'Sturdy']);
  });
});

describe('a plan in progress', () => {
  it.each([{ loaded: true }, { unloaded: true }])(
    'keeps its order as custom when an item is %j',
    (progress) => {
      const record = reverseStops(buildThreeStopPlan({}, { C: progress }));

      expect(listLoadingLabels(record)).toEqual(['Box C', 'Box B', 'Box A']);
      expect(record.plan).toMatchObject({ orderMode: 'custom', orderOutdated: true });
    },
  );

  it('stays in auto mode when the edit does not re-sort', () => {
    const record = addItem(buildThreeStopPlan({}, { C: { loaded: true } }), 'A');

    expect(record.plan.orderMode).toBe('auto');
  });

  it('re-sorts again once it is done', () => {
    const unloaded = { unloaded: true };
    const record = reverseStops(buildThreeStopPlan({}, { A: unloaded, B: unloaded, C: unloaded }));

    expect(listLoadingLabels(record)).toEqual(['Box A', 'Box B', 'Box C']);
  });
});

describe('refused edits', () => {
  const fullPlan = generatePlan(1, 100, 500);

  it('refuses a 101st stop', () => {
    const details = { name: 'Extra', address: null, notes: null };

    expect(() => addStops(fullPlan, [details], createEditContext())).toThrow('stopCount=101');
  });

  it('refuses a 501st item', () => {
    expect(() => addItem(fullPlan, fullPlan.stops[0]?.id ?? '')).toThrow('itemCount=501');
  });

  it('refuses to delete a stop that has cargo', () => {
    expect(() => deleteStop(autoPlan, 'A')).toThrow('stopId=A is referenced by cargo');
  });

  it('refuses to revert a change after a later edit', () => {
    const change = { before: autoPlan, after: reverseStops(autoPlan) };
    const editedAgain = setPlanFields(change.after, { name: 'Renamed' });

    expect(() => revertChange(editedAgain, change)).toThrow('was edited after the change');
  });
});
