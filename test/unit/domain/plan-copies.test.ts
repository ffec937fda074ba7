import { createFollowUpPlan, duplicatePlan, duplicateStops } from '@/domain/plan-copies';
import { parsePlanRecord } from '@/domain/plan-validation';
import {
  buildException,
  buildThreeStopPlan,
  createEditContext,
  listLoadingLabels,
  readSamplePlan,
} from '@test/support/builders';

const context = createEditContext();
const finishedPlan = buildThreeStopPlan(
  { name: 'Monday', pinned: true, archived: true },
  {
    A: { loaded: true, unloaded: true },
    B: { quantity: 5, unloaded: true, deliveryException: buildException('refused', 2) },
    C: { quantity: 3, notLoadedReason: 'did-not-fit' },
  },
);

describe('a duplicate', () => {
  const copy = duplicatePlan(finishedPlan, context);

  it('is named "(copy)", unpinned and not archived', () => {
    expect(copy.plan).toMatchObject({ name: 'Monday (copy)', pinned: false, archived: false });
  });

  it('shares no id with the original', () => {
    const entities = [copy, finishedPlan].flatMap(({ plan, stops, cargo }) => [
      plan,
      ...stops,
      ...cargo,
    ]);

    expect(new Set(entities.map((entity) => entity.id)).size).toBe(14);
  });

  it('has valid references', () => {
    expect(parsePlanRecord(copy)).toEqual(copy);
  });

  it('has no progress of any kind', () => {
    const noProgress = {
      loaded: false,
      unloaded: false,
      notLoadedReason: null,
      deliveryException: null,
    };

    expect(copy.cargo).toMatchObject([noProgress, noProgress, noProgress]);
    expect(copy.stops.map((stop) => stop.unloaded)).toEqual([false, false, false]);
  });

  it('keeps a custom order', () => {
    expect(listLoadingLabels(duplicatePlan(readSamplePlan('custom'), context))).toEqual([
      'Piano',
      'Books',
    ]);
  });

  it('shortens a long name to 80 characters without splitting one', () => {
    const { plan } = duplicatePlan(buildThreeStopPlan({ name: '🍵'.repeat(80) }), context);

    expect(plan.name).toBe(`${'🍵'.repeat(73)} (copy)`);
  });
});

it('duplicates the stops without the cargo', () => {
  const { stops, cargo } = duplicateStops(finishedPlan, context);

  expect([stops.map((stop) => stop.name), cargo]).toEqual([['A', 'B', 'C'], []]);
});

it('builds a follow-up plan of the not-loaded items and the undelivered pieces', () => {
  expect(createFollowUpPlan(finishedPlan, context)).toMatchObject({
    stops: [
      { name: 'B', position: 1 },
      { name: 'C', position: 2 },
    ],
    cargo: [
      { label: 'Box B', quantity: 2, loadIndex: 2, deliveryException: null },
      { label: 'Box C', quantity: 3, loadIndex: 1, notLoadedReason: null },
    ],
  });
});
