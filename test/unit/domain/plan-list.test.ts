import { findSearchMatch, searchPlans } from '@/domain/plan-search';
import { sortPlans } from '@/domain/plan-sorting';
import { summarizePlan } from '@/domain/plan-summary';
import { suggestStops } from '@/domain/suggestions';
import { buildPlanRecord, readSamplePlan, type PlanFields } from '@test/support/builders';

describe('search', () => {
  const record = buildPlanRecord({
    name: 'Alpha',
    vehicle: 'Bravo',
    notes: 'Charlie',
    stops: [
      {
        name: 'Delta',
        address: 'Echo',
        notes: 'Foxtrot',
        items: [{ label: 'Golf', tags: ['Hotel'] }],
      },
    ],
  });

  it.each([
    ['LPH', 'name'],
    ['rav', 'vehicle'],
    ['charlie', 'notes'],
    [' delta ', 'stop'],
    ['echo', 'address'],
    ['trot', 'stop-notes'],
    ['golf', 'cargo'],
    ['hotel', 'tag'],
  ])('finds "%s" in the %s field', (query, expectedField) => {
    expect([...searchPlans([record, buildPlanRecord()], query)]).toEqual([record.plan.id]);
    expect(findSearchMatch(record, query)?.field).toBe(expectedField);
  });

  it.each(['lodz', 'TROMSO', 'cafe muller', 'grosse strasse', 'crème fraiche', '東京'])(
    'folds accents to match "%s"',
    (query) => {
      expect(searchPlans([readSamplePlan('accents')], query).size).toBe(1);
    },
  );

  it('folds đ', () => {
    expect(searchPlans([buildPlanRecord({ name: 'Đà Nẵng' })], 'da nang').size).toBe(1);
  });

  it('does not match across two fields', () => {
    expect(searchPlans([record], 'alpha bravo').size).toBe(0);
  });
});

describe('sorting', () => {
  function buildSummary(
    name: string,
    createdDay: number,
    updatedDay: number,
    unitWeightKg: number,
    fields?: PlanFields,
  ) {
    return summarizePlan(
      buildPlanRecord({
        name,
        createdAt: `2027-01-0${createdDay}T00:00:00Z`,
        updatedAt: `2027-01-0${updatedDay}T00:00:00Z`,
        stops: [{ items: [{ unitWeightKg }] }],
        ...fields,
      }),
    );
  }
  const listSortedNames = (...args: Parameters<typeof sortPlans>) =>
    sortPlans(...args).map((plan) => plan.name);
  const summaries = [
    buildSummary('Van 10', 1, 5, 300),
    buildSummary('van 2', 2, 6, 100),
    buildSummary('Éclair', 3, 4, 200),
  ];

  it.each([
    ['updated', ['Éclair', 'Van 10', 'van 2']],
    ['created', ['Van 10', 'van 2', 'Éclair']],
    ['name', ['Éclair', 'van 2', 'Van 10']],
    ['weight', ['van 2', 'Éclair', 'Van 10']],
  ] as const)('sorts by %s in both directions', (sortKey, ascendingNames) => {
    expect(listSortedNames(summaries, sortKey, 'asc')).toEqual(ascendingNames);
    expect(listSortedNames(summaries, sortKey, 'desc')).toEqual([...ascendingNames].reverse());
  });

  it.each(['asc', 'desc'] as const)('puts a pinned plan first in %s order', (direction) => {
    const pinnedPlan = buildSummary('Pinned', 1, 1, 150, { pinned: true });

    expect(listSortedNames([...summaries, pinnedPlan], 'weight', direction)[0]).toBe('Pinned');
  });

  it.each(['asc', 'desc'] as const)(
    'breaks a tie by the latest update in %s order',
    (direction) => {
      const tiedPlans = [buildSummary('Older', 1, 1, 5), buildSummary('Newer', 1, 2, 5)];

      expect(listSortedNames(tiedPlans, 'weight', direction)).toEqual(['Newer', 'Older']);
    },
  );
});

describe('suggestions', () => {
  const records = [
    buildPlanRecord({
      updatedAt: '2027-01-01T00:00:00Z',
      stops: [
        { name: 'Quick Mart', address: 'High Street', notes: 'Old' },
        { name: 'Quick Mart', address: 'Canal Street' },
      ],
    }),
    buildPlanRecord({
      updatedAt: '2027-01-02T00:00:00Z',
      stops: [{ name: 'Quick Mart', address: 'High Street', notes: 'New' }],
    }),
  ];

  it('lists each name and address once, from the latest plan', () => {
    expect(suggestStops(records, 'mar')).toMatchObject([
      { address: 'High Street', notes: 'New' },
      { address: 'Canal Street' },
    ]);
  });

  it('ignores a match inside a word', () => {
    expect(suggestStops(records, 'art')).toEqual([]);
  });
});
