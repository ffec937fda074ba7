import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';

interface DragHandleProps {
  rowName: string;
  /** One-based. */
  position: number;
  rowCount: number;
  onDragStart: () => void;
  onMove: (position: number) => void;
  children?: ReactNode;
}

/** Starts a drag on touch, and offers "Move up" and "Move down" to screen readers. */
export function DragHandle({
  rowName,
  position,
  rowCount,
  onDragStart,
  onMove,
  children,
}: DragHandleProps): ReactElement {
  return (
    <Touchable
      aria-label={`Reorder ${rowName}, number ${position} of ${rowCount}`}
      accessibilityActions={[
        ...(position > 1 ? [{ name: 'moveUp', label: 'Move up' }] : []),
        ...(position < rowCount ? [{ name: 'moveDown', label: 'Move down' }] : []),
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? position - 1 : position + 1)
      }
      onPressIn={onDragStart}
      style={styles.handle}
    >
      <Icon source={GripVertical} color="controlOutline" size={20} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    touchAction: 'none',
  },
});
