import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyleHook, usePalette } from '@/ui/theme';
import { fontFamilies, MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed, borderless input that fills its row. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.textLow}
      cursorColor={palette.info}
      // react-native-web reads only this older form of `submitBehavior`.
      blurOnSubmit={inputProps.submitBehavior === 'submit' ? false : undefined}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    color: palette.textHigh,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The surrounding frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
