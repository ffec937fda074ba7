import { useConfirmation } from '@/components/overlays/confirmation';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { isPlanInProgress } from '@/domain/cargo-state';
import { applyRecommendedOrder } from '@/domain/derived-fields';
import { fixBlockedItems } from '@/domain/edits/order-edits';
import type { PlanRecord } from '@/domain/model';
import { usePlanEdits } from '@/screens/shared/use-plan-edits';

const IN_PROGRESS_WARNING = 'Cargo is already on board, so the list may stop matching the vehicle.';

interface OrderActions {
  recalculateOrder: () => Promise<void>;
  fixOrder: () => Promise<void>;
}

export function useOrderActions(record: PlanRecord): OrderActions {
  const { applyEdit, offerUndo } = usePlanEdits();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const planId = record.plan.id;

  async function recalculateOrder(): Promise<void> {
    if (record.plan.orderMode === 'auto') {
      showSnackbar({ text: 'This is already the recommended order' });
      return;
    }
    const consequence = 'The recommended order replaces your custom order.';
    const isConfirmed = await requestConfirmation({
      title: 'Recalculate the order?',
      message: isPlanInProgress(record) ? `${consequence} ${IN_PROGRESS_WARNING}` : consequence,
      confirmLabel: 'Recalculate',
    });
    if (!isConfirmed) return;
    applyEdit(planId, applyRecommendedOrder, (change) => offerUndo(change, 'Order recalculated'));
  }

  async function fixOrder(): Promise<void> {
    const confirmation = {
      title: 'Fix the order?',
      message: IN_PROGRESS_WARNING,
      confirmLabel: 'Fix',
    };
    if (isPlanInProgress(record) && !(await requestConfirmation(confirmation))) return;
    applyEdit(planId, fixBlockedItems, (change) => offerUndo(change, 'Order fixed'));
  }

  return { recalculateOrder, fixOrder };
}
