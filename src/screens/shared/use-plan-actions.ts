import { useConfirmation } from '@/components/overlays/confirmation';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { setPlanFields } from '@/domain/edits/plan-edits';
import type { Plan, PlanEdit } from '@/domain/model';
import { duplicatePlan, duplicateStops } from '@/domain/plan-copies';
import { useApplication } from '@/hooks/use-application';

import { switchToPlan } from './plan-routes';
import { usePlanEdits } from './use-plan-edits';
import { useSaveRunner } from './use-save-runner';

interface PlanActions {
  togglePinned: () => void;
  toggleArchived: () => void;
  duplicateAll: () => void;
  duplicateStopsOnly: () => void;
  confirmDelete: (onBeforeDelete?: () => void) => Promise<void>;
}

export function usePlanActions(
  plan: Pick<Plan, 'id' | 'name' | 'pinned' | 'archived'>,
): PlanActions {
  const { planStore, services } = useApplication();
  const { applyEdit, offerUndo } = usePlanEdits();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const runSave = useSaveRunner();

  function saveCopy(createCopy: PlanEdit): void {
    void runSave(async () => {
      const copy = createCopy(await planStore.loadPlan(plan.id), services);
      await planStore.addPlan(copy);
      showSnackbar({
        text: `Created “${copy.plan.name}”`,
        action: { label: 'Open', onPress: () => switchToPlan(copy.plan.id, 'stops') },
      });
    });
  }

  return {
    togglePinned: () =>
      applyEdit(plan.id, (record) => setPlanFields(record, { pinned: !plan.pinned })),
    toggleArchived: () =>
      applyEdit(
        plan.id,
        (record) => setPlanFields(record, { archived: !plan.archived }),
        (change) => offerUndo(change, plan.archived ? 'Plan unarchived' : 'Plan archived'),
      ),
    duplicateAll: () => saveCopy(duplicatePlan),
    duplicateStopsOnly: () => saveCopy(duplicateStops),
    confirmDelete: async (onBeforeDelete) => {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this plan?',
        message: `“${plan.name}” is deleted with its stops and cargo. This cannot be undone.`,
        confirmLabel: 'Delete plan',
        destructive: true,
      });
      if (!isConfirmed) return;
      onBeforeDelete?.();
      if (await runSave(() => planStore.deletePlan(plan.id)))
        showSnackbar({ text: 'Plan deleted' });
    },
  };
}
