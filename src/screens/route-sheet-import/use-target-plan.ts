import { useLocalSearchParams } from 'expo-router';

import type { PlanRecord } from '@/domain/model';
import { usePlanState } from '@/hooks/use-plan-state';

/** Returns the plan that the import was opened from, if any. */
export function useTargetPlan(): PlanRecord | undefined {
  const { planId = '' } = useLocalSearchParams<{ planId?: string }>();
  return usePlanState((state) => state.records.get(planId));
}
