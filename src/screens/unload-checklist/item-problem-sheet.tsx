import type { ReactElement } from 'react';

import type { CargoItem } from '@/domain/model';
import { createStopLookup } from '@/domain/stop-lookup';
import { usePlan } from '@/hooks/use-plan';
import { formatItemTitle } from '@/ui/format/cargo';
import { joinDetails } from '@/ui/format/phrases';

import { ProblemSheet } from './problem-sheet';

interface ItemProblemSheetProps {
  item: CargoItem;
  onClose: () => void;
}

export function ItemProblemSheet({ item, onClose }: ItemProblemSheetProps): ReactElement {
  const stop = createStopLookup(usePlan().stops)(item);
  return (
    <ProblemSheet
      scope="item"
      items={[item]}
      exception={item.deliveryException}
      subtitle={joinDetails(formatItemTitle(item), stop.name)}
      onClose={onClose}
    />
  );
}
