import CheckCheck from 'lucide-react-native/icons/check-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/overlays/action-sheet';
import { isDeliverable } from '@/domain/cargo-state';
import { findSharedException, selectExceptionTargets } from '@/domain/exception-targets';
import type { CargoItem, Stop } from '@/domain/model';
import { usePlan } from '@/hooks/use-plan';
import { joinDetails } from '@/ui/format/phrases';

import { ProblemSheet } from './problem-sheet';
import { useUnloadActions } from './use-unload-actions';

interface StopMenuProps {
  stop: Stop;
  onClose: () => void;
}

export function StopMenu({ stop, onClose }: StopMenuProps): ReactElement {
  const items = usePlan().cargo.filter((item) => item.stopId === stop.id);
  const { toggleStop } = useUnloadActions();
  const [problemItems, setProblemItems] = useState<CargoItem[] | null>(null);

  if (problemItems) {
    return (
      <ProblemSheet
        scope="stop"
        items={problemItems}
        exception={findSharedException(problemItems)}
        subtitle={joinDetails(stop.name, problemItems.map((item) => item.label).join(', '))}
        onClose={onClose}
      />
    );
  }

  const targets = selectExceptionTargets(items);
  return (
    <ActionSheet
      title={stop.name}
      subtitle={stop.address ?? undefined}
      onClose={onClose}
      actions={[
        {
          title: stop.unloaded ? 'Untick the whole stop' : 'Tick the whole stop',
          icon: stop.unloaded ? Undo2 : CheckCheck,
          disabled: !items.some(isDeliverable),
          onPress: () => toggleStop(stop),
        },
        {
          title: findSharedException(targets)
            ? 'Edit the stop’s problem'
            : 'Report a problem at this stop',
          icon: TriangleAlert,
          disabled: targets.length === 0,
          keepsOpen: true,
          onPress: () => setProblemItems(targets),
        },
      ]}
    />
  );
}
