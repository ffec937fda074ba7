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

/** Selects from the route's plan. The plan layout renders no route until the plan is loaded. */
export function usePlanValue<Value>(select: (record: PlanRecord) => Value): Value {
  const planId = usePlanId();
  return usePlanState((state) => select(requireRecord(state.records, planId)));
}

export function usePlan(): PlanRecord {
  return usePlanValue((record) => record);
}
