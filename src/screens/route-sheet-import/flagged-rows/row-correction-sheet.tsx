import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { useConfirmation } from '@/components/overlays/confirmation';
import { Sheet, SheetBody } from '@/components/overlays/sheet';
import { findRowIssues } from '@/domain/route-sheet/rows/row-reading';
import { NUMBER_FIELDS, SHEET_FIELDS, type SheetField } from '@/domain/route-sheet/sheet-choices';
import type { FlaggedRow } from '@/domain/route-sheet/sheet-review';
import { cleanRow, getCellText, replaceCell } from '@/domain/route-sheet/tables/sheet-table';
import { useReview } from '@/screens/route-sheet-import/review-context';
import { formatRowValues } from '@/screens/route-sheet-import/review-messages';
import { DISCARD_CONFIRMATION } from '@/screens/shared/forms/use-editor';

/** The fields that have an issue, or every field when no issue names one. */
function listEditableFields({ issues }: FlaggedRow): readonly SheetField[] {
  const fields = issues.flatMap(({ field }): SheetField[] => {
    if (field === 'stopName') return ['stopName', 'address'];
    return field ? [field] : [];
  });
  return fields.length > 0 ? fields : SHEET_FIELDS;
}

interface RowCorrectionSheetProps {
  flaggedRow: FlaggedRow;
  onClose: () => void;
}

/** Edits a row's cells for this import. The reader itself validates them. */
export function RowCorrectionSheet({ flaggedRow, onClose }: RowCorrectionSheetProps): ReactElement {
  const { review, store } = useReview();
  const requestConfirmation = useConfirmation();
  const [row, setRow] = useState(flaggedRow.row);
  const isDirty = row !== flaggedRow.row;
  const cellIssues = findRowIssues(cleanRow(row), review.layout);
  const shownIssues = isDirty ? cellIssues : [...flaggedRow.issues, ...cellIssues];

  async function requestClose(): Promise<void> {
    if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  function saveRow(): void {
    store.editRows([row.rowNumber], { action: 'correct', cells: cleanRow(row).cells });
    onClose();
  }

  return (
    <Sheet
      title={`Correct row ${row.rowNumber}`}
      subtitle={formatRowValues(flaggedRow.row)}
      closesOnSwipe={!isDirty}
      onClose={requestClose}
    >
      <SheetBody>
        {listEditableFields(flaggedRow).flatMap((field) =>
          review.layout.mapping[field].map((column) => (
            <TextField
              key={column.index}
              label={column.title}
              value={getCellText(row, column.index)}
              onChangeText={(text) => setRow(replaceCell(row, column.index, text))}
              error={shownIssues.find((issue) => issue.field === field)?.message}
              inputMode={
                NUMBER_FIELDS.includes(field) && field !== 'dimensions' ? 'decimal' : 'text'
              }
              selectTextOnFocus
            />
          )),
        )}
        <Button label="Save" disabled={cellIssues.length > 0} onPress={saveRow} />
      </SheetBody>
    </Sheet>
  );
}
