import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/ui/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, fill = false, style, ...viewProps }: StackProps): ReactElement {
  return <View {...viewProps} style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  wrap = false,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Column {...stackProps} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
