import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, SCREEN_GUTTER, spacing } from '@/ui/tokens';

/** Lets the end of the content scroll clear of the floating button or the snackbar. */
const END_CLEARANCE = 88;

const CENTERED_COLUMN: ViewStyle = {
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
};

export function useListPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SCREEN_GUTTER, paddingBottom: insets.bottom + END_CLEARANCE };
}

/** The content style of a scrolling, centered column. */
export function useColumnStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    ...CENTERED_COLUMN,
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + END_CLEARANCE,
  };
}

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const columnStyle = useColumnStyle();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={columnStyle}>
      {children}
    </ScrollView>
  );
}

/** Limits the width of a list that scrolls by itself. */
export function CenteredColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={[CENTERED_COLUMN, { flexBasis: 0 }]}>{children}</View>;
}
