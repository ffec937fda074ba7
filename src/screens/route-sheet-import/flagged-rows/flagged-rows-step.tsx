import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { CenteredColumn } from '@/components/layout/scroll-content';
import { VirtualList } from '@/components/virtual-list';
import { listRowsWithStatus, type FlaggedRow } from '@/domain/route-sheet/sheet-review';
import { useReview } from '@/screens/route-sheet-import/review-context';
import { formatCount } from '@/ui/format/phrases';

import { FlaggedRowCard } from './flagged-row-card';
import { RowCorrectionSheet } from './row-correction-sheet';

export type RowListKind = 'invalid' | 'skipped';

const HEADINGS: Record<RowListKind, { title: string; subtitle: string }> = {
  invalid: { title: 'Rows with a problem', subtitle: 'Correct each row, or skip its cargo' },
  skipped: { title: 'Skipped rows', subtitle: 'Include any row that is a delivery' },
};

interface FlaggedRowsStepProps {
  kind: RowListKind;
  onClose: () => void;
}

export function FlaggedRowsStep({ kind, onClose }: FlaggedRowsStepProps): ReactElement {
  const { review, store } = useReview();
  const [rowToCorrect, setRowToCorrect] = useState<FlaggedRow | null>(null);
  // A row stays listed when its status changes, so that nothing moves under the finger.
  const [initialRowNumbers] = useState(
    () => new Set(listRowsWithStatus(review, kind).map(({ row }) => row.rowNumber)),
  );
  const listedRows = review.flaggedRows.filter(
    ({ row, status }) => status === kind || initialRowNumbers.has(row.rowNumber),
  );
  const invalidRowNumbers = listedRows
    .filter(({ status }) => status === 'invalid')
    .map(({ row }) => row.rowNumber);

  function skipInvalidRows(): void {
    store.editRows(invalidRowNumbers, { action: 'skip' });
  }

  return (
    <Screen
      header={<Header {...HEADINGS[kind]} />}
      footer={
        invalidRowNumbers.length > 0 ? (
          <Button
            label={`Skip ${formatCount(invalidRowNumbers.length, 'row')}`}
            onPress={skipInvalidRows}
          />
        ) : (
          <Button label="Done" onPress={onClose} />
        )
      }
    >
      <CenteredColumn>
        <VirtualList
          data={listedRows}
          keyExtractor={({ row }) => String(row.rowNumber)}
          renderItem={({ item }) => (
            <FlaggedRowCard flaggedRow={item} onCorrect={() => setRowToCorrect(item)} />
          )}
        />
      </CenteredColumn>
      {rowToCorrect && (
        <RowCorrectionSheet flaggedRow={rowToCorrect} onClose={() => setRowToCorrect(null)} />
      )}
    </Screen>
  );
}
