import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {
  createContext,
  use,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { SplitView } from '@/components/layout/split-view';
import {
  ReorderableList,
  type RenderRow,
  type ReorderableListRef,
} from '@/components/reorderable/reorderable-list';
import { SectionHeader } from '@/components/section-header';
import { moveCargoItem } from '@/domain/edits/order-edits';
import { buildLoadingSequence, type SequenceEntry } from '@/domain/loading-sequence';
import type { CargoItem } from '@/domain/model';
import { usePlan } from '@/hooks/use-plan';
import { useSetting } from '@/hooks/use-setting';
import { PlannedVehiclePanel, PlanOverview } from '@/screens/plan-detail/plan-overview';
import { usePlanEdits } from '@/screens/shared/use-plan-edits';
import { announceAction } from '@/ui/feedback';
import { useWindowLayout } from '@/ui/window-layout';

import { LoadingRow } from './loading-row';
import { LoadingRowMenu } from './loading-row-menu';
import { OrderNotices } from './order-notices';
import { OrderRulesSheet } from './order-rules-sheet';
import { useOrderActions } from './use-order-actions';

// A context, because a new `renderRow` would render every cell again on each move.
const MovedItemIdContext = createContext<string | null>(null);

/** Also highlights the row that was moved last, to show where it went. */
function HighlightedRow(rowProps: ComponentProps<typeof LoadingRow>): ReactElement {
  const wasMoved = use(MovedItemIdContext) === rowProps.item.id;
  return <LoadingRow {...rowProps} highlighted={rowProps.highlighted || wasMoved} />;
}

interface LoadingListProps {
  listFooter: ReactNode;
  sidebarFooter: ReactNode;
}

export function LoadingList({ listFooter, sidebarFooter }: LoadingListProps): ReactElement {
  const record = usePlan();
  const unitSystem = useSetting('unitSystem');
  const { isWide } = useWindowLayout();
  const { applyEdit } = usePlanEdits();
  const { recalculateOrder } = useOrderActions(record);
  const listRef = useRef<ReorderableListRef>(null);
  const [movedItemId, setMovedItemId] = useState<string | null>(null);
  const [menuItem, setMenuItem] = useState<CargoItem | null>(null);
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);

  const sequence = buildLoadingSequence(record);
  const itemCount = record.cargo.length;
  const stopCount = record.stops.length;

  function handleMove(item: CargoItem, loadNumber: number): void {
    setMovedItemId(item.id);
    announceAction(`${item.label} moved to number ${loadNumber} of ${itemCount}`);
    applyEdit(item.planId, (current) => moveCargoItem(current, item.id, loadNumber));
  }

  function scrollToSegment({ startIndex }: { startIndex: number }): void {
    listRef.current?.scrollToRow(startIndex);
  }

  const renderRow: RenderRow<SequenceEntry> = ({ item: entry, drag, isActive }) => (
    <HighlightedRow
      {...entry}
      itemCount={itemCount}
      stopCount={stopCount}
      unitSystem={unitSystem}
      highlighted={isActive}
      onDragStart={drag}
      onMove={handleMove}
      onOpenMenu={setMenuItem}
    />
  );

  return (
    <SplitView
      sidebar={
        <>
          <PlanOverview onSelectSegment={scrollToSegment} />
          {sidebarFooter}
        </>
      }
    >
      <MovedItemIdContext value={movedItemId}>
        <ReorderableList
          ref={listRef}
          rows={sequence}
          getRowKey={(entry) => entry.item.id}
          renderRow={renderRow}
          onMove={(entry, loadNumber) => handleMove(entry.item, loadNumber)}
          handleSide="left"
          header={
            <>
              {!isWide && (
                <PlannedVehiclePanel sequence={sequence} onSelectSegment={scrollToSegment} />
              )}
              <OrderNotices
                record={record}
                blockedCount={sequence.filter((entry) => entry.blockerCount > 0).length}
                onShowRules={() => setIsRulesSheetOpen(true)}
              />
              <SectionHeader
                title="1 = load first / deepest"
                trailing={
                  <Chip
                    variant="plain"
                    icon={RefreshCw}
                    label="Recalculate"
                    onPress={recalculateOrder}
                  />
                }
              />
            </>
          }
          footer={
            <>
              <SectionHeader title={`${itemCount} = load last / nearest door`} />
              {record.plan.orderMode === 'custom' && (
                <Button
                  variant="text"
                  icon={CircleQuestionMark}
                  label="How this order works"
                  onPress={() => setIsRulesSheetOpen(true)}
                />
              )}
              {listFooter}
            </>
          }
        />
      </MovedItemIdContext>
      {isRulesSheetOpen && <OrderRulesSheet onClose={() => setIsRulesSheetOpen(false)} />}
      {menuItem && (
        <LoadingRowMenu
          item={menuItem}
          record={record}
          onClose={() => setMenuItem(null)}
          onMove={(loadNumber) => {
            handleMove(menuItem, loadNumber);
            listRef.current?.scrollToRow(loadNumber - 1);
          }}
        />
      )}
    </SplitView>
  );
}
