import { moveCargoItem } from '@/domain/edits/order-edits';
import { buildLoadingSequence } from '@/domain/loading-sequence';
import type { PlanRecord } from '@/domain/model';
import { buildPlannedSegments } from '@/domain/vehicle-segments';
import { layOutCargoBoxes } from '@/ui/documents/vehicle-boxes';
import { buildPlanRecord, getItem, readSamplePlan } from '@test/support/builders';

const AREA = { x: 0, y: 0, width: 520, height: 40 };

const hundredStopPlan = buildPlanRecord({
  stops: Array.from({ length: 100 }, (_, index) => ({ items: [{ label: `Box ${index + 1}` }] })),
});

function listBoxes(record: PlanRecord) {
  return layOutCargoBoxes(buildPlannedSegments(buildLoadingSequence(record)), AREA);
}

describe('layOutCargoBoxes', () => {
  it('labels each stop with its load numbers, from the front to the door', () => {
    const boxes = listBoxes(readSamplePlan('tuesday'));

    expect(boxes.map((box) => `${box.stopLabel}: ${box.loadLabel}`)).toEqual([
      '5: 1–3',
      '4: 4–5',
      '3: 6–7',
      '2: 8–11',
      '1: 12–14',
    ]);
  });

  it('merges 100 stops into ten labelled ranges', () => {
    const boxes = listBoxes(hundredStopPlan);

    expect(boxes).toHaveLength(10);
    expect(boxes.at(0)).toMatchObject({ stopLabel: '100–91', loadLabel: '1–10' });
    expect(boxes.at(-1)).toMatchObject({ stopLabel: '10–1', loadLabel: '91–100' });
  });

  it('marks only the range that holds a blocked item', () => {
    const record = moveCargoItem(hundredStopPlan, getItem(hundredStopPlan, 'Box 1').id, 15);

    const blockedBoxes = listBoxes(record).filter((box) => box.state === 'blocked');

    expect(blockedBoxes.map((box) => box.loadLabel)).toEqual(['11–20']);
  });
});
