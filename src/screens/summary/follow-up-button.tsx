import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/button';
import type { PlanRecord } from '@/domain/model';
import { createFollowUpPlan } from '@/domain/plan-copies';
import { useApplication } from '@/hooks/use-application';
import { switchToPlan } from '@/screens/shared/plan-routes';
import { useSaveRunner } from '@/screens/shared/use-save-runner';

export function FollowUpButton({ record }: { record: PlanRecord }): ReactElement {
  const { planStore, services } = useApplication();
  const runSave = useSaveRunner();
  const isCreatingRef = useRef(false);

  async function createAndOpenPlan(): Promise<void> {
    if (isCreatingRef.current) return;
    isCreatingRef.current = true;
    const followUp = createFollowUpPlan(record, services);
    if (await runSave(() => planStore.addPlan(followUp))) switchToPlan(followUp.plan.id, 'loading');
    else isCreatingRef.current = false;
  }

  return (
    <Button
      variant="secondary"
      icon={CopyPlus}
      label="New plan from what is left"
      onPress={createAndOpenPlan}
    />
  );
}
