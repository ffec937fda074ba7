import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/overlays/action-sheet';
import type { CargoItem, PlanRecord } from '@/domain/model';
import { createStopLookup } from '@/domain/stop-lookup';
import { buildPlanHref } from '@/screens/shared/plan-routes';
import { formatItemTitle } from '@/ui/format/cargo';
import { joinDetails } from '@/ui/format/phrases';

import { MoveToPositionSheet } from './move-to-position-sheet';

interface LoadingRowMenuProps {
  item: CargoItem;
  record: PlanRecord;
  onMove: (loadNumber: number) => void;
  onClose: () => void;
}

export function LoadingRowMenu({
  item,
  record,
  onMove,
  onClose,
}: LoadingRowMenuProps): ReactElement {
  const [isEnteringPosition, setIsEnteringPosition] = useState(false);
  const stop = createStopLookup(record.stops)(item);
  const itemCount = record.cargo.length;

  if (isEnteringPosition) {
    return (
      <MoveToPositionSheet item={item} itemCount={itemCount} onMove={onMove} onClose={onClose} />
    );
  }
  return (
    <ActionSheet
      title={formatItemTitle(item)}
      subtitle={joinDetails(
        `No. ${item.loadIndex} of ${itemCount}`,
        `Stop ${stop.position}`,
        stop.name,
      )}
      onClose={onClose}
      actions={[
        {
          title: 'Move to position…',
          icon: Hash,
          keepsOpen: true,
          onPress: () => setIsEnteringPosition(true),
        },
        { title: 'Load first', icon: ArrowUpToLine, onPress: () => onMove(1) },
        { title: 'Load last', icon: ArrowDownToLine, onPress: () => onMove(itemCount) },
        {
          title: 'Edit cargo',
          icon: Pencil,
          onPress: () =>
            router.navigate(buildPlanHref(item.planId, 'cargo-editor', { itemId: item.id })),
        },
      ]}
    />
  );
}
