import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '@/components/button';
import { Sheet, SheetBody } from '@/components/overlays/sheet';
import { createCountTextSchema } from '@/domain/form-schemas';
import type { CargoItem } from '@/domain/model';
import { FormField } from '@/screens/shared/forms/form-field';
import { formatItemTitle } from '@/ui/format/cargo';

interface MoveToPositionSheetProps {
  item: CargoItem;
  itemCount: number;
  onMove: (loadNumber: number) => void;
  onClose: () => void;
}

export function MoveToPositionSheet({
  item,
  itemCount,
  onMove,
  onClose,
}: MoveToPositionSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(v.object({ loadNumber: createCountTextSchema(itemCount) })),
    defaultValues: { loadNumber: String(item.loadIndex) },
  });
  const submitPosition = handleSubmit(({ loadNumber }) => {
    onClose();
    onMove(loadNumber);
  });
  return (
    <Sheet title="Move to position" subtitle={formatItemTitle(item)} onClose={onClose}>
      <SheetBody>
        <FormField
          control={control}
          name="loadNumber"
          label={`Position, from 1 (deepest) to ${itemCount} (at the door)`}
          maxValue={itemCount}
          returnKeyType="done"
          onSubmitEditing={() => submitPosition()}
        />
        <Button label="Move" onPress={submitPosition} />
      </SheetBody>
    </Sheet>
  );
}
