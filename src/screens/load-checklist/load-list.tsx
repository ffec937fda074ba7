import { createContext, use, type ReactElement, type Ref } from 'react';

import type { VirtualListRef } from '@/components/virtual-list';
import { isNotLoaded } from '@/domain/cargo-state';
import type { SequenceEntry } from '@/domain/loading-sequence';
import type { CargoItem } from '@/domain/model';
import { useSetting } from '@/hooks/use-setting';
import { ChecklistItemRow } from '@/screens/checklist/checklist-item-row';
import { ChecklistList } from '@/screens/checklist/checklist-list';
import { formatItemProblem, formatLineWeight } from '@/ui/format/cargo';
import { joinDetails } from '@/ui/format/phrases';

import { useLoadActions } from './use-load-actions';

// A context, because a new `renderItem` would render every cell again on each tick.
const NextEntryContext = createContext<SequenceEntry | null>(null);

interface LoadListProps {
  ref: Ref<VirtualListRef<SequenceEntry>>;
  entries: SequenceEntry[];
  nextEntry: SequenceEntry | null;
  query: string;
  header: ReactElement | null;
  onOpenMenu: (item: CargoItem) => void;
}

export function LoadList({
  entries,
  nextEntry,
  onOpenMenu,
  ...listProps
}: LoadListProps): ReactElement {
  const lastIndex = entries.length - 1;
  return (
    <NextEntryContext value={nextEntry}>
      <ChecklistList
        {...listProps}
        data={entries}
        // The row above the next one.
        startIndex={(nextEntry?.loadNumber ?? 0) - 2}
        keyExtractor={(entry) => entry.item.id}
        renderItem={({ item: entry, index }) => (
          <LoadRow
            entry={entry}
            isFirst={index === 0}
            isLast={index === lastIndex}
            onOpenMenu={onOpenMenu}
          />
        )}
      />
    </NextEntryContext>
  );
}

interface LoadRowProps {
  entry: SequenceEntry;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu: (item: CargoItem) => void;
}

function LoadRow({ entry, ...rowProps }: LoadRowProps): ReactElement {
  const { item, stop, loadNumber } = entry;
  const unitSystem = useSetting('unitSystem');
  const nextEntry = use(NextEntryContext);
  const { toggleItem } = useLoadActions();
  return (
    <ChecklistItemRow
      {...rowProps}
      item={item}
      details={joinDetails(
        `No. ${loadNumber}`,
        `Stop ${stop.position}`,
        formatLineWeight(item, unitSystem),
      )}
      problem={isNotLoaded(item) ? formatItemProblem(item) : null}
      checked={item.loaded}
      variant={isNotLoaded(item) ? 'unavailable' : 'checkbox'}
      highlighted={entry === nextEntry}
      onToggle={toggleItem}
    />
  );
}
