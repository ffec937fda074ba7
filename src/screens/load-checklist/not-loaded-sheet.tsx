import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { Notice } from '@/components/notice';
import { Sheet, SheetBody } from '@/components/overlays/sheet';
import { NOT_LOADED_REASONS, type CargoItem, type NotLoadedReason } from '@/domain/model';
import { formatItemTitle, NOT_LOADED_REASON_LABELS } from '@/ui/format/cargo';

import { useLoadActions } from './use-load-actions';

interface NotLoadedSheetProps {
  item: CargoItem;
  onClose: () => void;
}

/** Sets, changes or clears an item's "not loaded" mark. */
export function NotLoadedSheet({ item, onClose }: NotLoadedSheetProps): ReactElement {
  const { setNotLoadedReason } = useLoadActions();

  function selectReason(reason: NotLoadedReason | null): void {
    onClose();
    setNotLoadedReason(item, reason);
  }

  return (
    <Sheet title="Why was it not loaded?" subtitle={formatItemTitle(item)} onClose={onClose}>
      <SheetBody>
        {(item.unloaded || item.deliveryException) && (
          <Notice
            tone="warning"
            title="It is already on the unload checklist"
            message="Choosing a reason clears its tick and its problem there."
          />
        )}
        <ChipGroup
          label="Reason"
          values={NOT_LOADED_REASONS}
          getLabel={(reason) => NOT_LOADED_REASON_LABELS[reason]}
          selectedValue={item.notLoadedReason}
          onSelect={selectReason}
        />
        {item.notLoadedReason && (
          <Button variant="secondary" label="Clear this mark" onPress={() => selectReason(null)} />
        )}
      </SheetBody>
    </Sheet>
  );
}
