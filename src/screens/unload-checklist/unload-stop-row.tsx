import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { CardRow } from '@/components/card';
import { CheckboxRow } from '@/components/checkbox-row';
import { IconButton } from '@/components/icon-button';
import { IconText } from '@/components/icon-text';
import { IconMarker, StopNumber } from '@/components/markers';
import { Column, Row } from '@/components/stack';
import type { Stop } from '@/domain/model';
import { spacing } from '@/ui/tokens';

import type { StopStatus } from './unload-rows';

interface UnloadStopRowProps extends StopStatus {
  stop: Stop;
  isTopRow: boolean;
  isNext: boolean;
  isExpanded: boolean;
  /** Pressing a checkbox row ticks the stop. Pressing any other expands or collapses it. */
  isCheckbox: boolean;
  onToggle: (stop: Stop, isExpanded: boolean) => void;
  onSetExpanded: (stopId: string, isExpanded: boolean) => void;
  onOpenMenu: (stop: Stop) => void;
}

export const UnloadStopRow = memo(function UnloadStopRow(props: UnloadStopRowProps): ReactElement {
  const { stop, statusText, warning, cargoState, isNext, isExpanded, onSetExpanded } = props;
  const isCheckbox = props.isCheckbox && cargoState !== 'undeliverable';
  const maxLineCount = isExpanded || cargoState === 'none' ? undefined : 2;
  return (
    <CardRow
      isFirst
      isLast={!isExpanded}
      emphasized={isNext}
      style={[styles.row, !props.isTopRow && styles.spaced]}
    >
      <CheckboxRow
        checked={stop.unloaded}
        expanded={isCheckbox ? undefined : isExpanded}
        marker={isCheckbox ? undefined : <StopMarker {...props} />}
        onPress={() =>
          isCheckbox ? props.onToggle(stop, isExpanded) : onSetExpanded(stop.id, !isExpanded)
        }
      >
        <Column fill style={[styles.text, cargoState === 'none' && styles.textWithoutButton]}>
          <Row>
            {isCheckbox && <StopNumber small value={stop.position} highlighted={isNext} />}
            <AppText variant="heading">{stop.name}</AppText>
          </Row>

          {stop.address ? (
            <AppText variant="detail" color="textLow" numberOfLines={maxLineCount}>
              {stop.address}
            </AppText>
          ) : null}
          {stop.notes ? (
            <IconText icon={StickyNote} text={stop.notes} numberOfLines={maxLineCount} />
          ) : null}
          <Row style={styles.status}>
            <AppText variant="detailStrong" color="textMedium">
              {statusText}
            </AppText>
            {isNext && <Badge tone="info" label="Next stop" />}
          </Row>
          {warning !== null && <IconText icon={TriangleAlert} color="warning" text={warning} />}
        </Column>
      </CheckboxRow>
      {isExpanded && (
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${stop.name}`}
          onPress={() => props.onOpenMenu(stop)}
        />
      )}
      {!isExpanded && cargoState !== 'none' && (
        <IconButton
          icon={ChevronDown}
          label={`Show cargo for ${stop.name}`}
          onPress={() => onSetExpanded(stop.id, true)}
        />
      )}
    </CardRow>
  );
});

function StopMarker({ stop, cargoState, isNext }: UnloadStopRowProps): ReactElement {
  if (!stop.unloaded) return <StopNumber value={stop.position} highlighted={isNext} />;
  return cargoState === 'complete' ? (
    <IconMarker shape="circle" tone="success" icon={Check} />
  ) : (
    <IconMarker shape="circle" tone="warning" icon={TriangleAlert} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spaced: { marginTop: 10 },
  text: { gap: 1 },
  textWithoutButton: { paddingRight: spacing.lg },
  // As tall as the badge, so that the row keeps its height when the badge moves on.
  status: { justifyContent: 'space-between', minHeight: 22 },
});
