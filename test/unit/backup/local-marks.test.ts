import { findLocalMarks } from '@/domain/backup/local-marks';
import type { CargoItem, DeliveryException } from '@/domain/model';
import { buildPlanRecord } from '@test/support/builders';

type ItemFields = Partial<CargoItem>;

const DAMAGED: DeliveryException = {
  reason: 'damaged',
  affectedQuantity: 1,
  remainsOnBoard: false,
  note: null,
};

function buildVersion(fields: ItemFields) {
  return buildPlanRecord({ stops: [{ id: 'stop', items: [{ id: 'item', ...fields }] }] });
}

it.each<[string, ItemFields, ItemFields, string[]]>([
  ['both ticks', { loaded: true, unloaded: true }, {}, ['loaded', 'unloaded']],
  [
    'only the tick that the file lacks',
    { loaded: true, unloaded: true },
    { loaded: true },
    ['unloaded'],
  ],
  [
    'the tick of an item that the file lacks',
    { loaded: true },
    { id: 'other', loaded: true },
    ['loaded'],
  ],
])('reports %s', (_name, local, incoming, expectedTicks) => {
  expect(findLocalMarks(buildVersion(local), buildVersion(incoming))).toMatchObject([
    { ticks: expectedTicks, hasProblem: false },
  ]);
});

it.each<[string, ItemFields, ItemFields]>([
  ['a "not loaded" mark', { notLoadedReason: 'did-not-fit' }, { loaded: true }],
  ['a delivery problem', { deliveryException: DAMAGED }, {}],
  [
    'a problem whose note the file lacks',
    { deliveryException: { ...DAMAGED, note: 'Dented' } },
    { deliveryException: DAMAGED },
  ],
])('reports %s', (_name, local, incoming) => {
  expect(findLocalMarks(buildVersion(local), buildVersion(incoming))).toMatchObject([
    { ticks: [], hasProblem: true },
  ]);
});

it.each<[string, ItemFields]>([
  ['the same marks', { loaded: true, deliveryException: DAMAGED }],
  ['more marks', {}],
])('reports nothing when the file has %s', (_name, local) => {
  const incoming = buildVersion({ loaded: true, deliveryException: DAMAGED });

  expect(findLocalMarks(buildVersion(local), incoming)).toEqual([]);
});

it('reports the tick of a stop without cargo', () => {
  const local = buildPlanRecord({ stops: [{ id: 'stop', unloaded: true }] });
  const incoming = buildPlanRecord({ stops: [{ id: 'stop' }] });

  expect(findLocalMarks(local, incoming)).toMatchObject([{ item: null, ticks: ['unloaded'] }]);
});
