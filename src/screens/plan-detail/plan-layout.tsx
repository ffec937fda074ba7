import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { getPlanAvailability } from '@/application/plan-state';
import { Screen } from '@/components/layout/screen';
import { ScreenStack } from '@/components/layout/screen-stack';
import { LoadingState } from '@/components/loading-state';
import { useApplication } from '@/hooks/use-application';
import { PlanIdContext } from '@/hooks/use-plan';
import { NotFoundScreen } from '@/screens/root/not-found-screen';

/** Loads the route's plan, and renders the plan's screens only while it exists. */
export function PlanLayout(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const { planStore } = useApplication();
  const availability = useStore(planStore.state, (state) => getPlanAvailability(state, planId));

  useEffect(() => {
    void planStore.loadRecords([planId]);
  }, [planStore, planId]);

  switch (availability) {
    case 'loaded':
      return (
        <PlanIdContext value={planId}>
          <ScreenStack />
        </PlanIdContext>
      );
    case 'loading':
      return (
        <Screen>
          <LoadingState label="Opening the plan" />
        </Screen>
      );
    case 'unreadable':
      return (
        <NotFoundScreen
          title="This plan could not be read"
          message="Nothing was deleted. Restart the app, or import a backup."
        />
      );
    case 'missing':
      return <NotFoundScreen title="Plan not found" message="It may have been deleted." />;
  }
}
