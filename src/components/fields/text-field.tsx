import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { spacing } from '@/ui/tokens';

import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { FieldFrame } from './field-frame';

export interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  unitSymbol?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
  /** Shows the keyboard's Next key, and is called when it is pressed. */
  onNext?: () => void;
}

export function TextField({
  label,
  error,
  unitSymbol,
  leading,
  trailing,
  frameStyle,
  onNext,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const nextKeyProps: AppTextInputProps | undefined = onNext && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused} style={frameStyle}>
      {leading}
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? unitSymbol}
        {...nextKeyProps}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {unitSymbol !== undefined && (
        <AppText aria-hidden variant="detail" color="textLow" style={styles.unit}>
          {unitSymbol}
        </AppText>
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0, marginLeft: -spacing.sm, paddingRight: spacing.md },
});
