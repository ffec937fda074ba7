import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { IconText } from '@/components/icon-text';
import { findSearchMatch, type SearchField } from '@/domain/plan-search';
import { usePlanState } from '@/hooks/use-plan-state';

/** The name and the vehicle have no entry, because the card already shows them. */
const FIELD_LABELS: Partial<Record<SearchField, string>> = {
  notes: 'Notes',
  stop: 'Stop',
  address: 'Address',
  'stop-notes': 'Stop notes',
  cargo: 'Cargo',
  tag: 'Tag',
};

interface SearchMatchLineProps {
  planId: string;
  query: string;
}

export function SearchMatchLine({ planId, query }: SearchMatchLineProps): ReactElement | null {
  const record = usePlanState((state) => state.records.get(planId));
  const match = record && findSearchMatch(record, query);
  const fieldLabel = match && FIELD_LABELS[match.field];
  if (!match || !fieldLabel) return null;
  return (
    <IconText icon={Search} color="info" numberOfLines={2} text={`${fieldLabel}: ${match.text}`} />
  );
}
