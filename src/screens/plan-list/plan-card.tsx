import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge, type BadgeProps } from '@/components/badge';
import { CardRow } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import type { PlanStatus, PlanSummary } from '@/domain/plan-summary';
import { useCurrentDay } from '@/hooks/use-current-day';
import { PlanFigures } from '@/screens/shared/plan-figures';
import { buildPlanHref } from '@/screens/shared/plan-routes';
import { formatRelativeDate } from '@/ui/format/dates';
import { formatProgress, joinDetails } from '@/ui/format/phrases';
import { spacing } from '@/ui/tokens';

import { SearchMatchLine } from './search-match-line';

const STATUS_BADGES: Record<PlanStatus, BadgeProps> = {
  planned: { label: 'Planned', tone: 'neutral' },
  loading: { label: 'Loading', tone: 'info' },
  unloading: { label: 'Unloading', tone: 'info' },
  done: { label: 'Done', tone: 'success', icon: Check },
};

interface PlanCardProps {
  plan: PlanSummary;
  query: string;
  onOpenMenu: (plan: PlanSummary) => void;
}

export function PlanCard({ plan, query, onOpenMenu }: PlanCardProps): ReactElement {
  const currentDay = useCurrentDay();
  const updated = `Updated ${formatRelativeDate(new Date(plan.updatedAtMs), currentDay)}`;
  const progress = formatProgress(plan.unloadedCount, plan.itemCount, 'unloaded');
  const statusBadge = STATUS_BADGES[plan.status];
  return (
    <CardRow isFirst isLast style={styles.card}>
      <Touchable
        testID="plan-card"
        namedByContent
        onPress={() => router.navigate(buildPlanHref(plan.id, 'stops'))}
        onLongPress={() => onOpenMenu(plan)}
        style={styles.content}
      >
        <View>
          <Row style={styles.titleRow}>
            <AppText variant="heading" numberOfLines={2} style={styles.title}>
              {plan.name}
            </AppText>
            <Badge {...statusBadge} />
          </Row>
          <Row>
            {plan.archived && <Badge label="Archived" icon={Archive} />}
            <AppText variant="detail" color="textLow">
              {joinDetails(plan.vehicle, updated)}
            </AppText>
          </Row>
        </View>
        {query !== '' && <SearchMatchLine planId={plan.id} query={query} />}
        <PlanFigures totals={plan} />
        <Row gap="md">
          <Column fill>
            <ProgressBar label={progress} value={plan.unloadedCount} max={plan.itemCount} />
          </Column>
          <AppText variant="detail" color="textLow">
            {progress}
          </AppText>
        </Row>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${plan.name}`}
          onPress={() => onOpenMenu(plan)}
        />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  titleRow: { alignItems: 'flex-start', paddingRight: spacing.xxl },
  title: { flexGrow: 1 },
  menuButton: { position: 'absolute', top: 1, right: 0 },
});
