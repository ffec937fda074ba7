import type { LucideIcon } from 'lucide-react-native';
import Pin from 'lucide-react-native/icons/pin';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LoadingState } from '@/components/loading-state';
import { SectionHeader } from '@/components/section-header';
import { VirtualList, type VirtualListRef } from '@/components/virtual-list';
import type { PlanSummary } from '@/domain/plan-summary';
import { useSetting } from '@/hooks/use-setting';
import { PlanMenu } from '@/screens/shared/plan-menu';
import { SCREEN_GUTTER, spacing } from '@/ui/tokens';

import { PlanCard } from './plan-card';

const MIN_CARD_WIDTH = 330;
const CELL_PADDING = spacing.md / 2;

type GridCell =
  | { type: 'header'; key: string; icon?: LucideIcon }
  | { type: 'plan'; key: string; plan: PlanSummary };

function buildSection(title: string, plans: readonly PlanSummary[], icon?: LucideIcon): GridCell[] {
  if (plans.length === 0) return [];
  const cards = plans.map((plan): GridCell => ({ type: 'plan', key: `plan:${plan.id}`, plan }));
  return [{ type: 'header', key: title, icon }, ...cards];
}

function buildCells(plans: readonly PlanSummary[]): GridCell[] {
  const pinnedPlans = plans.filter((plan) => plan.pinned);
  const otherPlans = plans.filter((plan) => !plan.pinned);
  return [
    ...buildSection('Pinned', pinnedPlans, Pin),
    ...buildSection(pinnedPlans.length > 0 ? 'Other plans' : 'Plans', otherPlans),
  ];
}

interface PlanGridProps {
  plans: readonly PlanSummary[];
  query: string;
  isSearching: boolean;
}

export function PlanGrid({ plans, query, isSearching }: PlanGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (MIN_CARD_WIDTH * Math.max(1, fontScale))));
  const [menuPlan, setMenuPlan] = useState<PlanSummary | null>(null);
  const listRef = useRef<VirtualListRef<GridCell>>(null);
  const sortKey = useSetting('sortKey');
  const sortDirection = useSetting('sortDir');

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, sortKey, sortDirection]);

  return (
    <>
      <VirtualList
        ref={listRef}
        data={buildCells(plans)}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.type}
        numColumns={columnCount}
        overrideItemLayout={(layout, cell) => {
          layout.span = cell.type === 'header' ? columnCount : 1;
        }}
        contentContainerStyle={styles.content}
        ListFooterComponent={isSearching ? <LoadingState label="Searching older plans" /> : null}
        renderItem={({ item: cell }) =>
          cell.type === 'header' ? (
            <View style={styles.headerCell}>
              <SectionHeader title={cell.key} icon={cell.icon} />
            </View>
          ) : (
            <View style={styles.planCell}>
              <PlanCard plan={cell.plan} query={query} onOpenMenu={setMenuPlan} />
            </View>
          )
        }
      />
      {menuPlan && <PlanMenu plan={menuPlan} onClose={() => setMenuPlan(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER - CELL_PADDING },
  headerCell: { paddingHorizontal: CELL_PADDING },
  planCell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
});
