import type { ReactElement } from 'react';

import { FigureRow } from '@/components/figure-row';
import { formatNumber } from '@/domain/numbers';
import type { PlanSummary } from '@/domain/plan-summary';
import { useSetting } from '@/hooks/use-setting';
import { formatWeight } from '@/ui/format/measures';

interface PlanFiguresProps {
  totals: Pick<PlanSummary, 'stopCount' | 'itemCount' | 'totalWeightKg'>;
  onPanel?: boolean;
}

export function PlanFigures({ totals, onPanel }: PlanFiguresProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  return (
    <FigureRow
      onPanel={onPanel}
      figures={[
        { caption: 'Stops', value: formatNumber(totals.stopCount) },
        { caption: 'Items', value: formatNumber(totals.itemCount) },
        { caption: 'Weight', value: formatWeight(totals.totalWeightKg, unitSystem) },
      ]}
    />
  );
}
