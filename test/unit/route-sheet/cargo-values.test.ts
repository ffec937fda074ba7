import type { SheetReview } from '@/domain/route-sheet/sheet-review';
import {
  listDraftItems,
  listRowIssues,
  reviewContent,
  reviewLines,
} from '@test/support/route-sheet-reading';
import { OPEN_WEIGHT_CSV } from '@test/support/route-sheet-samples';

function listUnitWeightsKg(review: SheetReview) {
  return listDraftItems(review).map((item) => item.unitWeightKg);
}

describe('units', () => {
  it.each([
    ['Weight (g)', '500', 0.5],
    ['Weight [t]', '1.5', 1500],
    ['weight_lbs', '10', 4.535924],
    ['Load (kg)', '12', 12],
    ['Load', '12 kg', 12],
    ['Unit weight (kg)', '500 g', 0.5],
    ['Unit weight (kg)', '1.5E+01', 15],
    ['Weight/unit', '2 kg', 2],
    ['Weight (kg)', 'n/a', null],
  ])('reads "%s" with the value "%s" as %p kg', async (header, value, expectedKg) => {
    const review = await reviewLines(`Stop,Cargo,${header}`, `Net Loft,Oil,${value}`);

    expect(listUnitWeightsKg(review)).toEqual([expectedKg]);
  });

  it('takes each row’s unit from a unit column', async () => {
    const review = await reviewLines('Stop,Weight,Weight unit', 'A,500,g', 'B,2,KG');

    expect(listUnitWeightsKg(review)).toEqual([0.5, 2]);
  });

  it('takes the unit from a row below the header', async () => {
    const review = await reviewLines('Stop,Qty,Unit weight', ',pcs,[g]', 'Net Loft,2,500');

    expect(listUnitWeightsKg(review)).toEqual([0.5]);
  });

  it('assumes the display unit for a weight without one, and says so', async () => {
    const review = await reviewContent('Stop,Weight\nNet Loft,1', { unitSystem: 'imperial' });

    expect(listUnitWeightsKg(review)).toEqual([0.453592]);
    expect(review.warnings).toEqual([{ kind: 'weight-unit', symbol: 'lb' }]);
  });

  it('does not take the "in" of "Length in mm" for inches', async () => {
    const review = await reviewLines('Stop,Length in mm', 'Net Loft,600');

    expect(listDraftItems(review)).toMatchObject([{ lengthCm: 60 }]);
  });

  it('applies the unit after a combined size to every side', async () => {
    const review = await reviewLines('Stop,Dimensions', 'Net Loft,1.2 x 0.8 × 1 m');

    expect(listDraftItems(review)).toMatchObject([{ lengthCm: 120, widthCm: 80, heightCm: 100 }]);
  });
});

describe('decimal separators', () => {
  it.each([
    ['12,5', 1250],
    ['12.5', 1.25],
  ])('lets "%s" settle "1.250" in the same column', async (otherValue, expectedKg) => {
    const review = await reviewLines('Stop;kg', 'A;1.250', `B;${otherValue}`);

    expect(listUnitWeightsKg(review)).toEqual([expectedKg, 12.5]);
    expect(review.questions).toEqual([]);
  });

  it('lets the weights settle the quantities', async () => {
    const review = await reviewLines('Stop;Qty;Unit weight (kg)', 'A;5.000;0,5');

    expect(listDraftItems(review)).toMatchObject([{ quantity: 5000 }]);
  });

  it.each([
    ['no value settles it', ['A;1,250', 'B;40']],
    ['the values contradict each other', ['A;1,250', 'B;2,5', 'C;2.5']],
  ])('asks when %s', async (_name, rows) => {
    const { questions } = await reviewLines('Stop;kg', ...rows);

    expect(questions).toMatchObject([
      { kind: 'decimal-separator', text: '1,250', isAnswered: false },
    ]);
  });

  it('follows the answer', async () => {
    const review = await reviewContent('Stop;kg\nA;1,250', { choices: { decimalSeparator: '.' } });

    expect(listUnitWeightsKg(review)).toEqual([1250]);
  });
});

describe('weight basis', () => {
  it('asks when the header is silent and a row has several pieces', async () => {
    const { questions } = await reviewContent(OPEN_WEIGHT_CSV);

    expect(questions).toMatchObject([{ kind: 'weight-basis', rowNumber: 2, isAnswered: false }]);
  });

  it('does not ask when the answer would change nothing', async () => {
    const { questions } = await reviewLines('Stop,Qty,Weight (kg)', 'A,1,20', 'B,3,');

    expect(questions).toEqual([]);
  });

  it('checks the limit against the weight of one piece', async () => {
    const review = await reviewLines('Stop,Qty,Total weight (kg)', 'A,3,60000');

    expect(listUnitWeightsKg(review)).toEqual([20000]);
  });

  it('warns when an order’s total weight is repeated on each of its lines', async () => {
    const review = await reviewLines(
      'Order no,Stop,Item,Total weight (kg)',
      'N1,A,Oil,30',
      'N1,A,Ice,30',
    );

    expect(review.warnings).toEqual([{ kind: 'repeated-weight', rowNumber: 3 }]);
  });
});

it.each([
  ['Qty', '3 pcs', { quantity: 3 }],
  ['Qty', 'x3', { quantity: 3 }],
  ['Qty', '3.0', { quantity: 3 }],
  ['Fragile', 'Oui', { fragile: true }],
  ['Fragile', 'FALSE', { fragile: false }],
  ['Tags', 'cold; Fragile', { fragile: true, tags: ['cold', 'Fragile'] }],
  ['Notes', 'Fragile equipment', { fragile: true }],
  ['Notes', 'Not fragile', { fragile: false }],
])('reads %s "%s"', async (header, value, expectedFields) => {
  const review = await reviewLines(`Stop,Cargo,${header}`, `Net Loft,Oil,${value}`);

  expect(listDraftItems(review)).toMatchObject([expectedFields]);
});

it.each([
  ['Qty', '2.5', 'Must be a whole number from 1 to 9,999'],
  ['Qty', '25 kg', 'Must be a whole number from 1 to 9,999'],
  ['Weight', '-4', 'Must be from 0 to 50,000 kg'],
  ['Weight', '10-12', 'Must be a number'],
  ['Weight', '3 stone', 'The unit must be one of kg, g, t, lb, oz'],
  ['Height (m)', '101', 'Must be from 0 to 10,000 cm'],
  ['Fragile', 'partly', 'Must be yes or no'],
])('reports %s "%s"', async (header, value, expectedMessage) => {
  const review = await reviewLines(`Stop,Cargo,${header}`, `Net Loft,Oil,${value}`);

  expect(listRowIssues(review)).toMatchObject([{ rowNumber: 2, message: expectedMessage }]);
});

it('shortens a label that exceeds the limit, and says so', async () => {
  const review = await reviewLines('Stop,Cargo', `Net Loft,${'a'.repeat(81)}`);

  expect(listDraftItems(review)).toMatchObject([{ label: `${'a'.repeat(79)}…` }]);
  expect(review.warnings).toEqual([{ kind: 'shortened-text', stopName: 'Net Loft', stopCount: 1 }]);
});

it('warns when a row has its count in a second count column', async () => {
  const review = await reviewLines('Stop,Pallets,Boxes,Total kg', 'Bakery,2,,500', 'Hotel,,6,60');

  expect(review.warnings).toMatchObject([{ kind: 'unused-count' }]);
});
