import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { use, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import { createStyleHook } from '@/ui/theme';
import { FLOATING_SHADOW, radius, spacing } from '@/ui/tokens';

import { SnackbarMessageContext, useSnackbar } from './snackbar-context';

export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const message = use(SnackbarMessageContext);
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;

  const { text, detail, isError, action } = message;
  return (
    <Row style={styles.snackbar}>
      {isError && <Icon source={CircleAlert} color="panelError" size={20} />}
      <Column fill role="status" style={styles.text}>
        <AppText variant="bodyStrong" color="onPanel" numberOfLines={2}>
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="panelCaption">
            {detail}
          </AppText>
        )}
      </Column>
      {action && (
        <Touchable
          aria-label={action.label}
          style={styles.action}
          onPress={() => {
            showSnackbar(null);
            action.onPress();
          }}
        >
          <AppText variant="label" color="panelCaption">
            {action.label}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon={X}
        label="Dismiss message"
        color="panelCaption"
        onPress={() => showSnackbar(null)}
      />
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  snackbar: {
    width: '100%',
    maxWidth: 480,
    paddingLeft: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: palette.snackbar,
    boxShadow: FLOATING_SHADOW,
  },
  text: { paddingVertical: spacing.sm },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
