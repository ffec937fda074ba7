import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { CheckboxRow } from '@/components/checkbox-row';
import { RowText } from '@/components/menu-row';
import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { Sheet } from '@/components/overlays/sheet';
import { Row } from '@/components/stack';
import { VirtualList } from '@/components/virtual-list';
import { shortenText } from '@/domain/route-sheet/cells/shorten-text';
import type { SheetColumn } from '@/domain/route-sheet/columns/sheet-columns';
import {
  assignColumns,
  MULTI_COLUMN_FIELDS,
  type SheetField,
} from '@/domain/route-sheet/sheet-choices';
import { useReview } from '@/screens/route-sheet-import/review-context';
import { FIELD_LABELS } from '@/screens/route-sheet-import/review-messages';
import { joinDetails } from '@/ui/format/phrases';
import { SCREEN_GUTTER, spacing } from '@/ui/tokens';

const SAMPLE_COUNT = 3;
const MAX_SAMPLES_LENGTH = 44;
const ROW_HEIGHT = 62;
/** The sheet's title, its button and the gap above it. */
const RESERVED_HEIGHT = 190;

function formatSamples({ sampleValues }: SheetColumn): string {
  const samples = joinDetails(...[...new Set(sampleValues)].slice(0, SAMPLE_COUNT));
  return shortenText(samples.replace(/\s+/g, ' '), MAX_SAMPLES_LENGTH);
}

interface ColumnPickerProps {
  field: SheetField;
  onClose: () => void;
}

export function ColumnPicker({ field, onClose }: ColumnPickerProps): ReactElement {
  const { review, store } = useReview();
  const insets = useSafeAreaInsets();
  const maxListHeight = useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const { columns, mapping, selection } = review.layout;
  const selectedIndexes = mapping[field].map((column) => column.index);

  function selectIndexes(indexes: readonly number[]): void {
    store.updateChoices(assignColumns(selection.choices, field, indexes));
  }

  function toggleIndex(index: number): void {
    const otherIndexes = selectedIndexes.filter((other) => other !== index);
    selectIndexes(selectedIndexes.includes(index) ? otherIndexes : [...otherIndexes, index]);
  }

  if (!MULTI_COLUMN_FIELDS.includes(field)) {
    return (
      <ChoiceSheet<number | null>
        title={`Column for ${FIELD_LABELS[field]}`}
        choices={[
          { value: null, title: 'None' },
          ...columns.map((column) => ({
            value: column.index,
            title: column.title,
            description: formatSamples(column),
          })),
        ]}
        selectedValue={selectedIndexes[0] ?? null}
        onSelect={(index) => selectIndexes(index === null ? [] : [index])}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={`Columns for ${FIELD_LABELS[field]}`}
      subtitle="Joined in the order you tick them"
      hasOwnScroll
      onClose={onClose}
    >
      <View style={{ height: Math.min(columns.length * ROW_HEIGHT, maxListHeight) }}>
        <VirtualList
          data={columns}
          keyExtractor={(column) => String(column.index)}
          contentContainerStyle={styles.listContent}
          renderItem={({ item: column }) => (
            <Row style={styles.row}>
              <CheckboxRow
                checked={selectedIndexes.includes(column.index)}
                onPress={() => toggleIndex(column.index)}
              >
                <RowText title={column.title} description={formatSamples(column)} />
              </CheckboxRow>
            </Row>
          )}
        />
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Button label="Done" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: 0, paddingBottom: 0 },
  row: { paddingRight: SCREEN_GUTTER },
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm },
});
