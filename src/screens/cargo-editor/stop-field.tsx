import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { FieldFrame } from '@/components/fields/field-frame';
import { Icon } from '@/components/icon';
import { StopNumber } from '@/components/markers';
import { Touchable } from '@/components/touchable';
import type { Stop } from '@/domain/model';
import { createStopLookup } from '@/domain/stop-lookup';
import { StopPickerSheet } from '@/screens/shared/stop-picker-sheet';
import { spacing } from '@/ui/tokens';

import type { CargoControl } from './cargo-form';

interface StopFieldProps {
  control: CargoControl;
  stops: readonly Stop[];
}

export function StopField({ control, stops }: StopFieldProps): ReactElement {
  const { field } = useController({ control, name: 'stopId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedStop = createStopLookup(stops)({ stopId: field.value });
  return (
    <FieldFrame label="Stop">
      <Touchable
        aria-label={`Stop: ${selectedStop.position} ${selectedStop.name}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <StopNumber small value={selectedStop.position} />
        <AppText numberOfLines={1} style={styles.name}>
          {selectedStop.name}
        </AppText>
        <Icon source={ChevronDown} />
      </Touchable>
      {isPickerOpen && (
        <StopPickerSheet
          title="Unload at"
          stops={stops}
          selectedStop={selectedStop}
          onSelect={(stop) => field.onChange(stop.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: { flexGrow: 1, fontSize: 16 },
});
