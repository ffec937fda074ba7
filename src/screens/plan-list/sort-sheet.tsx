import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/chip-group';
import { Sheet, SheetBody } from '@/components/overlays/sheet';
import { SegmentedControl } from '@/components/segmented-control';
import { SORT_KEYS, type SortDirection } from '@/domain/settings';
import { useSetting } from '@/hooks/use-setting';
import { useSettingsUpdate } from '@/screens/shared/use-settings-update';

import { SORT_OPTIONS } from './sort-options';

export function SortSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Sort plans" subtitle="Pinned plans stay on top." onClose={onClose}>
      <SortControls />
    </Sheet>
  );
}

function SortControls(): ReactElement {
  const sortKey = useSetting('sortKey');
  const sortDirection = useSetting('sortDir');
  const updateSettings = useSettingsUpdate();
  const sortOption = SORT_OPTIONS[sortKey];
  const directions: SortDirection[] =
    sortOption.defaultDirection === 'asc' ? ['asc', 'desc'] : ['desc', 'asc'];
  return (
    <SheetBody>
      <ChipGroup
        label="Sort by"
        values={SORT_KEYS}
        getLabel={(key) => SORT_OPTIONS[key].label}
        selectedValue={sortKey}
        onSelect={(key) =>
          updateSettings({ sortKey: key, sortDir: SORT_OPTIONS[key].defaultDirection })
        }
      />
      <SegmentedControl
        label="Direction"
        options={directions.map((value) => ({ value, label: sortOption[value] }))}
        value={sortDirection}
        onChange={(sortDir) => updateSettings({ sortDir })}
      />
    </SheetBody>
  );
}
