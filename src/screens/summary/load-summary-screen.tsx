import type { ReactElement } from 'react';

import { Panel } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { countNotLoadedPieces } from '@/domain/cargo-state';
import { calculateLoadProgress } from '@/domain/load-progress';
import { usePlan } from '@/hooks/use-plan';
import { useSetting } from '@/hooks/use-setting';
import { formatWeight } from '@/ui/format/measures';

import { SummaryList } from './summary-list';

export function LoadSummaryScreen(): ReactElement {
  const record = usePlan();
  const unitSystem = useSetting('unitSystem');
  const { notLoadedEntries, loadedCount, loadedWeightKg } = calculateLoadProgress(record);
  return (
    <Screen header={<Header title="Load summary" subtitle={record.plan.name} />}>
      <SummaryList
        entries={notLoadedEntries}
        sections={[{ title: 'Stayed behind', countPieces: countNotLoadedPieces }]}
        header={
          <Panel>
            <FigureRow
              onPanel
              figures={[
                { caption: 'Loaded', value: loadedCount },
                { caption: 'Not loaded', value: notLoadedEntries.length },
                { caption: 'On board', value: formatWeight(loadedWeightKg, unitSystem) },
              ]}
            />
          </Panel>
        }
      />
    </Screen>
  );
}
