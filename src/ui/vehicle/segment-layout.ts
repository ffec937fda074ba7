import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { VehicleSegment } from '@/domain/vehicle-segments';

import type { Rectangle } from './vehicle-geometry';

const SEGMENT_GAP = 3;
const DIGIT_WIDTH = 8;
const LABEL_PADDING = 6;
/** The share of the cargo area that labelled segments get when not all of them fit. */
const LABELLED_SHARE = 0.6;

export interface SegmentShape {
  segment: VehicleSegment;
  bounds: Rectangle;
  hasLabel: boolean;
}

/**
 * Spreads `segments` over the whole of `area`, whatever their size, so the result shows order and
 * says nothing about fit. When there is no room to label them all, those around `focusIndex` keep
 * their labels and the others become thin bars.
 */
export function layOutSegments(
  segments: readonly VehicleSegment[],
  area: Rectangle,
  focusIndex: number,
): SegmentShape[] {
  const digitCount = String(Math.max(...segments.map(({ stop }) => stop.position))).length;
  const minSlotWidth = digitCount * DIGIT_WIDTH + LABEL_PADDING + SEGMENT_GAP;
  const slotWidths =
    segments.length * minSlotWidth <= area.width
      ? distributeByItemCount(segments, area.width, minSlotWidth)
      : distributeAroundFocus(segments.length, area.width, minSlotWidth, focusIndex);

  let slotX = area.x;
  return segments.map((segment, index) => {
    const slotWidth = slotWidths[index] ?? 0;
    const gap = Math.min(SEGMENT_GAP, slotWidth / 3);
    const bounds = { ...area, x: slotX + gap / 2, width: slotWidth - gap };
    slotX += slotWidth;
    return { segment, bounds, hasLabel: slotWidth >= minSlotWidth };
  });
}

export interface RangeLabel {
  text: string;
  bounds: Rectangle;
}

/** Labels the thin bars on each side of the labelled segments with their first and last stop. */
export function layOutRangeLabels(shapes: readonly SegmentShape[]): RangeLabel[] {
  const isBar = (shape: SegmentShape): boolean => !shape.hasLabel;
  return [takeWhile(shapes, isBar), takeRightWhile(shapes, isBar)].flatMap((bars) => {
    const [first, last] = [bars[0], bars.at(-1)];
    if (!first || !last) return [];
    const text = `${first.segment.stop.position}…${last.segment.stop.position}`;
    const width = (text.length + 1) * DIGIT_WIDTH + LABEL_PADDING;
    const spareWidth = last.bounds.x + last.bounds.width - first.bounds.x - width;
    if (spareWidth < LABEL_PADDING) return [];
    const { x, y, height } = first.bounds;
    return {
      text,
      bounds: { x: x + spareWidth / 2, y: y + height / 4, width, height: height / 2 },
    };
  });
}

function distributeByItemCount(
  segments: readonly VehicleSegment[],
  totalWidth: number,
  minSlotWidth: number,
): number[] {
  const itemCount = sumBy(segments, (segment) => segment.itemCount);
  const spareWidth = totalWidth - segments.length * minSlotWidth;
  return segments.map((segment) => minSlotWidth + (spareWidth * segment.itemCount) / itemCount);
}

function distributeAroundFocus(
  segmentCount: number,
  totalWidth: number,
  minSlotWidth: number,
  focusIndex: number,
): number[] {
  const labelledCount = Math.floor((totalWidth * LABELLED_SHARE) / minSlotWidth);
  const centeredStart = focusIndex - Math.floor(labelledCount / 2);
  const startIndex = Math.max(0, Math.min(centeredStart, segmentCount - labelledCount));
  const barWidth = (totalWidth - labelledCount * minSlotWidth) / (segmentCount - labelledCount);
  return Array.from({ length: segmentCount }, (_, index) =>
    index >= startIndex && index < startIndex + labelledCount ? minSlotWidth : barWidth,
  );
}
