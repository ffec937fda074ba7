import type { SegmentState } from '@/domain/vehicle-segments';
import type { ColorRole } from '@/ui/palette';

interface SegmentColors {
  /** Null for cargo that is not in the vehicle. */
  fill: ColorRole | null;
  label: ColorRole;
}

const ABSENT: SegmentColors = { fill: null, label: 'panelCaption' };

export const SEGMENT_COLORS: Record<SegmentState, SegmentColors> = {
  'on-board': { fill: 'panelSegment', label: 'onPanel' },
  next: { fill: 'onPanel', label: 'panel' },
  blocked: { fill: 'panelWarning', label: 'panel' },
  loaded: { fill: 'panelSuccess', label: 'panel' },
  retained: { fill: 'panelError', label: 'panel' },
  'to-load': ABSENT,
  'not-loaded': ABSENT,
  unloaded: ABSENT,
  missing: ABSENT,
};
