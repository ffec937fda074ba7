import BottomSheet, { BottomSheetScrollView, BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { createStyleHook } from '@/ui/theme';
import { ANIMATION_DURATION_MS, radius, SCREEN_GUTTER, spacing } from '@/ui/tokens';

import { Backdrop } from './backdrop';
import { Overlay } from './overlay';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Set to false while closing would discard input. */
  closesOnSwipe?: boolean;
  /** `children` is a list of fixed height that scrolls by itself. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  closesOnSwipe = true,
  hasOwnScroll = false,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const header = (
    <Row style={styles.header}>
      <Column fill>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textLow" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </Column>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </Row>
  );
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.container, { marginTop: insets.top + spacing.lg }]}>
          <BottomSheet
            // The library's defaults would make the whole sheet a single accessibility element.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            enableContentPanningGesture={!hasOwnScroll}
            enableOverDrag={false}
            enablePanDownToClose={closesOnSwipe}
            onClose={onClose}
            style={styles.sheet}
          >
            {hasOwnScroll ? (
              <BottomSheetView>
                {header}
                {children}
              </BottomSheetView>
            ) : (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
              >
                {header}
                {children}
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Adds the gutter to sheet content other than menu rows, which have their own. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.body}>{children}</View>;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handle: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: palette.outline },
  header: { paddingLeft: SCREEN_GUTTER, paddingRight: spacing.xs, paddingBottom: spacing.md },
  body: { gap: spacing.lg, paddingHorizontal: SCREEN_GUTTER },
}));
