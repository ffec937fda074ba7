import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ScreenBody } from '@/components/layout/screen';
import { getPlanStatus, type PlanStatus } from '@/domain/plan-summary';
import { usePlan } from '@/hooks/use-plan';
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
  const record = usePlan();
  const { isShort, isWide } = useWindowLayout();

  if (record.cargo.length === 0) {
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
      label={CHECKLIST_LABELS[getPlanStatus(record)]}
      onPress={() => router.navigate(buildPlanHref(record.plan.id, 'load-checklist'))}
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
      <LoadingList
        record={record}
        listFooter={isFloating && disclaimer}
        sidebarFooter={actionArea}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ disclaimer: { marginTop: -2, paddingBottom: 6 } });
