import { useState, type ReactElement, type Ref } from 'react';

import type { VirtualListRef } from '@/components/virtual-list';
import { isDeliverable, isNotLoaded } from '@/domain/cargo-state';
import type { CargoItem, Plan, Stop } from '@/domain/model';
import { useSetting } from '@/hooks/use-setting';
import { ChecklistItemRow } from '@/screens/checklist/checklist-item-row';
import { ChecklistList } from '@/screens/checklist/checklist-list';
import { NotLoadedSheet } from '@/screens/load-checklist/not-loaded-sheet';
import { formatItemProblem } from '@/ui/format/cargo';

import { ItemProblemSheet } from './item-problem-sheet';
import { StopMenu } from './stop-menu';
import { describeEntry, describeStop, findStopRowIndex, type UnloadRow } from './unload-rows';
import { UnloadStopRow } from './unload-stop-row';
import { useUnloadActions } from './use-unload-actions';

interface UnloadListProps {
  ref: Ref<VirtualListRef<UnloadRow>>;
  rows: UnloadRow[];
  query: string;
  header: ReactElement | null;
  nextStop: Stop | null;
  checklistMode: Plan['checklistMode'];
  onSetExpanded: (stopId: string, isExpanded: boolean) => void;
}

export function UnloadList({
  rows,
  nextStop,
  checklistMode,
  onSetExpanded,
  ...listProps
}: UnloadListProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const { toggleItem, toggleStop } = useUnloadActions();
  const [menuItem, setMenuItem] = useState<CargoItem | null>(null);
  const [menuStop, setMenuStop] = useState<Stop | null>(null);

  const itemVariant = checklistMode === 'item' ? 'checkbox' : 'status';

  // A stop stays as it is when a tick finishes it, so that no row moves under the finger.
  function handleToggleItem(item: CargoItem): void {
    onSetExpanded(item.stopId, true);
    toggleItem(item);
  }

  function handleToggleStop(stop: Stop, isExpanded: boolean): void {
    onSetExpanded(stop.id, isExpanded);
    toggleStop(stop);
  }

  function renderRow({ item: row, index }: { item: UnloadRow; index: number }): ReactElement {
    if (row.type === 'stop') {
      return (
        <UnloadStopRow
          {...describeStop(row.group, unitSystem)}
          stop={row.group.stop}
          isTopRow={index === 0}
          isNext={row.group.stop === nextStop}
          isExpanded={row.isExpanded}
          isCheckbox={checklistMode === 'stop' || row.group.entries.length === 0}
          onToggle={handleToggleStop}
          onSetExpanded={onSetExpanded}
          onOpenMenu={setMenuStop}
        />
      );
    }
    const { item, stop } = row.entry;
    return (
      <ChecklistItemRow
        item={item}
        details={describeEntry(row.entry, unitSystem)}
        problem={formatItemProblem(item)}
        checked={item.unloaded}
        variant={isDeliverable(item) ? itemVariant : 'unavailable'}
        emphasized={stop === nextStop}
        isLast={row.isLast}
        onToggle={handleToggleItem}
        onOpenMenu={setMenuItem}
      />
    );
  }

  const ItemSheet = menuItem && isNotLoaded(menuItem) ? NotLoadedSheet : ItemProblemSheet;
  return (
    <>
      <ChecklistList
        {...listProps}
        data={rows}
        startIndex={findStopRowIndex(rows, nextStop)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
      />
      {menuItem && <ItemSheet item={menuItem} onClose={() => setMenuItem(null)} />}
      {menuStop && <StopMenu stop={menuStop} onClose={() => setMenuStop(null)} />}
    </>
  );
}
