import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Snackbar } from '@/components/overlays/snackbar';
import { Column } from '@/components/stack';
import { createStyleHook } from '@/ui/theme';
import { MAX_COLUMN_WIDTH, SCREEN_GUTTER, spacing } from '@/ui/tokens';
import { useWindowLayout } from '@/ui/window-layout';

interface ScreenBodyProps {
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
}

/** A whole screen: a header above a body. */
export function Screen({
  header,
  ...bodyProps
}: ScreenBodyProps & { header?: ReactNode }): ReactElement {
  return (
    <ScreenFrame>
      {header}
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}

/** Paints the background and keeps `children` clear of the status bar and side cutouts. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** Content with its footer, floating button and snackbar. A tab sets `isTab`. */
export function ScreenBody({
  footer,
  floatingButton,
  isTab = false,
  children,
}: ScreenBodyProps & { isTab?: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // In a wide window the tabs are a rail at the side.
  const { isWide } = useWindowLayout();
  const isAboveTabBar = isTab && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const keyboardOffset = { opened: Math.max(0, bottomInset - spacing.md) };
  return (
    <View style={styles.frame}>
      <Column fill>
        {children}
        <KeyboardStickyView
          offset={keyboardOffset}
          style={[styles.floatingArea, { bottom: footer ? 0 : bottomInset }]}
        >
          <View style={styles.floatingContent}>
            <Snackbar />
            {floatingButton}
          </View>
        </KeyboardStickyView>
      </Column>
      {footer && (
        <KeyboardStickyView
          offset={keyboardOffset}
          style={[
            styles.footer,
            { marginLeft: -insets.left, paddingLeft: insets.left },
            { marginRight: -insets.right, paddingRight: insets.right },
            !isAboveTabBar && { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { flex: 1, backgroundColor: palette.background },
  floatingArea: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  floatingContent: {
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: SCREEN_GUTTER,
    pointerEvents: 'box-none',
  },
  footer: { borderTopWidth: 1, borderTopColor: palette.outline, backgroundColor: palette.surface },
  footerContent: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 10,
  },
}));
