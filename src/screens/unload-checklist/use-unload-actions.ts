import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import type { MenuAction } from '@/components/menu-group';
import {
  resetUnloadChecklist,
  setItemUnloaded,
  setStopUnloaded,
} from '@/domain/edits/checklist-edits';
import type { CargoItem, Stop } from '@/domain/model';
import { usePlanId } from '@/hooks/use-plan';
import { useResetAction } from '@/screens/checklist/use-reset-action';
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
  const resetAction = useResetAction(
    resetUnloadChecklist,
    'Every tick and delivery problem is cleared. The load checklist stays as it is.',
  );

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
      resetAction,
    ],
  };
}
