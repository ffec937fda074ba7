import { Checkbox } from 'expo-checkbox';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { Touchable } from './touchable';

const BOX_SIZE = 28;
const MARKER_SLOT_WIDTH = BOX_SIZE + 2 * spacing.lg;
const MIN_ROW_HEIGHT = 62;

interface CheckboxRowProps {
  checked: boolean;
  expanded?: boolean;
  onPress: () => void;
  /** Replaces the box on a row that cannot be ticked. The row is then a button. */
  marker?: ReactNode;
  children: ReactNode;
}

/** The whole row is the checkbox, and its text is the checkbox's name. */
export function CheckboxRow({
  checked,
  expanded,
  onPress,
  marker,
  children,
}: CheckboxRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      {/* The drawn box is a sibling of the control, so that no checkbox contains another. */}
      <View aria-hidden style={styles.markerSlot}>
        {marker ?? (
          <Checkbox
            value={checked}
            color={checked ? palette.checkboxFill : palette.controlOutline}
            style={styles.box}
          />
        )}
      </View>
      <Touchable
        role={marker ? 'button' : 'checkbox'}
        namedByContent
        aria-checked={marker ? undefined : checked}
        aria-expanded={expanded}
        onPress={() => onPress()}
        style={styles.row}
      >
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  markerSlot: {
    position: 'absolute',
    height: MIN_ROW_HEIGHT,
    width: MARKER_SLOT_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  box: { width: BOX_SIZE, height: BOX_SIZE, borderRadius: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingLeft: MARKER_SLOT_WIDTH,
    paddingVertical: 10,
  },
});
