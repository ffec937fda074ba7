import fc from 'fast-check';

import { buildPlanRecord, type PlanFields } from './builders';

const DISTRICTS = ['Northgate', 'Riverside', 'Old Town', 'Hillview', 'Harbour', 'Zürich', 'Łódź'];
const BUSINESSES = ['Bakery', 'Hotel', 'School', 'Pharmacy', 'Garden Centre', 'Café', 'Market'];
const STREETS = ['Mill Lane', 'Quay Street', 'Oak Street', 'Ridge Road', 'Große Straße'];
const PRODUCTS = [
  'Flour sacks',
  'Water packs',
  'Copy paper',
  'Paint',
  'Linen cages',
  'Crème',
  'Box',
];

function joinWords(...words: fc.Arbitrary<string | number>[]) {
  return fc.tuple(...words).map((values) => values.join(' '));
}

const stopArbitrary = fc.record({
  name: joinWords(fc.constantFrom(...DISTRICTS), fc.constantFrom(...BUSINESSES)),
  address: joinWords(fc.integer({ min: 1, max: 250 }), fc.constantFrom(...STREETS)),
  notes: fc.constantFrom(null, null, null, 'Ring at the side door'),
});

const itemArbitrary = fc.record({
  label: joinWords(fc.constantFrom(...PRODUCTS), fc.integer({ min: 100, max: 9_999 })),
  unitWeightKg: fc.option(
    fc.integer({ min: 1, max: 400 }).map((tenths) => tenths / 10),
    { freq: 12 },
  ),
  quantity: fc.integer({ min: 1, max: 6 }),
  fragile: fc.constantFrom(false, false, false, false, true),
  tags: fc.constantFrom<string[]>([], [], ['chilled']),
  id: fc.uuid(),
});

/** Builds a realistic plan whose content depends only on `seed`. */
export function generatePlan(
  seed: number,
  stopCount: number,
  itemCount: number,
  fields: PlanFields = {},
) {
  const items = fc.sample(fc.noBias(itemArbitrary), { seed, numRuns: itemCount });
  const stops = fc
    .sample(fc.noBias(fc.tuple(stopArbitrary, fc.uuid())), { seed, numRuns: stopCount })
    .map(([stop, id], stopIndex) => ({
      ...stop,
      id,
      items: items.filter((_, itemIndex) => itemIndex % stopCount === stopIndex),
    }));
  const [id = ''] = fc.sample(fc.noBias(fc.uuid()), { seed, numRuns: 1 });
  return buildPlanRecord({ id, name: `Round ${seed}`, vehicle: 'Box truck', ...fields, stops });
}
