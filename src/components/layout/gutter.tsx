import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, spacing } from '@/ui/tokens';

/** Aligns content that stays above a list with that list's rows. */
export function Gutter({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.gutter}>{children}</View>;
}

const styles = StyleSheet.create({
  gutter: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.sm },
});
