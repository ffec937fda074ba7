import type { ReactElement } from 'react';

import { setPlanFields } from '@/domain/edits/plan-edits';
import { useApplication } from '@/hooks/use-application';
import { usePlan } from '@/hooks/use-plan';

import { PlanEditor } from './plan-editor';

export function EditPlanScreen(): ReactElement {
  const { planStore } = useApplication();
  const { plan } = usePlan();
  return (
    <PlanEditor
      title="Edit plan"
      plan={plan}
      onSubmit={async (details, { closeEditor }) => {
        await planStore.updatePlan(plan.id, (record) => setPlanFields(record, details));
        closeEditor();
      }}
    />
  );
}
