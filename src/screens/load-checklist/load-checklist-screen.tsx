import { useRef, useState, type ReactElement } from 'react';

import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import type { VirtualListRef } from '@/components/virtual-list';
import { filterEntries } from '@/domain/cargo-search';
import { isAwaitingLoad } from '@/domain/cargo-state';
import { calculateLoadProgress } from '@/domain/load-progress';
import type { SequenceEntry } from '@/domain/loading-sequence';
import type { CargoItem } from '@/domain/model';
import { usePlan } from '@/hooks/use-plan';
import { ChecklistScreen } from '@/screens/checklist/checklist-screen';
import { useCargoFinder } from '@/screens/checklist/use-cargo-finder';
import { NoCargoState } from '@/screens/plan-detail/no-cargo-state';

import { LoadFooter } from './load-footer';
import { LoadList } from './load-list';
import { LoadPanel, LoadProgressLine } from './load-overview';
import { NotLoadedSheet } from './not-loaded-sheet';
import { useLoadActions } from './use-load-actions';

const TITLE = 'Load checklist';

export function LoadChecklistScreen(): ReactElement {
  const record = usePlan();
  const { toggleItem, menuActions } = useLoadActions();
  const [sheetItem, setSheetItem] = useState<CargoItem | null>(null);
  const listRef = useRef<VirtualListRef<SequenceEntry>>(null);

  const progress = calculateLoadProgress(record);
  const { sequence, nextEntry } = progress;
  const finder = useCargoFinder({
    sequence,
    currentStop: nextEntry?.stop ?? null,
    isPending: isAwaitingLoad,
    tickItem: toggleItem,
  });
  const query = finder.query?.trim() ?? '';
  const entries = filterEntries(sequence, query);

  if (sequence.length === 0) {
    return (
      <Screen header={<Header title={TITLE} subtitle={record.plan.name} />}>
        <NoCargoState
          title="Nothing to load yet"
          message="Add cargo, then tick it on board here."
        />
      </Screen>
    );
  }

  function scrollToIndex(index: number): void {
    void listRef.current?.scrollToIndex({ index: Math.min(index, entries.length - 1) });
  }

  function loadNextEntry({ item, loadNumber }: SequenceEntry): void {
    toggleItem(item);
    // The row that was just ticked stays visible above the new next one.
    scrollToIndex(loadNumber - 1);
  }

  const panelProps = { progress, onSelectIndex: scrollToIndex };
  return (
    <>
      <ChecklistScreen
        title={TITLE}
        planName={record.plan.name}
        menuActions={menuActions}
        finder={finder}
        overview={
          <>
            <LoadPanel {...panelProps} showsDiagram showsNextItem />
            <LoadProgressLine progress={progress} />
          </>
        }
        compactOverview={
          <>
            {finder.query === null && <LoadPanel {...panelProps} showsNextItem />}
            <LoadProgressLine progress={progress} />
          </>
        }
        overviewRemainder={<LoadPanel {...panelProps} showsDiagram />}
        footer={
          <LoadFooter progress={progress} onLoaded={loadNextEntry} onNotLoaded={setSheetItem} />
        }
        renderList={(listHeader) => (
          <LoadList
            ref={listRef}
            entries={entries}
            nextEntry={nextEntry}
            query={query}
            header={listHeader}
            onOpenMenu={setSheetItem}
          />
        )}
      />
      {sheetItem && <NotLoadedSheet item={sheetItem} onClose={() => setSheetItem(null)} />}
    </>
  );
}
