import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import { searchPlans } from '@/domain/plan-search';
import { sortPlans } from '@/domain/plan-sorting';
import { usePlanState } from '@/hooks/use-plan-state';
import { useSetting } from '@/hooks/use-setting';
import { useSettingsUpdate } from '@/screens/shared/use-settings-update';
import { formatCount } from '@/ui/format/phrases';

import { PlanFilters } from './plan-filters';
import { PlanGrid } from './plan-grid';

/** Searches, filters and sorts the plans. */
export function PlanBrowser(): ReactElement {
  const [query, setQuery] = useState('');
  const trimmedQuery = query.trim();
  const summaries = usePlanState((state) => state.summaries);
  const searchedRecords = usePlanState((state) => (trimmedQuery ? state.records : null));
  const sortKey = useSetting('sortKey');
  const sortDirection = useSetting('sortDir');
  const showArchived = useSetting('showArchived');

  const sortedPlans = sortPlans([...summaries.values()], sortKey, sortDirection);
  const matchingIds = searchedRecords && searchPlans([...searchedRecords.values()], trimmedQuery);
  const matchingPlans = sortedPlans.filter((plan) => matchingIds?.has(plan.id) ?? true);
  const visiblePlans = matchingPlans.filter((plan) => showArchived || !plan.archived);
  // After launch the records are read in the background, and only those read can match.
  const isSearching = searchedRecords !== null && searchedRecords.size < summaries.size;

  return (
    <>
      <PlanFilters query={query} onChangeQuery={setQuery} />
      {visiblePlans.length > 0 && (
        <PlanGrid plans={visiblePlans} query={trimmedQuery} isSearching={isSearching} />
      )}
      {visiblePlans.length === 0 &&
        (isSearching ? (
          <LoadingState label="Searching your plans" />
        ) : (
          <NoVisiblePlans
            query={trimmedQuery}
            archivedCount={matchingPlans.length}
            onClearQuery={() => setQuery('')}
          />
        ))}
    </>
  );
}

interface NoVisiblePlansProps {
  query: string;
  archivedCount: number;
  onClearQuery: () => void;
}

function NoVisiblePlans({ query, archivedCount, onClearQuery }: NoVisiblePlansProps): ReactElement {
  const updateSettings = useSettingsUpdate();
  const hasQuery = query !== '';
  return (
    <EmptyState
      icon={hasQuery ? SearchX : Archive}
      tone="neutral"
      title={hasQuery ? `No matches for “${query}”` : 'All plans are archived'}
      message={
        hasQuery
          ? 'Search looks in plans, vehicles, notes, stops, addresses, cargo and tags.'
          : 'Start a new plan, or bring an archived one back.'
      }
    >
      {hasQuery && <Button variant="secondary" label="Clear search" onPress={onClearQuery} />}
      {archivedCount > 0 && (
        <Button
          variant={hasQuery ? 'text' : 'secondary'}
          label={`Show ${formatCount(archivedCount, 'archived plan')}`}
          onPress={() => updateSettings({ showArchived: true })}
        />
      )}
    </EmptyState>
  );
}
