import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { PlanState } from '@/application/plan-state';

import { useApplication } from './use-application';

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Selects from the plan store. Only a focused screen subscribes, so a tick does not re-render the
 * screens and tabs that are mounted behind the checklist.
 */
export function usePlanState<Selection>(select: (state: PlanState) => Selection): Selection {
  const { state } = useApplication().planStore;
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? state.subscribe : skipSubscription, () =>
    select(state.getState()),
  );
}
