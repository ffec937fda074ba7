import type { SegmentState, VehicleSegment } from '@/domain/vehicle-segments';
import { formatCount } from '@/ui/format/phrases';

/** Above this count, a screen reader gets the ends and the next segment instead of every one. */
const MAX_LISTED_SEGMENT_COUNT = 8;

export const SEGMENT_STATE_LABELS: Record<SegmentState, string> = {
  'on-board': '',
  next: 'next',
  blocked: 'blocked',
  'to-load': 'to load',
  loaded: 'loaded',
  'not-loaded': 'not loaded',
  unloaded: 'unloaded',
  missing: 'missing',
  retained: 'still on board',
};

function describeSegment({ stop, itemCount, state }: VehicleSegment): string {
  const parts = [`stop ${stop.position}`, formatCount(itemCount, 'item')];
  return [...parts, SEGMENT_STATE_LABELS[state]].filter(Boolean).join(', ');
}

export function describeVehicle(segments: readonly VehicleSegment[]): string {
  const listedSegments = segments.filter(
    (segment, index) =>
      segments.length <= MAX_LISTED_SEGMENT_COUNT ||
      segment.state === 'next' ||
      index === 0 ||
      index === segments.length - 1,
  );
  const description = `Vehicle, from front to door: ${listedSegments.map(describeSegment).join('; ')}.`;
  if (listedSegments.length === segments.length) return description;
  const blockedCount = segments.filter((segment) => segment.state === 'blocked').length;
  return `${description} ${segments.length} groups in all, ${blockedCount} blocked.`;
}
