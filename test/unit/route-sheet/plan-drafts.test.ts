import { validatePlanRecord } from '@/domain/plan-validation';
import { appendDraft, canAppendDraft } from '@/domain/route-sheet/drafts/draft-records';
import { sumDraftTotals } from '@/domain/route-sheet/drafts/plan-drafts';
import {
  buildPlanRecord,
  buildThreeStopPlan,
  createEditContext,
  getItem,
  getStop,
  listLoadingLabels,
} from '@test/support/builders';
import { reviewContent } from '@test/support/route-sheet-reading';
import { generateSheetCsv } from '@test/support/route-sheet-samples';

async function readDraft(content: string) {
  const [draft] = (await reviewContent(content)).drafts;
  if (!draft) throw new Error(`No draft for content=${content}`);
  return draft;
}

describe('splitting', () => {
  it.each([
    { stopCount: 100, itemsPerStop: 5, expectedItemCounts: [500] },
    { stopCount: 101, itemsPerStop: 1, expectedItemCounts: [100, 1] },
    { stopCount: 3, itemsPerStop: 200, expectedItemCounts: [400, 200] },
    { stopCount: 1, itemsPerStop: 501, expectedItemCounts: [500, 1] },
  ])(
    'gives $stopCount stops of $itemsPerStop items plans of $expectedItemCounts',
    async (testCase) => {
      const { drafts } = await reviewContent(
        generateSheetCsv(testCase.stopCount, testCase.itemsPerStop),
      );

      expect(drafts.map((draft) => sumDraftTotals([draft]).itemCount)).toEqual(
        testCase.expectedItemCounts,
      );
    },
  );

  it('names the parts so that the last stops load first', async () => {
    const { drafts } = await reviewContent(generateSheetCsv(201, 1));

    expect(drafts.map((draft) => [draft.name, draft.stops[0]?.name])).toEqual([
      ['Friday (part 1 of 3, load last)', 'Customer 1'],
      ['Friday (part 2 of 3, load after part 3)', 'Customer 101'],
      ['Friday (part 3 of 3, load first)', 'Customer 201'],
    ]);
  });
});

describe('appending', () => {
  it('puts a new stop after the last one', async () => {
    const draft = await readDraft('Stop,Cargo\nD,Box D');

    const record = validatePlanRecord(
      appendDraft(buildThreeStopPlan(), draft, createEditContext()),
    );

    expect(listLoadingLabels(record)).toEqual(['Box D', 'Box C', 'Box B', 'Box A']);
  });

  it('adds cargo and notes to a stop that the plan already has', async () => {
    const draft = await readDraft('Stop,Cargo,Notes\nb,Oil,Side door');

    const record = appendDraft(buildThreeStopPlan(), draft, createEditContext());

    expect(record.stops).toHaveLength(3);
    expect(getStop(record, 'B')).toMatchObject({
      id: getItem(record, 'Oil').stopId,
      notes: 'Side door',
    });
  });

  it('makes a second visit to a stop that is already unloaded', async () => {
    const plan = buildPlanRecord({ stops: [{ name: 'Cafe', items: [{ unloaded: true }] }] });

    const record = appendDraft(plan, await readDraft('Stop,Cargo\nCafe,Oil'), createEditContext());

    expect(record.stops).toMatchObject([{ unloaded: true }, { name: 'Cafe', unloaded: false }]);
  });

  it.each([
    [97, 1, true],
    [98, 1, false],
    [1, 497, true],
    [1, 498, false],
  ])(
    'finds that %i stops of %i items fit after three: %p',
    async (stopCount, itemsPerStop, expected) => {
      const draft = await readDraft(generateSheetCsv(stopCount, itemsPerStop));

      expect(canAppendDraft(buildThreeStopPlan(), draft)).toBe(expected);
    },
  );
});
