import CheckCheck from 'lucide-react-native/icons/check-check';

import type { MenuAction } from '@/components/menu-group';
import {
  markAllLoaded,
  markItemNotLoaded,
  resetLoadChecklist,
  setItemLoaded,
} from '@/domain/edits/checklist-edits';
import type { CargoItem, NotLoadedReason } from '@/domain/model';
import { usePlanId } from '@/hooks/use-plan';
import { useResetAction } from '@/screens/checklist/use-reset-action';
import { usePlanEdits } from '@/screens/shared/use-plan-edits';
import { announceAction } from '@/ui/feedback';

interface LoadActions {
  toggleItem: (item: CargoItem, onSaved?: () => void) => void;
  /** A null `reason` clears the mark. */
  setNotLoadedReason: (item: CargoItem, reason: NotLoadedReason | null) => void;
  menuActions: MenuAction[];
}

export function useLoadActions(): LoadActions {
  const planId = usePlanId();
  const { applyEdit, offerUndo } = usePlanEdits();
  const resetAction = useResetAction(
    resetLoadChecklist,
    'Every tick and “not loaded” mark is cleared. The unload checklist stays as it is.',
  );

  return {
    toggleItem: (item, onSaved) => {
      announceAction(`${item.label} ${item.loaded ? 'unticked' : 'loaded'}`);
      applyEdit(planId, (record) => setItemLoaded(record, item.id, !item.loaded), onSaved);
    },
    setNotLoadedReason: (item, reason) => {
      announceAction(`${item.label} ${reason ? 'not loaded' : 'back on the list'}`);
      applyEdit(planId, (record) =>
        reason ? markItemNotLoaded(record, item.id, reason) : setItemLoaded(record, item.id, false),
      );
    },
    menuActions: [
      {
        title: 'Mark all as loaded',
        icon: CheckCheck,
        onPress: () =>
          applyEdit(planId, markAllLoaded, (change) => offerUndo(change, 'All marked as loaded')),
      },
      resetAction,
    ],
  };
}
