import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type { MenuAction } from '@/components/menu-group';
import { useConfirmation } from '@/components/overlays/confirmation';
import {
  resetUnloadChecklist,
  setItemUnloaded,
  setStopUnloaded,
} from '@/domain/edits/checklist-edits';
import type { CargoItem, Stop } from '@/domain/model';
import { usePlanId } from '@/hooks/use-plan';
import { buildPlanHref } from '@/screens/shared/plan-routes';
import { usePlanEdits } from '@/screens/shared/use-plan-edits';
import { announceAction, playHaptic } from '@/ui/feedback';

interface UnloadActions {
  toggleItem: (item: CargoItem, onSaved?: () => void) => void;
  toggleStop: (stop: Stop) => void;
  menuActions: MenuAction[];
}

export function useUnloadActions(): UnloadActions {
  const planId = usePlanId();
  const { applyEdit, offerUndo } = usePlanEdits();
  const requestConfirmation = useConfirmation();

  async function confirmReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Reset the unload checklist?',
      message: 'Every tick and delivery problem is cleared. The load checklist stays as it is.',
      confirmLabel: 'Reset',
      destructive: true,
    });
    if (isConfirmed) applyEdit(planId, resetUnloadChecklist);
  }

  return {
    toggleItem: (item, onSaved) => {
      announceAction(`${item.label} ${item.unloaded ? 'unticked' : 'unloaded'}`);
      applyEdit(planId, (record) => setItemUnloaded(record, item.id, !item.unloaded), onSaved);
    },
    toggleStop: (stop) => {
      playHaptic();
      applyEdit(
        planId,
        (record) => setStopUnloaded(record, stop.id, !stop.unloaded),
        (change) => offerUndo(change, `${stop.name} ${stop.unloaded ? 'unticked' : 'ticked'}`),
      );
    },
    menuActions: [
      {
        title: 'Route summary',
        icon: ClipboardList,
        onPress: () => router.navigate(buildPlanHref(planId, 'route-summary')),
      },
      { title: 'Reset checklist', icon: RotateCcw, destructive: true, onPress: confirmReset },
    ],
  };
}
