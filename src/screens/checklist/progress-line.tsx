import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { formatProgress } from '@/ui/format/phrases';

interface ProgressLineProps {
  doneCount: number;
  totalCount: number;
  participle: string;
  detail?: string;
  onPanel?: boolean;
}

/** "4 of 14 unloaded" over its progress bar. */
export function ProgressLine({
  doneCount,
  totalCount,
  participle,
  detail,
  onPanel,
}: ProgressLineProps): ReactElement {
  const progressText = formatProgress(doneCount, totalCount, participle);
  return (
    <Column gap="sm">
      <Row wrap style={styles.labels}>
        <AppText
          variant={onPanel ? 'title' : 'label'}
          color={onPanel ? 'onPanel' : 'textHigh'}
          maxFontSizeMultiplier={1.4}
        >
          {progressText}
        </AppText>
        <AppText
          variant="detail"
          color={onPanel ? 'panelCaption' : 'textLow'}
          maxFontSizeMultiplier={1.4}
        >
          {detail}
        </AppText>
      </Row>
      <ProgressBar label={progressText} value={doneCount} max={totalCount} onPanel={onPanel} />
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
});
