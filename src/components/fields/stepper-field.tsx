import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';

import { TextField, type TextFieldProps } from './text-field';

interface StepperFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  maxValue: number;
}

/** A whole number from 1 to `maxValue`, typed or stepped. */
export function StepperField({ maxValue, ...fieldProps }: StepperFieldProps): ReactElement {
  const count = Number.parseInt(fieldProps.value, 10) || 0;
  const fieldName = fieldProps.label.toLowerCase();

  function addToCount(step: number): void {
    fieldProps.onChangeText(String(Math.max(1, Math.min(count + step, maxValue))));
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      selectTextOnFocus
      style={styles.input}
      leading={
        <IconButton
          icon={Minus}
          label={`Decrease ${fieldName}`}
          color="textHigh"
          disabled={count <= 1}
          onPress={() => addToCount(-1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          label={`Increase ${fieldName}`}
          color="textHigh"
          disabled={count >= maxValue}
          onPress={() => addToCount(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ input: { paddingHorizontal: 0, textAlign: 'center' } });
