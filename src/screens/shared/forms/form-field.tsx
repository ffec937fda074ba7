import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { StepperField } from '@/components/fields/stepper-field';
import { TextField, type TextFieldProps } from '@/components/fields/text-field';

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Makes the field a stepper from 1 to this value. */
  maxValue?: number;
}

/** Connects a text field to a string value of a form. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  maxValue,
  ...fieldProps
}: FormFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const props = { ...fieldProps, ref, value, onChangeText: onChange, error: error?.message };
  return maxValue === undefined ? (
    <TextField {...props} />
  ) : (
    <StepperField {...props} maxValue={maxValue} />
  );
}
