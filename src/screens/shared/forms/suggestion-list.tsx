import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/card';
import { Icon } from '@/components/icon';
import { MenuRow } from '@/components/menu-row';
import type { PlanRecord } from '@/domain/model';
import { usePlanState } from '@/hooks/use-plan-state';

interface SuggestionListProps<Entry> {
  query: string;
  findEntries: (records: Iterable<PlanRecord>, query: string) => Entry[];
  describeEntry: (entry: Entry) => { title: string; description: string | null };
  onSelect: (entry: Entry) => void;
}

/** Entries from earlier plans that match what is being typed. */
export function SuggestionList<Entry>({
  query,
  findEntries,
  describeEntry,
  onSelect,
}: SuggestionListProps<Entry>): ReactElement | null {
  const records = usePlanState((state) => state.records);
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);
  const entries = query === selectedTitle ? [] : findEntries([...records.values()], query);
  if (entries.length === 0) return null;

  return (
    <View role="group" aria-label="Suggestions">
      {entries.map((entry, index) => (
        <CardRow key={index} isFirst={index === 0} isLast={index === entries.length - 1}>
          <MenuRow
            {...describeEntry(entry)}
            leading={<Icon source={RotateCcw} color="info" size={18} />}
            onPress={() => {
              setSelectedTitle(describeEntry(entry).title);
              onSelect(entry);
            }}
          />
        </CardRow>
      ))}
    </View>
  );
}
