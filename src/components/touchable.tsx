import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/ui/tokens';

/** A row of text is named by that text, so that a screen reader reads all of it. */
type AccessibleName = { 'aria-label': string } | { namedByContent: true };

export type TouchableProps = Omit<PressableProps, 'style'> &
  AccessibleName & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a name, a 48 dp target and feedback while pressed. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
