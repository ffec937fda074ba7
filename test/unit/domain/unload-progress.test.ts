import { calculateLoadProgress } from '@/domain/load-progress';
import { buildLoadingSequence } from '@/domain/loading-sequence';
import type { PlanRecord } from '@/domain/model';
import { calculateUnloadProgress } from '@/domain/unload-progress';
import {
  buildLoadingSegments,
  buildPlannedSegments,
  buildUnloadingSegments,
} from '@/domain/vehicle-segments';
import { buildException, buildPlanRecord, buildThreeStopPlan } from '@test/support/builders';

function listUnloadingStates(record: PlanRecord) {
  const { sequence, nextStop } = calculateUnloadProgress(record);
  return buildUnloadingSegments(sequence, nextStop).map((segment) => segment.state);
}

describe.each([
  ['unloaded', { unloaded: true }],
  ['not-loaded', { notLoadedReason: 'cancelled' }],
  ['missing', { deliveryException: buildException('missing') }],
] as const)('when the item at the door is %s', (segmentState, fields) => {
  const record = buildThreeStopPlan({}, { A: fields });

  it('is no longer counted as on board', () => {
    expect(calculateUnloadProgress(record)).toMatchObject({
      sequence: [{ depth: 1 }, { depth: 0 }, { depth: 0 }],
      weightOnBoardKg: 20,
    });
  });

  it('makes the second stop next', () => {
    expect(listUnloadingStates(record)).toEqual(['on-board', 'next', segmentState]);
  });
});

describe('when the item at the door is refused', () => {
  const record = buildThreeStopPlan({}, { A: { deliveryException: buildException('refused') } });

  it('stays on board and blocks the later stops', () => {
    expect(calculateUnloadProgress(record)).toMatchObject({
      sequence: [{ depth: 2, blockerCount: 1 }, { depth: 1, blockerCount: 1 }, { blockerCount: 0 }],
      weightOnBoardKg: 30,
    });
  });

  it('does not hold up the next stop', () => {
    expect(listUnloadingStates(record)).toEqual(['blocked', 'next', 'retained']);
  });
});

it('draws one planned segment for each run of a stop’s items', () => {
  const record = buildPlanRecord({
    orderMode: 'custom',
    stops: [
      { items: [{ loadIndex: 1 }, { loadIndex: 4 }] },
      { items: [{ loadIndex: 2 }, { loadIndex: 3 }] },
    ],
  });

  expect(buildPlannedSegments(buildLoadingSequence(record))).toMatchObject([
    { stop: { position: 1 }, startIndex: 0, itemCount: 1, state: 'blocked' },
    { stop: { position: 2 }, startIndex: 1, itemCount: 2, state: 'on-board' },
    { stop: { position: 1 }, startIndex: 3, itemCount: 1, state: 'next' },
  ]);
});

it('draws loaded, next and remaining segments during loading', () => {
  const { sequence, nextEntry } = calculateLoadProgress(
    buildThreeStopPlan({}, { C: { loaded: true } }),
  );

  expect(buildLoadingSegments(sequence, nextEntry).map((segment) => segment.state)).toEqual([
    'loaded',
    'next',
    'to-load',
  ]);
});
