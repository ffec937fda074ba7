import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/stack';
import type { SegmentState, VehicleSegment } from '@/domain/vehicle-segments';
import { usePalette } from '@/ui/theme';
import { SEGMENT_STATE_LABELS } from '@/ui/vehicle/vehicle-description';

import { SEGMENT_COLORS } from './segment-colors';

const WARNING_STATES: SegmentState[] = ['blocked', 'retained'];

/** Names the ends of the diagram, and the warning colors that it currently shows. */
export function VehicleLegend({ segments }: { segments: readonly VehicleSegment[] }): ReactElement {
  const palette = usePalette();
  const shownStates = WARNING_STATES.filter((state) =>
    segments.some((segment) => segment.state === state),
  );
  return (
    <Row aria-hidden>
      <LegendText variant="caption" text="Front" />
      <Row fill wrap style={styles.center}>
        {shownStates.length === 0 && <LegendText variant="detail" text="Numbers are stops" />}
        {shownStates.map((state) => {
          const backgroundColor = palette[SEGMENT_COLORS[state].fill ?? 'panelShape'];
          return (
            <Row key={state} gap="xs">
              <View style={[styles.swatch, { backgroundColor }]} />
              <LegendText variant="detail" text={SEGMENT_STATE_LABELS[state]} />
            </Row>
          );
        })}
      </Row>
      <LegendText variant="caption" text="Door" />
    </Row>
  );
}

function LegendText({
  variant,
  text,
}: {
  variant: 'caption' | 'detail';
  text: string;
}): ReactElement {
  return (
    <AppText variant={variant} color="panelCaption" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  center: { justifyContent: 'center', rowGap: 0 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
