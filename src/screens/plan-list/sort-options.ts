import type { SortDirection, SortKey } from '@/domain/settings';

interface SortOption extends Record<SortDirection, string> {
  label: string;
  defaultDirection: SortDirection;
}

export const SORT_OPTIONS: Record<SortKey, SortOption> = {
  updated: {
    label: 'Updated',
    desc: 'Newest first',
    asc: 'Oldest first',
    defaultDirection: 'desc',
  },
  created: {
    label: 'Created',
    desc: 'Newest first',
    asc: 'Oldest first',
    defaultDirection: 'desc',
  },
  name: { label: 'Name', desc: 'Z to A', asc: 'A to Z', defaultDirection: 'asc' },
  weight: {
    label: 'Total weight',
    desc: 'Heaviest first',
    asc: 'Lightest first',
    defaultDirection: 'desc',
  },
};
