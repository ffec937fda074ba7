import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/notice';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { addStops, updateStop } from '@/domain/edits/stop-edits';
import { stopFormSchema } from '@/domain/form-schemas';
import { MAX_STOP_COUNT } from '@/domain/limits';
import type { PlanChange, Stop, StopDetails } from '@/domain/model';
import { suggestStops } from '@/domain/suggestions';
import { useApplication } from '@/hooks/use-application';
import { usePlan } from '@/hooks/use-plan';
import { EditorScreen } from '@/screens/shared/forms/editor-screen';
import { FormField } from '@/screens/shared/forms/form-field';
import { SuggestionList } from '@/screens/shared/forms/suggestion-list';
import { useEditor } from '@/screens/shared/forms/use-editor';

import { StopDeletion } from './stop-deletion';

interface StopEditorProps {
  /** The stop to edit. Without it, the editor adds one. */
  stop?: Stop;
  /** Set when the user asked to add cargo to a plan without stops. Replaces closing the editor. */
  onContinueToCargo?: () => void;
}

export function StopEditor({ stop, onContinueToCargo }: StopEditorProps): ReactElement {
  const { planStore } = useApplication();
  const { plan, stops } = usePlan();
  const showSnackbar = useSnackbar();
  const editor = useEditor(stopFormSchema, {
    name: stop?.name ?? '',
    address: stop?.address ?? '',
    notes: stop?.notes ?? '',
  });
  const { control, getValues, setFocus } = editor.form;
  const typedName = useWatch({ control, name: 'name' });

  function saveStop(details: StopDetails): Promise<PlanChange> {
    return planStore.updatePlan(plan.id, (record, context) =>
      stop ? updateStop(record, stop.id, details) : addStops(record, [details], context),
    );
  }

  async function saveAndClose(details: StopDetails): Promise<void> {
    await saveStop(details);
    editor.closeEditor(onContinueToCargo);
  }

  async function saveAndAddAnother(details: StopDetails): Promise<void> {
    const { after } = await saveStop(details);
    showSnackbar({ text: `Added ${details.name} as stop ${after.stops.length}` });
    editor.restartForm({ name: '', address: '', notes: '' }, 'name');
  }

  function applySuggestion({ name, address, notes }: Stop): void {
    const typed = getValues();
    editor.fillForm({
      name,
      address: typed.address || (address ?? ''),
      notes: typed.notes || (notes ?? ''),
    });
  }

  const canAddAnother = !stop && !onContinueToCargo && stops.length + 1 < MAX_STOP_COUNT;
  return (
    <EditorScreen
      title={stop ? `Edit stop ${stop.position}` : 'Add stop'}
      subtitle={plan.name}
      saveError={editor.saveError}
      onSave={() => editor.submitForm(saveAndClose)}
      onSaveAndAddAnother={canAddAnother ? () => editor.submitForm(saveAndAddAnother) : undefined}
    >
      {onContinueToCargo && (
        <Notice
          title="Add a stop first"
          message="Cargo belongs to the stop where it is unloaded."
        />
      )}
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Customer or place"
        autoCapitalize="words"
        autoFocus={!stop}
        onNext={() => setFocus('address')}
      />
      {!stop && (
        <SuggestionList
          query={typedName}
          findEntries={suggestStops}
          describeEntry={({ name, address }) => ({ title: name, description: address })}
          onSelect={applySuggestion}
        />
      )}
      <FormField
        control={control}
        name="address"
        label="Address (optional)"
        autoCapitalize="words"
        onNext={() => setFocus('notes')}
      />
      <FormField
        control={control}
        name="notes"
        label="Notes (optional)"
        placeholder="Entrance, contact, opening hours"
        multiline
      />
      {stop && <StopDeletion stop={stop} editor={editor} />}
    </EditorScreen>
  );
}
