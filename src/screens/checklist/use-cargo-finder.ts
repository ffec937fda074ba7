import { useState } from 'react';

import { useConfirmation } from '@/components/overlays/confirmation';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { filterEntries, matchScannedCode } from '@/domain/cargo-search';
import type { SequenceEntry } from '@/domain/loading-sequence';
import type { CargoItem, Stop } from '@/domain/model';
import { formatItemProblem } from '@/ui/format/cargo';

interface CargoFinderOptions {
  sequence: SequenceEntry[];
  /** A scanned item for any other stop needs confirmation. */
  currentStop: Stop | null;
  isPending: (item: CargoItem) => boolean;
  tickItem: (item: CargoItem, onSaved: () => void) => void;
}

export interface CargoFinder {
  /** Null while the search field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
  /** Handles Enter, which a keyboard-style barcode scanner sends after each code. */
  submitCode: (code: string) => Promise<void>;
}

export function useCargoFinder({
  sequence,
  currentStop,
  isPending,
  tickItem,
}: CargoFinderOptions): CargoFinder {
  const [query, setQuery] = useState<string | null>(null);
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  async function confirmAndTick({ item, stop }: SequenceEntry): Promise<void> {
    const isConfirmed =
      stop.id === currentStop?.id ||
      (await requestConfirmation({
        title: 'This is for another stop',
        message: `${item.label} belongs to stop ${stop.position}, ${stop.name}.`,
        confirmLabel: 'Tick anyway',
      }));
    if (isConfirmed) tickItem(item, () => showSnackbar({ text: `Ticked ${item.label}` }));
  }

  async function submitCode(code: string): Promise<void> {
    const result = matchScannedCode(sequence, code, isPending);
    switch (result.status) {
      case 'pending':
        setQuery('');
        return confirmAndTick(result.entry);
      case 'already-marked': {
        const { item } = result.entry;
        setQuery('');
        return showSnackbar({
          text: item.label,
          detail: formatItemProblem(item) ?? 'Already ticked',
        });
      }
      case 'ambiguous':
        return showSnackbar({ text: 'Several items match. Tick the right one.' });
      case 'no-exact-match':
        // Text that still filters the list is kept. An unknown code would prefix the next scan.
        if (code.trim() === '' || filterEntries(sequence, code).length > 0) return;
        setQuery('');
        return showSnackbar({ text: `“${code.trim()}” is not in this plan`, isError: true });
    }
  }

  return { query, setQuery, submitCode };
}
