import Archive from 'lucide-react-native/icons/archive';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { SearchField } from '@/components/fields/search-field';
import { Row } from '@/components/stack';
import { useSetting } from '@/hooks/use-setting';
import { useSettingsUpdate } from '@/screens/shared/use-settings-update';
import { SCREEN_GUTTER, spacing } from '@/ui/tokens';

import { SORT_OPTIONS } from './sort-options';
import { SortSheet } from './sort-sheet';

interface PlanFiltersProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function PlanFilters({ query, onChangeQuery }: PlanFiltersProps): ReactElement {
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const sortOption = SORT_OPTIONS[useSetting('sortKey')];
  const sortDirection = useSetting('sortDir');
  const showArchived = useSetting('showArchived');
  const updateSettings = useSettingsUpdate();
  return (
    <Row wrap style={styles.filters}>
      <View style={styles.search}>
        <SearchField
          placeholder="Search plans, stops, cargo"
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
      <Row wrap style={styles.chips}>
        <Chip
          icon={sortDirection === 'desc' ? ArrowDownWideNarrow : ArrowUpNarrowWide}
          label={sortOption.label}
          accessibleName={`Sort: ${sortOption.label}, ${sortOption[sortDirection]}`}
          onPress={() => setIsSortSheetOpen(true)}
        />
        <Chip
          role="switch"
          icon={Archive}
          label="Archived"
          checked={showArchived}
          onPress={() => updateSettings({ showArchived: !showArchived })}
        />
      </Row>
      {isSortSheetOpen && <SortSheet onClose={() => setIsSortSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { rowGap: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
  // In a window too narrow for both, the chips wrap below the search field.
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  chips: { maxWidth: '100%' },
});
