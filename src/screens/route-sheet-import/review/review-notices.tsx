import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { MAX_ITEM_COUNT, MAX_STOP_COUNT } from '@/domain/limits';
import type { Warning } from '@/domain/route-sheet/ambiguities';
import { listRowsWithStatus, type FlaggedRow } from '@/domain/route-sheet/sheet-review';
import type { RowListKind } from '@/screens/route-sheet-import/flagged-rows/flagged-rows-step';
import type { TitledMessage } from '@/screens/route-sheet-import/refusal-messages';
import { useReview } from '@/screens/route-sheet-import/review-context';
import {
  describeOtherWorksheets,
  describeSkippedRow,
  describeWarning,
} from '@/screens/route-sheet-import/review-messages';
import { formatCount, joinDetails } from '@/ui/format/phrases';
import { TONE_ROLES, type Tone } from '@/ui/palette';
import { spacing } from '@/ui/tokens';

import type { PickerRequest } from './review-picker';

/** The picker that resolves each warning. */
const WARNING_PICKERS: Record<Warning['kind'], PickerRequest | null> = {
  'weight-unit': { kind: 'weight-unit' },
  'length-unit': { kind: 'length-unit' },
  'repeated-weight': { kind: 'column', field: 'weight' },
  'unused-count': { kind: 'column', field: 'quantity' },
  'shared-stop-order': { kind: 'column', field: 'vehicle' },
  'shortened-text': null,
};

function summarizeRows(
  rows: readonly FlaggedRow[],
  maxCount: number,
  describeRow: (row: FlaggedRow) => string,
): string {
  const otherCount = rows.length - maxCount;
  return joinDetails(
    ...rows.slice(0, maxCount).map(describeRow),
    otherCount > 0 && formatCount(otherCount, 'more', 'more'),
  );
}

function NoticeButton({
  onPress,
  ...noticeProps
}: TitledMessage & { tone: Tone; onPress: () => void }): ReactElement {
  return (
    <Touchable namedByContent onPress={() => onPress()}>
      <Notice
        {...noticeProps}
        trailing={
          <View style={styles.chevron}>
            <Icon source={ChevronRight} color={TONE_ROLES[noticeProps.tone].content} />
          </View>
        }
      />
    </Touchable>
  );
}

interface ReviewNoticesProps {
  onOpenPicker: (request: PickerRequest) => void;
  onOpenRowList: (kind: RowListKind) => void;
}

/** Everything that is not imported as it stands in the sheet, the most serious first. */
export function ReviewNotices({ onOpenPicker, onOpenRowList }: ReviewNoticesProps): ReactElement {
  const { source, review } = useReview();
  const invalidRows = listRowsWithStatus(review, 'invalid');
  const skippedRows = listRowsWithStatus(review, 'skipped');
  return (
    <>
      {invalidRows.length > 0 && (
        <NoticeButton
          tone="error"
          title={formatCount(invalidRows.length, 'row has a problem', 'rows have a problem')}
          message={summarizeRows(invalidRows, 3, ({ row }) => `Row ${row.rowNumber}`)}
          onPress={() => onOpenRowList('invalid')}
        />
      )}
      {review.warnings.map((warning) => {
        const request = WARNING_PICKERS[warning.kind];
        const text = describeWarning(warning);
        return request ? (
          <NoticeButton
            key={warning.kind}
            tone="warning"
            {...text}
            onPress={() => onOpenPicker(request)}
          />
        ) : (
          <Notice key={warning.kind} tone="warning" {...text} />
        );
      })}
      {review.drafts.length > review.routeCount && (
        <Notice
          title={`Split into ${formatCount(review.drafts.length, 'plan')}`}
          message={`A plan holds ${MAX_STOP_COUNT} stops and ${MAX_ITEM_COUNT} items. Load the last part first.`}
        />
      )}
      {source.tables.length > 1 && (
        <NoticeButton
          tone="info"
          {...describeOtherWorksheets(source.tables, review.layout.selection.table)}
          onPress={() => onOpenPicker({ kind: 'worksheet' })}
        />
      )}
      {skippedRows.length > 0 && (
        <NoticeButton
          tone="info"
          title={`${formatCount(skippedRows.length, 'row')} skipped`}
          message={summarizeRows(skippedRows, 2, describeSkippedRow)}
          onPress={() => onOpenRowList('skipped')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chevron: { paddingRight: spacing.md } });
