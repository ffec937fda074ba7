import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { type ReactElement } from 'react';

import { Button } from '@/components/button';
import type { PlanRecord } from '@/domain/model';
import { createFollowUpPlan } from '@/domain/plan-copies';
import { useApplication } from '@/hooks/use-application';
import { switchToPlan } from '@/screens/shared/plan-routes';
import { useExclusiveRunner } from '@/screens/shared/use-exclusive-runner';
import { useSaveRunner } from '@/screens/shared/use-save-runner';

export function FollowUpButton({ record }: { record: PlanRecord }): ReactElement {
  const { planStore, services } = useApplication();
  const runSave = useSaveRunner();
  const runExclusively = useExclusiveRunner();

  async function createAndOpenPlan(): Promise<void> {
    const followUp = createFollowUpPlan(record, services);
    const isSaved = await runSave(() => planStore.addPlan(followUp));
    if (isSaved) switchToPlan(followUp.plan.id, 'loading');
  }

  return (
    <Button
      variant="secondary"
      icon={CopyPlus}
      label="New plan from what is left"
      onPress={() => runExclusively(createAndOpenPlan)}
    />
  );
}
