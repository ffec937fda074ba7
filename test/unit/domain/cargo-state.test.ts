import { countPiecesOnBoard, isResolved } from '@/domain/cargo-state';
import { addCargoItems, deleteCargoItem, updateCargoItem } from '@/domain/edits/cargo-edits';
import {
  markAllLoaded,
  resetLoadChecklist,
  resetUnloadChecklist,
  setDeliveryException,
  setItemUnloaded,
  setStopUnloaded,
} from '@/domain/edits/checklist-edits';
import { selectExceptionTargets } from '@/domain/exception-targets';
import type { CargoItem } from '@/domain/model';
import { getPlanStatus } from '@/domain/plan-summary';
import {
  buildCargoDetails,
  buildException,
  buildPlanRecord,
  createEditContext,
  getItem,
  getStop,
} from '@test/support/builders';

/** One stop "A", whose items have a quantity of 4 and the ids and labels "1", "2" and so on. */
function buildOneStopPlan(...itemFields: Partial<CargoItem>[]) {
  const items = itemFields.map((fields, index) => ({
    id: String(index + 1),
    label: String(index + 1),
    quantity: 4,
    ...fields,
  }));
  return buildPlanRecord({ stops: [{ id: 'A', name: 'A', items }] });
}

const notLoaded = { notLoadedReason: 'did-not-fit' } as const;
const whollyRefused = { deliveryException: buildException('refused', 4) };
const partlyRefused = { deliveryException: buildException('refused', 1) };

it.each([
  ['untouched', {}, 4, false],
  ['ticked loaded', { loaded: true }, 4, false],
  ['partly missing', { deliveryException: buildException('missing', 1) }, 3, false],
  ['partly refused', partlyRefused, 4, false],
  ['not loaded', notLoaded, 0, true],
  ['unloaded', { unloaded: true }, 0, true],
  ['unloaded and partly refused', { unloaded: true, ...partlyRefused }, 1, true],
  ['wholly refused', whollyRefused, 4, true],
  ['wholly missing', { deliveryException: buildException('missing', 4) }, 0, true],
  ['wholly damaged but handed over', { deliveryException: buildException('damaged', 4) }, 4, false],
])('derives the state of an item that is %s', (_state, fields, piecesOnBoard, resolved) => {
  const item = getItem(buildOneStopPlan(fields), '1');

  expect([countPiecesOnBoard(item), isResolved(item)]).toEqual([piecesOnBoard, resolved]);
});

it.each([
  ['planned', []],
  ['planned', [{}, {}]],
  ['loading', [{ loaded: true }, {}]],
  ['unloading', [{ unloaded: true }, {}]],
  ['unloading', [whollyRefused, {}]],
  ['done', [{ unloaded: true }, notLoaded, whollyRefused]],
])('derives the plan status %s from %j', (expectedStatus, items) => {
  expect(getPlanStatus(buildOneStopPlan(...items))).toBe(expectedStatus);
});

describe('a stop', () => {
  it('is ticked by its last item only', () => {
    const afterFirst = setItemUnloaded(buildOneStopPlan({}, {}), '1', true);
    const afterSecond = setItemUnloaded(afterFirst, '2', true);

    expect([getStop(afterFirst, 'A').unloaded, getStop(afterSecond, 'A').unloaded]).toEqual([
      false,
      true,
    ]);
  });

  it('ticks only the items that have something to deliver', () => {
    const record = setStopUnloaded(
      buildOneStopPlan({}, partlyRefused, notLoaded, whollyRefused),
      'A',
      true,
    );

    expect(record.cargo.map((item) => item.unloaded)).toEqual([true, true, false, false]);
  });

  it('is unticked by new cargo', () => {
    const record = addCargoItems(
      buildOneStopPlan({ unloaded: true }),
      [buildCargoDetails({ stopId: 'A' })],
      createEditContext(),
    );

    expect(getStop(record, 'A').unloaded).toBe(false);
  });

  it('is unticked when it loses its last item', () => {
    const record = deleteCargoItem(buildOneStopPlan({ unloaded: true }), '1');

    expect(getStop(record, 'A').unloaded).toBe(false);
  });

  it('is ticked by hand when it has no cargo', () => {
    expect(getStop(setStopUnloaded(buildOneStopPlan(), 'A', true), 'A').unloaded).toBe(true);
  });
});

describe('bulk actions', () => {
  const markedPlan = buildOneStopPlan(
    { loaded: true, unloaded: true, ...partlyRefused },
    notLoaded,
  );

  it('leaves not-loaded marks alone when marking all as loaded', () => {
    expect(markAllLoaded(buildOneStopPlan({}, notLoaded)).cargo).toMatchObject([
      { loaded: true },
      { loaded: false, ...notLoaded },
    ]);
  });

  it('clears only the load marks when resetting the load checklist', () => {
    expect(resetLoadChecklist(markedPlan).cargo).toMatchObject([
      { loaded: false, unloaded: true, ...partlyRefused },
      { notLoadedReason: null },
    ]);
  });

  it('clears only the ticks and exceptions when resetting the unload checklist', () => {
    expect(resetUnloadChecklist(markedPlan).cargo).toMatchObject([
      { loaded: true, unloaded: false, deliveryException: null },
      notLoaded,
    ]);
  });
});

describe('a delivery exception', () => {
  it.each([
    ['missing', true, false],
    ['refused', false, true],
    ['nobody-there', false, true],
    ['damaged', true, true],
    ['other', false, false],
  ] as const)('for %s with remainsOnBoard=%s stores %s', (reason, remainsOnBoard, expected) => {
    const record = setDeliveryException(
      buildOneStopPlan({}),
      ['1'],
      buildException(reason, 1, { remainsOnBoard }),
    );

    expect(getItem(record, '1').deliveryException?.remainsOnBoard).toBe(expected);
  });

  it('unticks an item when no piece of it was delivered', () => {
    const record = setDeliveryException(
      buildOneStopPlan({ unloaded: true }),
      ['1'],
      buildException('refused', 4),
    );

    expect(getItem(record, '1').unloaded).toBe(false);
  });

  it('is limited to a quantity that is lowered later', () => {
    const record = updateCargoItem(buildOneStopPlan(whollyRefused), '1', { quantity: 2 });

    expect(getItem(record, '1').deliveryException?.affectedQuantity).toBe(2);
  });

  it('for a stop skips the ticked, not-loaded and wholly undelivered items', () => {
    const { cargo } = buildOneStopPlan({}, { unloaded: true }, notLoaded, whollyRefused);

    expect(selectExceptionTargets(cargo).map((item) => item.id)).toEqual(['1']);
  });

  it('for a stop is edited on the items that share it', () => {
    const { cargo } = buildOneStopPlan(
      { deliveryException: buildException('missing', 4) },
      whollyRefused,
      whollyRefused,
    );

    expect(selectExceptionTargets(cargo).map((item) => item.id)).toEqual(['2', '3']);
  });
});
