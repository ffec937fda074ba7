import { useSnackbar } from '@/components/overlays/snackbar-context';
import { hasRelativeOrderChanged } from '@/domain/edits/order-edits';
import { revertChange } from '@/domain/edits/plan-edits';
import type { PlanChange, PlanEdit } from '@/domain/model';
import { useApplication } from '@/hooks/use-application';

import { useSaveRunner } from './use-save-runner';

interface PlanEdits {
  /** Saves an edit and calls `onSaved`, or shows "Could not save". */
  applyEdit: (planId: string, edit: PlanEdit, onSaved?: (change: PlanChange) => void) => void;
  /** Shows `text` with an Undo button, until the plan is edited again. */
  offerUndo: (change: PlanChange, text: string, detail?: string) => void;
  /** Tells the user what an edit of stops or cargo did to the loading order, if anything. */
  reportOrderChange: (change: PlanChange) => void;
}

export function describeOrderChange(change: PlanChange): string | undefined {
  if (change.before.plan.orderMode === 'auto' && change.after.plan.orderMode === 'custom') {
    return 'Loading has started, so the order was kept';
  }
  if (change.after.plan.orderOutdated && !change.before.plan.orderOutdated) {
    return 'Your custom order may be outdated';
  }
  return hasRelativeOrderChanged(change) ? 'Loading order updated' : undefined;
}

export function usePlanEdits(): PlanEdits {
  const { planStore } = useApplication();
  const showSnackbar = useSnackbar();
  const runSave = useSaveRunner();

  const applyEdit: PlanEdits['applyEdit'] = (planId, edit, onSaved) => {
    void runSave(() => planStore.updatePlan(planId, edit).then(onSaved));
  };

  const offerUndo: PlanEdits['offerUndo'] = (change, text, detail) => {
    const planId = change.after.plan.id;
    const isLatestChange = (): boolean =>
      planStore.state.getState().records.get(planId) === change.after;
    if (!isLatestChange()) return;
    showSnackbar({
      text,
      detail,
      action: {
        label: 'Undo',
        onPress: () => applyEdit(planId, (record) => revertChange(record, change)),
      },
      subscribe: (dismiss) =>
        planStore.state.subscribe(() => {
          if (!isLatestChange()) dismiss();
        }),
    });
  };

  const reportOrderChange: PlanEdits['reportOrderChange'] = (change) => {
    const text = describeOrderChange(change);
    if (text) showSnackbar({ text });
  };

  return { applyEdit, offerUndo, reportOrderChange };
}
