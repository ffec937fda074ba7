import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { BrandMark } from '@/components/brand-mark';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { LoadingState } from '@/components/loading-state';
import { VehicleIllustration } from '@/components/vehicle/vehicle-illustration';
import { useApplication } from '@/hooks/use-application';
import { usePlanState } from '@/hooks/use-plan-state';

import { PlanBrowser } from './plan-browser';
import { UnreadablePlansNotice } from './unreadable-plans-notice';

const openPlanEditor = (): void => router.navigate('/plan/new');
const openRouteSheetImport = (): void => router.navigate('/import/route-sheet');

export function PlanListScreen(): ReactElement {
  const { planStore } = useApplication();
  const status = usePlanState((state) => state.status);
  const hasPlans = usePlanState((state) => state.status === 'ready' && state.summaries.size > 0);

  const headerActions = (
    <>
      {hasPlans && (
        <Chip
          variant="tonal"
          icon={FileSpreadsheet}
          label="Import"
          accessibleName="Import a route sheet"
          onPress={openRouteSheetImport}
        />
      )}
      <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
    </>
  );

  return (
    <Screen
      header={<Header title="Stowline" leading={<BrandMark size={30} />} actions={headerActions} />}
      floatingButton={
        hasPlans && (
          <Button variant="floating" icon={Plus} label="New plan" onPress={openPlanEditor} />
        )
      }
    >
      <UnreadablePlansNotice />
      {hasPlans && <PlanBrowser />}
      {status === 'loading' && <LoadingState label="Opening your plans" />}
      {status === 'failed' && (
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title="Could not open your plans"
          message="The phone’s storage did not answer. Nothing was deleted. Free some space if it is full."
        >
          <Button label="Try again" icon={RefreshCw} onPress={() => planStore.initialize()} />
        </EmptyState>
      )}
      {status === 'ready' && !hasPlans && (
        <EmptyState
          illustration={<VehicleIllustration />}
          title="No plans yet"
          message="Add your stops and cargo. Stowline works out what to load first, so each delivery is at the door when you arrive."
        >
          <Button label="Create plan" icon={Plus} onPress={openPlanEditor} />
          <Button
            variant="secondary"
            label="Import a route sheet"
            icon={FileSpreadsheet}
            onPress={openRouteSheetImport}
          />
          <Button
            variant="text"
            label="Import backup"
            onPress={() => router.navigate('/import/backup')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
