import { createContext } from 'react';

import { requireRecord } from '@/application/plan-state';
import type { PlanRecord } from '@/domain/model';
import { useRequiredContext } from '@/ui/required-context';

import { usePlanState } from './use-plan-state';

/** Provided by the plan layout, because sibling tabs lose the `planId` route parameter. */
export const PlanIdContext = createContext<string | null>(null);

export function usePlanId(): string {
  return useRequiredContext(PlanIdContext, 'PlanLayout');
}

/** Returns the plan of the current route. The plan layout renders no route until it is loaded. */
export function usePlan(): PlanRecord {
  const planId = usePlanId();
  return usePlanState((state) => requireRecord(state.records, planId));
}
