import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { SegmentState, VehicleSegment } from '@/domain/vehicle-segments';
import { layOutSegments } from '@/ui/vehicle/segment-layout';
import type { Rectangle } from '@/ui/vehicle/vehicle-geometry';

const MAX_RANGE_COUNT = 10;
const RANGE_GAP = 3;

/** One or more consecutive segments of the printed diagram. */
export interface CargoBox {
  bounds: Rectangle;
  state: SegmentState;
  /** "5", or "100–91" for several stops. */
  stopLabel: string;
  /** "1–3". */
  loadLabel: string;
}

function formatRange(start: number, end: number): string {
  return start === end ? String(start) : `${start}–${end}`;
}

function mergeStates(segments: readonly VehicleSegment[]): SegmentState {
  if (segments.some(({ state }) => state === 'blocked')) return 'blocked';
  return segments.every(({ state }) => state === 'not-loaded') ? 'not-loaded' : 'on-board';
}

function buildCargoBox(segments: readonly VehicleSegment[], bounds: Rectangle): CargoBox {
  const positions = segments.map(({ stop }) => stop.position);
  const startIndex = Math.min(...segments.map((segment) => segment.startIndex));
  const itemCount = sumBy(segments, (segment) => segment.itemCount);
  return {
    bounds,
    state: mergeStates(segments),
    stopLabel: formatRange(Math.max(...positions), Math.min(...positions)),
    loadLabel: formatRange(startIndex + 1, startIndex + itemCount),
  };
}

/**
 * Uses the screen's layout while it labels every segment. Beyond that, the screen reveals labels
 * on a tap; paper cannot, so neighbouring segments are merged into labelled ranges.
 */
export function layOutCargoBoxes(segments: readonly VehicleSegment[], area: Rectangle): CargoBox[] {
  const shapes = layOutSegments(segments, area, 0);
  if (shapes.every((shape) => shape.hasLabel)) {
    return shapes.map(({ segment, bounds }) => buildCargoBox([segment], bounds));
  }
  const ranges = chunk(segments, Math.ceil(segments.length / MAX_RANGE_COUNT));
  const slotWidth = area.width / ranges.length;
  return ranges.map((range, index) => {
    const x = area.x + index * slotWidth + RANGE_GAP / 2;
    return buildCargoBox(range, { ...area, x, width: slotWidth - RANGE_GAP });
  });
}
