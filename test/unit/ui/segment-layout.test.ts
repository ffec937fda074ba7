import { buildLoadingSequence } from '@/domain/loading-sequence';
import { buildPlannedSegments } from '@/domain/vehicle-segments';
import { layOutSegments } from '@/ui/vehicle/segment-layout';
import { describeVehicle } from '@/ui/vehicle/vehicle-description';
import { generatePlan } from '@test/support/generated-plans';

/** The cargo area on a 320 dp screen. */
const area = { x: 0, y: 0, width: 183, height: 40 };

function buildSegments(stopCount: number) {
  return buildPlannedSegments(buildLoadingSequence(generatePlan(1, stopCount, 2 * stopCount)));
}

describe.each([1, 2, 7, 8, 30, 100])('with %d stops', (stopCount) => {
  const segments = buildSegments(stopCount);

  it('fills the cargo area, so that it says nothing about fit', () => {
    const ends = layOutSegments(segments, area, 0).map(({ bounds }) => bounds.x + bounds.width);

    expect(Math.abs(area.width - Math.max(...ends))).toBeLessThan(2);
  });

  it('labels whichever segment has the focus', () => {
    const unlabelled = segments.filter(
      (_, index) => !layOutSegments(segments, area, index)[index]?.hasLabel,
    );

    expect(unlabelled).toEqual([]);
  });
});

it('describes each segment of a short route', () => {
  expect(describeVehicle(buildSegments(2))).toBe(
    'Vehicle, from front to door: stop 2, 2 items; stop 1, 2 items, next.',
  );
});

it('describes only the ends of a long route', () => {
  expect(describeVehicle(buildSegments(100))).toBe(
    'Vehicle, from front to door: stop 100, 2 items; stop 1, 2 items, next. 100 groups in all, 0 blocked.',
  );
});
