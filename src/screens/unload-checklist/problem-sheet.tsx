import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Notice } from '@/components/notice';
import { useConfirmation } from '@/components/overlays/confirmation';
import { Sheet, SheetBody } from '@/components/overlays/sheet';
import { setDeliveryException } from '@/domain/edits/checklist-edits';
import { createExceptionFormSchema } from '@/domain/form-schemas';
import type { CargoItem, DeliveryException } from '@/domain/model';
import { useApplication } from '@/hooks/use-application';
import { usePlanId } from '@/hooks/use-plan';
import { DISCARD_CONFIRMATION } from '@/screens/shared/forms/use-editor';
import { SaveErrorNotice } from '@/screens/shared/save-error-notice';
import { describeSaveError } from '@/ui/error-messages';
import { announceAction } from '@/ui/feedback';
import { formatCount } from '@/ui/format/phrases';

import { ProblemFields } from './problem-fields';

interface ProblemSheetProps {
  /** A problem for a stop affects every piece of each of `items`. */
  scope: 'item' | 'stop';
  items: readonly CargoItem[];
  /** The problem to edit, or null to report a new one. */
  exception: DeliveryException | null;
  subtitle: string;
  onClose: () => void;
}

export function ProblemSheet({
  scope,
  items,
  exception,
  subtitle,
  onClose,
}: ProblemSheetProps): ReactElement {
  const { planStore } = useApplication();
  const planId = usePlanId();
  const requestConfirmation = useConfirmation();
  const [saveError, setSaveError] = useState<string | null>(null);
  const maxQuantity = Math.max(...items.map((item) => item.quantity));
  const replacedCount = exception ? 0 : items.filter((item) => item.deliveryException).length;

  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(createExceptionFormSchema(maxQuantity)),
    defaultValues: {
      reason: exception?.reason ?? null,
      affectedQuantity: String(
        exception && scope === 'item' ? exception.affectedQuantity : maxQuantity,
      ),
      remainsOnBoard: exception?.remainsOnBoard ?? false,
      note: exception?.note ?? '',
    },
  });
  const hasTypedNote = useFormState({ control }).dirtyFields.note === true;

  async function requestClose(): Promise<void> {
    if (!hasTypedNote || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  function saveException(newException: DeliveryException | null): Promise<void> {
    const itemIds = items.map((item) => item.id);
    return planStore
      .updatePlan(planId, (record) => setDeliveryException(record, itemIds, newException))
      .then(() => {
        announceAction(newException ? 'Problem saved' : 'Problem removed');
        onClose();
      })
      .catch((error: unknown) => setSaveError(describeSaveError(error)));
  }

  return (
    <Sheet
      title={exception ? 'Edit problem' : 'Report a problem'}
      subtitle={subtitle}
      closesOnSwipe={!hasTypedNote}
      onClose={requestClose}
    >
      <SheetBody>
        <ProblemFields control={control} maxQuantity={scope === 'item' ? maxQuantity : null} />
        {replacedCount > 0 && (
          <Notice
            tone="warning"
            title={`This replaces ${formatCount(replacedCount, 'earlier problem')}`}
          />
        )}
        <SaveErrorNotice message={saveError} />
        <ButtonRow
          secondary={
            exception && (
              <Button
                variant="destructiveText"
                label="Remove problem"
                onPress={() => saveException(null)}
              />
            )
          }
          primary={<Button label="Save" onPress={handleSubmit(saveException)} />}
        />
      </SheetBody>
    </Sheet>
  );
}
