import { omit, pick } from 'es-toolkit/object';
import fc from 'fast-check';
import { parse } from 'papaparse';

import type { PlanRecord } from '@/domain/model';
import { groupCargoByStop } from '@/domain/stop-lookup';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/units';
import { buildPlanSpreadsheet } from '@/ui/documents/plan-spreadsheet';
import { buildPlanRecord, readSamplePlan, type StopFields } from '@test/support/builders';
import { listDraftStops, reviewContent } from '@test/support/route-sheet-reading';

const CARGO_KEYS = [
  'label',
  'unitWeightKg',
  'quantity',
  'lengthCm',
  'widthCm',
  'heightCm',
  'fragile',
  'tags',
] as const;

function exportRows(stops: StopFields[]) {
  const csv = buildPlanSpreadsheet(buildPlanRecord({ stops }), 'metric');
  return parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

async function expectRoundTrip(record: PlanRecord, unitSystem: UnitSystem) {
  const expectedStops = groupCargoByStop(record.stops, record.cargo).map(({ stop, items }) => ({
    ...pick(stop, ['name', 'address', 'notes']),
    items: items.map((item) => pick(item, CARGO_KEYS)),
  }));

  const review = await reviewContent(buildPlanSpreadsheet(record, unitSystem));

  expect(listDraftStops(review).map((stop) => omit(stop, ['hasShortenedText']))).toEqual(
    expectedStops,
  );
  expect(review).toMatchObject({
    drafts: [{ vehicle: record.plan.vehicle }],
    questions: [],
    warnings: [],
    flaggedRows: [],
  });
}

it('starts with a byte order mark, so that Excel keeps accents', () => {
  expect(buildPlanSpreadsheet(readSamplePlan('accents'), 'metric')).toMatch(/^\uFEFFStop number,/);
});

it('writes one row per item, and one for a stop without cargo', () => {
  const rows = exportRows([
    { name: 'A', items: [{ label: 'Oil' }, { label: 'Ice' }] },
    { name: 'B' },
  ]);

  expect(rows).toMatchObject([
    { Stop: 'A', Cargo: 'Oil', 'Load number': '2' },
    { Stop: 'A', Cargo: 'Ice', 'Load number': '1' },
    { Stop: 'B', Cargo: '', 'Load number': '' },
  ]);
});

it('writes the status and the problem of each item', () => {
  const deliveryException = {
    reason: 'refused',
    affectedQuantity: 1,
    remainsOnBoard: true,
    note: null,
  } as const;

  const rows = exportRows([
    {
      items: [
        {},
        { loaded: true },
        { unloaded: true },
        { notLoadedReason: 'did-not-fit' },
        { deliveryException },
      ],
    },
  ]);

  expect(rows.map((row) => [row.Status, row.Problem])).toEqual([
    ['Planned', ''],
    ['Loaded', ''],
    ['Unloaded', ''],
    ['Not loaded', 'Not loaded: did not fit'],
    ['Not delivered', 'Refused, still on board'],
  ]);
});

it.each(['=1+1', '+44 20', '-5', '@SUM(A1)'])('keeps "%s" as text in every column', (text) => {
  const rows = exportRows([
    { name: text, address: text, notes: text, items: [{ label: text, tags: [text] }] },
  ]);

  const cell = `'${text}`;
  expect(rows).toMatchObject([{ Stop: cell, Address: cell, Notes: cell, Cargo: cell, Tags: cell }]);
});

describe.each(UNIT_SYSTEMS)('the %s round trip', (unitSystem) => {
  it.each(['tuesday', 'accents'] as const)('preserves the sample plan "%s"', (planId) =>
    expectRoundTrip(readSamplePlan(planId), unitSystem),
  );

  it.each<[string, StopFields[]]>([
    ['tags with separators', [{ items: [{ tags: ['a, b', 'c;d', 'e|f', '"g"', 'fragile'] }] }]],
    ['a six-decimal weight', [{ items: [{ unitWeightKg: 33.333333, quantity: 3 }] }]],
    ['a weight of 1.125', [{ items: [{ unitWeightKg: 1.125 }] }]],
    ['a weight of 0 and no weight', [{ items: [{ unitWeightKg: 0 }, { unitWeightKg: null }] }]],
    [
      'the largest values',
      [{ items: [{ unitWeightKg: 50_000, quantity: 9_999, lengthCm: 10_000 }] }],
    ],
    ['repeated stop names', [{ name: 'Cafe', items: [{}] }, { name: 'Cafe' }, { name: 'Cafe' }]],
    ['stops named "Depot" and "Total"', [{ name: 'Depot' }, { name: 'Total' }]],
    ['labels that are numbers', [{ name: '12', items: [{ label: '00417' }, { label: '1.250' }] }]],
    [
      'leading apostrophes',
      [{ name: "'t Hoekje", address: "'12", notes: "'=1", items: [{ label: "''-" }] }],
    ],
    ['line breaks', [{ address: 'Unit 2\n7 Pier Road', notes: '- Ring\n- Wait' }]],
  ])('preserves %s', (_name, stops) => expectRoundTrip(buildPlanRecord({ stops }), unitSystem));

  it('preserves generated plans', async () => {
    const fragment = fc.constantFrom(
      ...`a é 東 0 1 , ; | " ' = + - @ # . x kg Total Depot n/a`.split(' '),
      ' ',
    );
    const text = fc
      .string({ unit: fragment, minLength: 1, maxLength: 5 })
      .map((value) => value.trim() || 'a');
    const measure = fc.option(fc.nat(2_000_000_000).map((millionths) => millionths / 1e6));
    const item = fc.record({
      label: text,
      quantity: fc.integer({ min: 1, max: 9_999 }),
      unitWeightKg: measure,
      widthCm: measure,
      fragile: fc.boolean(),
      tags: fc.array(text, { maxLength: 3 }),
    });
    const stop = fc.record({
      name: text,
      address: fc.option(text),
      notes: fc.option(text),
      items: fc.array(item, { maxLength: 3 }),
    });
    const plan = fc.record({
      vehicle: fc.option(text),
      stops: fc.array(stop, { minLength: 1, maxLength: 4 }),
    });

    await fc.assert(
      fc.asyncProperty(plan, (fields) => expectRoundTrip(buildPlanRecord(fields), unitSystem)),
      { seed: 1, numRuns: 100 },
    );
  });
});
