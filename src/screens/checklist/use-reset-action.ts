import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type { MenuAction } from '@/components/menu-group';
import { useConfirmation } from '@/components/overlays/confirmation';
import type { PlanEdit } from '@/domain/model';
import { usePlanId } from '@/hooks/use-plan';
import { usePlanEdits } from '@/screens/shared/use-plan-edits';

/** Returns the menu action that applies `resetChecklist` once the user confirms `message`. */
export function useResetAction(resetChecklist: PlanEdit, message: string): MenuAction {
  const planId = usePlanId();
  const { applyEdit } = usePlanEdits();
  const requestConfirmation = useConfirmation();

  async function confirmReset(): Promise<void> {
    const confirmation = {
      title: 'Reset this checklist?',
      message,
      confirmLabel: 'Reset',
      destructive: true,
    };
    if (await requestConfirmation(confirmation)) applyEdit(planId, resetChecklist);
  }

  return { title: 'Reset checklist', icon: RotateCcw, destructive: true, onPress: confirmReset };
}
