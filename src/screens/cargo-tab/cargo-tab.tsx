import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ScreenBody } from '@/components/layout/screen';
import { SplitView } from '@/components/layout/split-view';
import { VirtualList, type VirtualListRef } from '@/components/virtual-list';
import { sortByLoadIndex } from '@/domain/loading-order';
import type { CargoItem, PlanRecord, Stop } from '@/domain/model';
import { groupCargoByStop } from '@/domain/stop-lookup';
import { sumWeightKg } from '@/domain/weight';
import { usePlan } from '@/hooks/use-plan';
import { useSetting } from '@/hooks/use-setting';
import { NoCargoState } from '@/screens/plan-detail/no-cargo-state';
import { PlanOverview } from '@/screens/plan-detail/plan-overview';
import { useEditorNavigation } from '@/screens/plan-detail/use-editor-navigation';

import { CargoRow } from './cargo-row';
import { StopHeading } from './stop-heading';

type CargoListRow =
  | { type: 'stop'; key: string; stop: Stop; weightKg: number | null }
  | { type: 'item'; key: string; item: CargoItem; isFirst: boolean; isLast: boolean };

function buildRows({ stops, cargo }: PlanRecord): CargoListRow[] {
  return groupCargoByStop(stops, sortByLoadIndex(cargo)).flatMap(
    ({ stop, items }): CargoListRow[] => [
      {
        type: 'stop',
        key: `stop:${stop.id}`,
        stop,
        weightKg: items.length > 0 ? sumWeightKg(items) : null,
      },
      ...items.map((item, index): CargoListRow => ({
        type: 'item',
        key: `item:${item.id}`,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ],
  );
}

export function CargoTab(): ReactElement {
  const record = usePlan();
  const unitSystem = useSetting('unitSystem');
  const { openNewCargo } = useEditorNavigation();
  const listRef = useRef<VirtualListRef<CargoListRow>>(null);

  if (record.cargo.length === 0) {
    return (
      <ScreenBody isTab>
        <NoCargoState title="No cargo yet" message="Add what you deliver at each stop." />
      </ScreenBody>
    );
  }

  const rows = buildRows(record);

  function scrollToStop(stop: Stop): void {
    const index = rows.findIndex((row) => row.type === 'stop' && row.stop.id === stop.id);
    void listRef.current?.scrollToIndex({ index });
  }

  return (
    <ScreenBody
      isTab
      floatingButton={
        <Button variant="floating" label="Add cargo" icon={Plus} onPress={openNewCargo} />
      }
    >
      <SplitView sidebar={<PlanOverview onSelectSegment={({ stop }) => scrollToStop(stop)} />}>
        <VirtualList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item: row }) =>
            row.type === 'stop' ? (
              <StopHeading
                stop={row.stop}
                weightKg={row.weightKg}
                unitSystem={unitSystem}
                onAddCargo={openNewCargo}
              />
            ) : (
              <CargoRow
                item={row.item}
                isFirst={row.isFirst}
                isLast={row.isLast}
                unitSystem={unitSystem}
              />
            )
          }
        />
      </SplitView>
    </ScreenBody>
  );
}
