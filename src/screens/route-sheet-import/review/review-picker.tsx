import type { ReactElement } from 'react';

import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { useConfirmation } from '@/components/overlays/confirmation';
import { SHEET_LENGTH_UNITS, SHEET_WEIGHT_UNITS } from '@/domain/route-sheet/cells/measure-units';
import { listHeaderCandidates } from '@/domain/route-sheet/headers/header-row';
import { hasCorrections, SHEET_FIELDS, type SheetField } from '@/domain/route-sheet/sheet-choices';
import { useReview } from '@/screens/route-sheet-import/review-context';
import {
  FIELD_LABELS,
  formatRowValues,
  formatUnitName,
} from '@/screens/route-sheet-import/review-messages';
import { DISCARD_CONFIRMATION } from '@/screens/shared/forms/use-editor';
import { formatCount } from '@/ui/format/phrases';

import { ColumnPicker } from './column-picker';

export type PickerRequest =
  | { kind: 'column'; field: SheetField }
  | { kind: 'field' | 'worksheet' | 'header-row' | 'weight-unit' | 'length-unit' };

const FIELD_DESCRIPTIONS: Record<SheetField, string> = {
  vehicle: 'Each vehicle or route becomes its own plan',
  stopOrder: 'The number of each stop along the route',
  stopName: 'The customer or the site',
  address: 'A full address, or its parts',
  notes: 'Instructions, phone numbers or delivery times',
  label: 'What is delivered',
  reference: 'An order or parcel number',
  quantity: 'The number of pieces',
  weight: 'Per piece or for the whole row',
  weightUnit: 'A column that says kg, g or lb in each row',
  length: 'Of one piece',
  width: 'Of one piece',
  height: 'Of one piece',
  dimensions: 'All sides in one cell, such as 60 x 40 x 30',
  lengthUnit: 'A column that says cm, mm or m in each row',
  fragile: 'Yes or no',
  tags: 'Words such as “chilled”, separated by commas',
  rowType: 'Depot, pickup and break rows are skipped',
};

interface ReviewPickerProps {
  request: PickerRequest;
  /** Null closes the picker. */
  onRequest: (request: PickerRequest | null) => void;
}

/** The bottom sheet that changes one choice of the review. */
export function ReviewPicker({ request, onRequest }: ReviewPickerProps): ReactElement {
  const { source, review, store } = useReview();
  const requestConfirmation = useConfirmation();
  const { selection, mapping, weightUnit, lengthUnit } = review.layout;
  const closePicker = (): void => onRequest(null);

  /** Another worksheet or header row starts the review afresh. */
  async function confirmRestart(restart: () => void): Promise<void> {
    if (!hasCorrections(selection) || (await requestConfirmation(DISCARD_CONFIRMATION))) restart();
  }

  switch (request.kind) {
    case 'column':
      return <ColumnPicker field={request.field} onClose={closePicker} />;
    case 'field':
      return (
        <ChoiceSheet
          title="What does the column hold?"
          choices={SHEET_FIELDS.filter((field) => mapping[field].length === 0).map((field) => ({
            value: field,
            title: FIELD_LABELS[field],
            description: FIELD_DESCRIPTIONS[field],
          }))}
          onSelect={(field) => onRequest({ kind: 'column', field })}
          onClose={closePicker}
        />
      );
    case 'worksheet':
      return (
        <ChoiceSheet
          title="Worksheet"
          choices={source.tables.map((table) => ({
            value: table,
            title: table.name,
            description: formatCount(table.rows.length, 'row'),
          }))}
          selectedValue={selection.table}
          onSelect={(table) =>
            table !== selection.table && confirmRestart(() => store.setTable(table))
          }
          onClose={closePicker}
        />
      );
    case 'header-row':
      return (
        <ChoiceSheet
          title="Header row"
          subtitle="The rows below it are imported"
          choices={[null, ...listHeaderCandidates(selection.table)].map((row) => ({
            value: row,
            title: row ? `Row ${row.rowNumber}` : 'None',
            description: row ? formatRowValues(row) : 'The first row is already a stop',
          }))}
          selectedValue={selection.headerRow}
          onSelect={(row) =>
            row !== selection.headerRow && confirmRestart(() => store.setHeaderRow(row))
          }
          onClose={closePicker}
        />
      );
    case 'weight-unit':
      return (
        <ChoiceSheet
          title="Weights are in"
          choices={SHEET_WEIGHT_UNITS.map(({ symbol }) => ({
            value: symbol,
            title: formatUnitName(symbol),
          }))}
          selectedValue={weightUnit.value.symbol}
          onSelect={(weightUnitSymbol) => store.updateChoices({ weightUnitSymbol })}
          onClose={closePicker}
        />
      );
    case 'length-unit':
      return (
        <ChoiceSheet
          title="Sizes are in"
          choices={SHEET_LENGTH_UNITS.map(({ symbol }) => ({
            value: symbol,
            title: formatUnitName(symbol),
          }))}
          selectedValue={lengthUnit.value.symbol}
          onSelect={(lengthUnitSymbol) => store.updateChoices({ lengthUnitSymbol })}
          onClose={closePicker}
        />
      );
  }
}
