import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { createStyleHook } from '@/ui/theme';
import { FLOATING_SHADOW, radius, spacing } from '@/ui/tokens';

import { Backdrop } from './backdrop';
import { Overlay } from './overlay';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A centered dialog that is open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <SafeAreaView style={styles.container}>
        <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: spacing.md, padding: spacing.xl },
}));
