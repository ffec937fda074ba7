import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Panel } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { VehicleDiagram } from '@/components/vehicle/vehicle-diagram';
import { VehicleLegend } from '@/components/vehicle/vehicle-legend';
import { buildLoadingSequence, type SequenceEntry } from '@/domain/loading-sequence';
import { summarizePlan } from '@/domain/plan-summary';
import { buildPlannedSegments, type VehicleSegment } from '@/domain/vehicle-segments';
import { usePlan } from '@/hooks/use-plan';
import { PlanFigures } from '@/screens/shared/plan-figures';

interface PlanOverviewProps {
  onSelectSegment: (segment: VehicleSegment) => void;
}

/** The diagram, totals and notes that stand beside a tab's list in a wide window. */
export function PlanOverview({ onSelectSegment }: PlanOverviewProps): ReactElement {
  const record = usePlan();
  return (
    <>
      {record.cargo.length > 0 && (
        <PlannedVehiclePanel
          sequence={buildLoadingSequence(record)}
          onSelectSegment={onSelectSegment}
        />
      )}
      <Card>
        <PlanFigures totals={summarizePlan(record)} />
        {record.plan.notes ? <IconText icon={StickyNote} text={record.plan.notes} /> : null}
      </Card>
    </>
  );
}

export function PlannedVehiclePanel({
  sequence,
  onSelectSegment,
}: PlanOverviewProps & { sequence: readonly SequenceEntry[] }): ReactElement {
  const segments = buildPlannedSegments(sequence);
  return (
    <Panel>
      <View>
        <VehicleDiagram segments={segments} onSelectSegment={onSelectSegment} />
        <VehicleLegend segments={segments} />
      </View>
    </Panel>
  );
}
