import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge, type BadgeProps } from '@/components/badge';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/stack';
import type { RowEdit } from '@/domain/route-sheet/sheet-choices';
import type { FlaggedRow, RowStatus } from '@/domain/route-sheet/sheet-review';
import { useReview } from '@/screens/route-sheet-import/review-context';
import {
  describeRowIssue,
  describeSkippedRow,
  formatRowValues,
} from '@/screens/route-sheet-import/review-messages';
import { spacing } from '@/ui/tokens';

const STATUS_BADGES: Record<RowStatus, BadgeProps> = {
  invalid: { label: 'Problem', tone: 'error', icon: CircleAlert },
  skipped: { label: 'Skipped' },
  corrected: { label: 'Corrected', tone: 'success', icon: Check },
  included: { label: 'Included', tone: 'success', icon: Check },
};

interface FlaggedRowCardProps {
  flaggedRow: FlaggedRow;
  onCorrect: () => void;
}

export function FlaggedRowCard({ flaggedRow, onCorrect }: FlaggedRowCardProps): ReactElement {
  const { layout } = useReview().review;
  const { row, status, skipReason, issues } = flaggedRow;
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row style={styles.titleRow}>
          <AppText role="heading" variant="label">
            {skipReason ? describeSkippedRow(flaggedRow) : `Row ${row.rowNumber}`}
          </AppText>
          <Badge {...STATUS_BADGES[status]} />
        </Row>
        {issues.map((issue) => (
          <AppText
            key={issue.field ?? 'row'}
            variant="bodyStrong"
            color={status === 'invalid' ? 'error' : 'textMedium'}
          >
            {describeRowIssue(row, issue, layout)}
          </AppText>
        ))}
        <AppText variant="detail" color="textLow" numberOfLines={2}>
          {formatRowValues(row)}
        </AppText>
      </Column>
      <RowActions flaggedRow={flaggedRow} onCorrect={onCorrect} />
    </Card>
  );
}

function RowActions({ flaggedRow, onCorrect }: FlaggedRowCardProps): ReactElement {
  const { store } = useReview();
  const { status, issues } = flaggedRow;
  const { rowNumber } = flaggedRow.row;
  const editRow = (edit: RowEdit | null): void => store.editRows([rowNumber], edit);
  const correctButton = (
    <Button
      variant="secondary"

      label={`Correct row ${rowNumber}`}
      onPress={onCorrect}
    />
  );
  const skipLabel = `Skip row ${rowNumber}`;

  if (status === 'invalid') {
    return (
      <ButtonRow
        secondary={
          <Button
            variant="secondary"
            label={skipLabel}
            onPress={() => editRow({ action: 'skip' })}
          />
        }
        primary={correctButton}
      />
    );
  }
  if (status === 'corrected' || issues.length > 0) {
    return correctButton;
  }
  return status === 'included' ? (
    <Button variant="secondary" label={skipLabel} onPress={() => editRow(null)} />
  ) : (
    <Button
      variant="secondary"
      label={`Include row ${rowNumber}`}
      onPress={() => editRow({ action: 'include' })}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  titleRow: { justifyContent: 'space-between' },
});
