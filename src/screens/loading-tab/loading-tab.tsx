import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ScreenBody } from '@/components/layout/screen';
import { getPlanStatus, type PlanStatus } from '@/domain/plan-summary';
import { usePlanId, usePlanValue } from '@/hooks/use-plan';
import { NoCargoState } from '@/screens/plan-detail/no-cargo-state';
import { buildPlanHref } from '@/screens/shared/plan-routes';
import { SHORT_DISCLAIMER } from '@/ui/disclaimers';
import { useWindowLayout } from '@/ui/window-layout';

import { LoadingList } from './loading-list';

const CHECKLIST_LABELS: Record<PlanStatus, string> = {
  planned: 'Start loading',
  loading: 'Continue loading',
  unloading: 'Load checklist',
  done: 'Load checklist',
};

export function LoadingTab(): ReactElement {
  // Only values that a move leaves unchanged, so that a move renders the list alone.
  const planId = usePlanId();
  const hasCargo = usePlanValue((record) => record.cargo.length > 0);
  const status = usePlanValue(getPlanStatus);
  const { isShort, isWide } = useWindowLayout();

  if (!hasCargo) {
    return (
      <ScreenBody isTab>
        <NoCargoState
          title="Nothing to load yet"
          message="Add cargo, and the loading order appears here, with the reason for each row."
        />
      </ScreenBody>
    );
  }

  // In a small window the button floats, and the disclaimer ends the list.
  const isFloating = isShort && !isWide;
  const checklistButton = (
    <Button
      variant={isFloating ? 'floating' : 'primary'}
      icon={PackageCheck}
      label={CHECKLIST_LABELS[status]}
      onPress={() => router.navigate(buildPlanHref(planId, 'load-checklist'))}
    />
  );
  const disclaimer = (
    <AppText variant="detail" color="textLow" centered style={styles.disclaimer}>
      {SHORT_DISCLAIMER}
    </AppText>
  );
  const actionArea = (
    <>
      {checklistButton}
      {disclaimer}
    </>
  );
  return (
    <ScreenBody
      isTab
      floatingButton={isFloating && checklistButton}
      footer={!isShort && !isWide && actionArea}
    >
      <LoadingList listFooter={isFloating && disclaimer} sidebarFooter={actionArea} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ disclaimer: { marginTop: -2, paddingBottom: 6 } });
