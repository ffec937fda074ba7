import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/layout/header';
import { sumWeightKg } from '@/domain/weight';
import { usePlan } from '@/hooks/use-plan';
import { useSetting } from '@/hooks/use-setting';
import { PlanMenu } from '@/screens/shared/plan-menu';
import { buildPlanHref } from '@/screens/shared/plan-routes';
import { formatWeight } from '@/ui/format/measures';
import { formatCount, joinDetails } from '@/ui/format/phrases';
import { useWindowLayout } from '@/ui/window-layout';

/** A longer subtitle would be cut off inside the weight, so it leaves the vehicle out. */
const MAX_PHONE_SUBTITLE_LENGTH = 28;

export function PlanHeader(): ReactElement {
  const { plan, stops, cargo } = usePlan();
  const unitSystem = useSetting('unitSystem');
  const { isNarrow, isWide } = useWindowLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const totals = joinDetails(
    formatCount(stops.length, 'stop'),
    formatWeight(sumWeightKg(cargo), unitSystem),
  );
  const fullSubtitle = joinDetails(plan.archived ? 'Archived' : plan.vehicle, totals);
  const fitsHeader = !isNarrow && fullSubtitle.length <= MAX_PHONE_SUBTITLE_LENGTH;
  return (
    <>
      <Header
        title={plan.name}
        subtitle={isWide || fitsHeader ? fullSubtitle : totals}
        actions={
          <>
            <Chip
              variant="tonal"
              icon={isNarrow ? undefined : ListChecks}
              label="Unload"
              onPress={() => router.navigate(buildPlanHref(plan.id, 'unload-checklist'))}
            />
            <IconButton
              icon={EllipsisVertical}
              label="Plan options"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      {isMenuOpen && (
        <PlanMenu
          plan={plan}
          onClose={() => setIsMenuOpen(false)}
          onBeforeDelete={() => router.dismissTo('/')}
        />
      )}
    </>
  );
}
