import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { addCargoItems, deleteCargoItem, updateCargoItem } from '@/domain/edits/cargo-edits';
import { buildCargoFormValues, createCargoFormSchema } from '@/domain/form-schemas';
import { MAX_ITEM_COUNT } from '@/domain/limits';
import type { CargoDetails, CargoItem, PlanChange } from '@/domain/model';
import { useApplication } from '@/hooks/use-application';
import { usePlan } from '@/hooks/use-plan';
import { useSetting } from '@/hooks/use-setting';
import { EditorScreen } from '@/screens/shared/forms/editor-screen';
import { FormField } from '@/screens/shared/forms/form-field';
import { useEditor } from '@/screens/shared/forms/use-editor';
import { describeOrderChange, usePlanEdits } from '@/screens/shared/use-plan-edits';

import { CargoFields } from './cargo-fields';
import { CargoSuggestions } from './cargo-suggestions';

interface CargoEditorProps {
  /** The item to edit. Without it, the editor adds one. */
  item?: CargoItem;
  initialStopId: string;
}

export function CargoEditor({ item, initialStopId }: CargoEditorProps): ReactElement {
  const { planStore } = useApplication();
  const { plan, stops, cargo } = usePlan();
  const unitSystem = useSetting('unitSystem');
  const showSnackbar = useSnackbar();
  const { offerUndo, reportOrderChange } = usePlanEdits();
  const editor = useEditor(
    createCargoFormSchema(unitSystem),
    buildCargoFormValues({ ...item, stopId: initialStopId }, unitSystem),
  );
  const { form } = editor;

  function saveItem(details: CargoDetails): Promise<PlanChange> {
    return planStore.updatePlan(plan.id, (record, context) =>
      item ? updateCargoItem(record, item.id, details) : addCargoItems(record, [details], context),
    );
  }

  async function saveAndClose(details: CargoDetails): Promise<void> {
    reportOrderChange(await saveItem(details));
    editor.closeEditor();
  }

  async function saveAndAddAnother(details: CargoDetails): Promise<void> {
    const change = await saveItem(details);
    showSnackbar({ text: `Added ${details.label}`, detail: describeOrderChange(change) });
    editor.restartForm(buildCargoFormValues({ stopId: details.stopId }, unitSystem), 'label');
  }

  async function deleteAndClose({ id, label }: CargoItem): Promise<void> {
    const change = await planStore.updatePlan(plan.id, (record) => deleteCargoItem(record, id));
    offerUndo(change, `Deleted ${label}`);
    editor.closeEditor();
  }

  const canAddAnother = !item && cargo.length + 1 < MAX_ITEM_COUNT;
  return (
    <EditorScreen
      title={item ? 'Edit cargo' : 'Add cargo'}
      subtitle={plan.name}
      saveError={editor.saveError}
      onSave={() => editor.submitForm(saveAndClose)}
      onSaveAndAddAnother={canAddAnother ? () => editor.submitForm(saveAndAddAnother) : undefined}
    >
      <FormField
        control={form.control}
        name="label"
        label="Label"
        placeholder="What it is, or its parcel number"
        autoFocus={!item}
        onNext={() => form.setFocus('unitWeightKg')}
      />
      {!item && <CargoSuggestions form={form} unitSystem={unitSystem} onFill={editor.fillForm} />}
      <CargoFields form={form} stops={stops} unitSystem={unitSystem} />
      {item && (
        <Button
          variant="destructiveText"
          icon={Trash}
          label="Delete cargo"
          onPress={() => editor.runWrite(() => deleteAndClose(item))}
        />
      )}
    </EditorScreen>
  );
}
