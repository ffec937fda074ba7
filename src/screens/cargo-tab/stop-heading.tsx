import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { StopNumber } from '@/components/markers';
import { Row } from '@/components/stack';
import type { Stop } from '@/domain/model';
import type { UnitSystem } from '@/domain/units';
import { formatWeight } from '@/ui/format/measures';
import { spacing } from '@/ui/tokens';

interface StopHeadingProps {
  stop: Stop;
  /** Null when the stop has no cargo. */
  weightKg: number | null;
  unitSystem: UnitSystem;
  onAddCargo: (stopId: string) => void;
}

export function StopHeading({
  stop,
  weightKg,
  unitSystem,
  onAddCargo,
}: StopHeadingProps): ReactElement {
  return (
    <Row style={[styles.heading, stop.position > 1 && styles.spaced]}>
      <StopNumber small value={stop.position} />
      <AppText role="heading" variant="label" numberOfLines={2} style={styles.name}>
        {stop.name}
      </AppText>
      <AppText variant="detail" color="textLow">
        {weightKg === null ? 'No cargo' : formatWeight(weightKg, unitSystem)}
      </AppText>
      <IconButton
        icon={Plus}
        color="info"
        label={`Add cargo for ${stop.name}`}
        onPress={() => onAddCargo(stop.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -spacing.xs },
  spaced: { paddingTop: spacing.sm },
  name: { flex: 1 },
});
