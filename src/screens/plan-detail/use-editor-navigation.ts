import { router } from 'expo-router';

import { useSnackbar } from '@/components/overlays/snackbar-context';
import { MAX_ITEM_COUNT, MAX_STOP_COUNT } from '@/domain/limits';
import { usePlanId, usePlanValue } from '@/hooks/use-plan';
import { buildPlanHref } from '@/screens/shared/plan-routes';
import { ERROR_MESSAGES } from '@/ui/error-messages';

interface EditorNavigation {
  openNewStop: () => void;
  openNewCargo: (stopId?: string) => void;
}

/** Opens an empty editor, or explains why the plan cannot take another stop or item. */
export function useEditorNavigation(): EditorNavigation {
  const planId = usePlanId();
  const stopCount = usePlanValue((record) => record.stops.length);
  const itemCount = usePlanValue((record) => record.cargo.length);
  const showSnackbar = useSnackbar();
  return {
    openNewStop: () => {
      if (stopCount === MAX_STOP_COUNT) {
        showSnackbar({ text: 'This plan is full', detail: ERROR_MESSAGES['stop-limit'] });
      } else {
        router.navigate(buildPlanHref(planId, 'stop-editor'));
      }
    },
    openNewCargo: (stopId) => {
      if (itemCount === MAX_ITEM_COUNT) {
        showSnackbar({ text: 'This plan is full', detail: ERROR_MESSAGES['item-limit'] });
      } else {
        router.navigate(buildPlanHref(planId, 'cargo-editor', stopId ? { stopId } : {}));
      }
    },
  };
}
