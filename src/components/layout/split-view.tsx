import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column } from '@/components/stack';
import { SCREEN_GUTTER, spacing } from '@/ui/tokens';
import { useWindowLayout } from '@/ui/window-layout';

interface SplitViewProps {
  /** Shown beside `children` in a wide window, and not at all otherwise. */
  sidebar: ReactNode;
  children: ReactNode;
}

export function SplitView({ sidebar, children }: SplitViewProps): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <View style={styles.container}>
      {isWide && (
        <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>
          {sidebar}
        </ScrollView>
      )}
      <Column fill>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  sidebar: { flexGrow: 0, width: '44%', maxWidth: 520 },
  sidebarContent: { gap: spacing.md, paddingLeft: SCREEN_GUTTER, paddingBottom: spacing.xl },
});
