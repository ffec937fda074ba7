import { compact } from 'es-toolkit/array';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { BadgeProps } from '@/components/badge';
import { buildLoadingSequence } from '@/domain/loading-sequence';
import type { PlanRecord } from '@/domain/model';
import { summarizePlan } from '@/domain/plan-summary';
import type { UnitSystem } from '@/domain/units';
import { hasRouteStarted } from '@/ui/documents/delivery-sheet';
import { countProblems } from '@/ui/documents/figures';
import { formatCargoTotals } from '@/ui/format/cargo';
import { formatCount, formatProgress } from '@/ui/format/phrases';

import type { SheetKind } from './use-share-actions';

export interface SheetSummary {
  kind: SheetKind;
  title: string;
  description: string;
  badges: BadgeProps[];
  isAvailable: boolean;
  /** This is the sheet that the plan needs next. */
  isPrimary: boolean;
}

function summarizeLoadSheet(record: PlanRecord, unitSystem: UnitSystem): SheetSummary {
  const hasCargo = record.cargo.length > 0;
  const blockedCount = buildLoadingSequence(record).filter(
    (entry) => entry.blockerCount > 0,
  ).length;
  const warnings = compact([
    blockedCount > 0 && `${blockedCount} blocked`,
    record.plan.orderOutdated && 'Order may be outdated',
  ]);
  return {
    kind: 'load',
    title: 'Load sheet',
    description: hasCargo
      ? 'The vehicle and the loading order, with a box to tick for each item.'
      : 'Add cargo to print a loading order.',
    badges: [
      { label: formatCargoTotals(record.cargo, unitSystem) },
      ...warnings.map((label): BadgeProps => ({ label, tone: 'warning', icon: TriangleAlert })),
    ],
    isAvailable: hasCargo,
    isPrimary: hasCargo && !hasRouteStarted(record),
  };
}

function summarizeDeliverySheet(record: PlanRecord, isPrimary: boolean): SheetSummary {
  const { stopCount, itemCount, unloadedCount } = summarizePlan(record);
  const problemCount = countProblems(record);
  const isReport = itemCount > 0 && hasRouteStarted(record);
  const totals = isReport
    ? formatProgress(unloadedCount, itemCount, 'unloaded')
    : formatCount(stopCount, 'stop');
  const problemBadge: BadgeProps = {
    label: formatCount(problemCount, 'problem'),
    tone: 'error',
    icon: CircleAlert,
  };
  return {
    kind: 'delivery',
    title: 'Delivery sheet',
    description: isReport
      ? 'The day’s report: what was unloaded at each stop, and every problem.'
      : 'The stops in driving order, each with its cargo and a line to sign.',
    badges: problemCount > 0 ? [{ label: totals }, problemBadge] : [{ label: totals }],
    isAvailable: true,
    isPrimary,
  };
}

export function summarizeSheets(record: PlanRecord, unitSystem: UnitSystem): SheetSummary[] {
  const loadSheet = summarizeLoadSheet(record, unitSystem);
  return [loadSheet, summarizeDeliverySheet(record, !loadSheet.isPrimary)];
}
