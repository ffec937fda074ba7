import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/card';
import type { Backup } from '@/domain/backup/backup-format';
import { sumWeightKg } from '@/domain/weight';
import { PlanFigures } from '@/screens/shared/plan-figures';
import { formatDateTime } from '@/ui/format/dates';
import { formatCount, joinDetails } from '@/ui/format/phrases';

interface BackupPanelProps {
  backup: Backup;
  /** Becomes the title, in place of the plan count and version. */
  planName?: string;
}

export function BackupPanel({ backup, planName }: BackupPanelProps): ReactElement {
  const { plans, version, exportedAt } = backup;
  const contents = `${formatCount(plans.length, 'plan')}, version ${version}`;
  const totals = {
    stopCount: sumBy(plans, ({ stops }) => stops.length),
    itemCount: sumBy(plans, ({ cargo }) => cargo.length),
    totalWeightKg: sumBy(plans, ({ cargo }) => sumWeightKg(cargo)),
  };
  return (
    <Panel>
      <View>
        <AppText role="heading" variant="title" color="onPanel">
          {planName ?? contents}
        </AppText>
        <AppText variant="detail" color="panelCaption">
          {joinDetails(
            planName && contents,
            exportedAt && `Exported ${formatDateTime(new Date(exportedAt))}`,
          )}
        </AppText>
      </View>
      <PlanFigures onPanel totals={totals} />
    </Panel>
  );
}
