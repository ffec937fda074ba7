import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { navigateBack } from '@/components/layout/header';
import { useConfirmation, type Confirmation } from '@/components/overlays/confirmation';
import { useExclusiveRunner } from '@/screens/shared/use-exclusive-runner';
import { useLeaveGuard } from '@/screens/shared/use-leave-guard';
import { describeSaveError } from '@/ui/error-messages';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

export interface EditorActions {
  /** Runs a write, unless one is running. A failure sets `saveError` and keeps the input. */
  runWrite: (write: () => Promise<void>) => Promise<void>;
  /** Leaves the screen without asking about unsaved changes. The default is to go back. */
  closeEditor: (navigate?: () => void) => void;
}

interface Editor<Input extends FieldValues, Output> extends EditorActions {
  form: UseFormReturn<Input, unknown, Output>;
  saveError: string | null;
  /** Validates the form, and passes its values to `write` if they are valid. */
  submitForm: (write: (values: Output) => Promise<void>) => Promise<void>;
  /** Sets the values as if the user had typed them. */
  fillForm: (values: Input) => void;
  /** Starts a new entry from `values`, with the cursor in `focusedField`. */
  restartForm: (values: Input, focusedField: FieldPath<Input>) => void;
}

/** The behavior shared by the editor screens. */
export function useEditor<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaultValues: DefaultValues<Input>,
): Editor<Input, Output> {
  const requestConfirmation = useConfirmation();
  const form = useForm({ resolver: valibotResolver(schema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const [saveError, setSaveError] = useState<string | null>(null);
  const runExclusively = useExclusiveRunner();
  const { leaveScreen, isLeaving } = useLeaveGuard(isDirty, async (resumeNavigation) => {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) resumeNavigation();
  });

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isLeaving()) return;
    setSaveError(null);
    await runExclusively(write).catch((error: unknown) => setSaveError(describeSaveError(error)));
  }

  return {
    form,
    saveError,
    runWrite,
    closeEditor: (navigate = navigateBack) => leaveScreen(navigate),
    submitForm: (write) => runWrite(form.handleSubmit(write)),
    fillForm: (values) => form.reset(values, { keepDefaultValues: true, keepFieldsRef: true }),
    restartForm: (values, focusedField) => {
      form.reset(values, { keepFieldsRef: true });
      form.setFocus(focusedField);
    },
  };
}
