import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { createPlanRecord } from '@/domain/edits/plan-edits';
import { useApplication } from '@/hooks/use-application';
import { buildPlanHref } from '@/screens/shared/plan-routes';

import { PlanEditor } from './plan-editor';

export function NewPlanScreen(): ReactElement {
  const { planStore, services } = useApplication();
  return (
    <PlanEditor
      title="New plan"
      onSubmit={async (details, { closeEditor }) => {
        const record = createPlanRecord(details, services);
        await planStore.addPlan(record);
        closeEditor(() => router.replace(buildPlanHref(record.plan.id, 'stops')));
      }}
    />
  );
}
