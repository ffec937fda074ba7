import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hand from 'lucide-react-native/icons/hand';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';
import { setPlanFields } from '@/domain/edits/plan-edits';
import type { PlanRecord } from '@/domain/model';
import { usePlanEdits } from '@/screens/shared/use-plan-edits';
import { formatCount } from '@/ui/format/phrases';
import { spacing } from '@/ui/tokens';
import { useWindowLayout } from '@/ui/window-layout';

import { useOrderActions } from './use-order-actions';

const DISMISSIBLE_NOTICES = [
  {
    flag: 'cargoAppended',
    title: 'New cargo was added at the end',
    message: 'Recalculate, or move it where it belongs.',
  },
  {
    flag: 'orderOutdated',
    title: 'Order may be outdated',
    message: 'Stops or cargo have changed since.',
  },
] as const;

interface OrderNoticesProps {
  record: PlanRecord;
  blockedCount: number;
  onShowRules: () => void;
}

export function OrderNotices({
  record,
  blockedCount,
  onShowRules,
}: OrderNoticesProps): ReactElement {
  const { plan } = record;
  const { isWide } = useWindowLayout();
  const { applyEdit } = usePlanEdits();
  const { fixOrder } = useOrderActions(record);
  return (
    <Column gap="sm" style={!isWide && styles.belowDiagram}>
      {/* Both modes have a banner, so the first manual move does not push the rows down. */}
      {plan.orderMode === 'auto' ? (
        <Notice
          tone="neutral"
          icon={Route}
          title="Recommended order"
          message="The last stop loads first"
          trailing={
            <IconButton
              icon={CircleQuestionMark}
              color="info"
              label="How this order works"
              onPress={onShowRules}
            />
          }
        />
      ) : (
        <Notice
          icon={Hand}
          title="Custom order"
          message={
            blockedCount > 0
              ? `${formatCount(blockedCount, 'item is', 'items are')} blocked`
              : 'Every item is reachable'
          }
          trailing={blockedCount > 0 && <Button variant="text" label="Fix" onPress={fixOrder} />}
        />
      )}
      {DISMISSIBLE_NOTICES.filter(({ flag }) => plan[flag]).map(({ flag, title, message }) => (
        <Notice
          key={flag}
          tone="warning"
          title={title}
          message={message}
          trailing={
            <IconButton
              icon={X}
              label={`Dismiss: ${title}`}
              onPress={() =>
                applyEdit(plan.id, (current) => setPlanFields(current, { [flag]: false }))
              }
            />
          }
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  belowDiagram: { paddingTop: spacing.sm, marginBottom: -spacing.xs },
});
