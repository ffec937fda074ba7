import type { ReactElement } from 'react';

import { planFormSchema } from '@/domain/form-schemas';
import type { PlanDetails } from '@/domain/model';
import { EditorScreen } from '@/screens/shared/forms/editor-screen';
import { FormField } from '@/screens/shared/forms/form-field';
import { useEditor, type EditorActions } from '@/screens/shared/forms/use-editor';

interface PlanEditorProps {
  title: string;
  plan?: PlanDetails;
  onSubmit: (details: PlanDetails, editor: EditorActions) => Promise<void>;
}

export function PlanEditor({ title, plan, onSubmit }: PlanEditorProps): ReactElement {
  const editor = useEditor(planFormSchema, {
    name: plan?.name ?? '',
    vehicle: plan?.vehicle ?? '',
    notes: plan?.notes ?? '',
  });
  const { control, setFocus } = editor.form;
  return (
    <EditorScreen
      title={title}
      saveError={editor.saveError}
      onSave={() => editor.submitForm((details) => onSubmit(details, editor))}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Route, day or customer"
        autoFocus={!plan}
        onNext={() => setFocus('vehicle')}
      />
      <FormField
        control={control}
        name="vehicle"
        label="Vehicle (optional)"
        placeholder="Name or number plate"
        onNext={() => setFocus('notes')}
      />
      <FormField control={control} name="notes" label="Notes (optional)" multiline />
    </EditorScreen>
  );
}
