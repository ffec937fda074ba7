import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardRow } from '@/components/card';
import { ChipGroup } from '@/components/chip-group';
import { rowStyles, RowText } from '@/components/menu-row';
import { SwitchRow } from '@/components/switch-row';
import { IMPLIED_REMAINS_ON_BOARD } from '@/domain/cargo-state';
import type { ExceptionFormValues } from '@/domain/form-schemas';
import { EXCEPTION_REASONS, type DeliveryException } from '@/domain/model';
import { formatNumber } from '@/domain/numbers';
import { FormField } from '@/screens/shared/forms/form-field';
import { EXCEPTION_REASON_LABELS } from '@/ui/format/cargo';

interface ProblemFieldsProps {
  control: Control<ExceptionFormValues, unknown, DeliveryException>;
  /** Null when the problem affects every piece. */
  maxQuantity: number | null;
}

export function ProblemFields({ control, maxQuantity }: ProblemFieldsProps): ReactElement {
  const { field: reason, fieldState: reasonState } = useController({ control, name: 'reason' });
  const { field: remainsOnBoard } = useController({ control, name: 'remainsOnBoard' });
  const impliedOnBoard = reason.value ? IMPLIED_REMAINS_ON_BOARD[reason.value] : undefined;
  return (
    <>
      <ChipGroup
        label="What happened"
        values={EXCEPTION_REASONS}
        getLabel={(value) => EXCEPTION_REASON_LABELS[value]}
        selectedValue={reason.value}
        onSelect={reason.onChange}
      />
      {reasonState.error && (
        <AppText role="alert" variant="detailStrong" color="error">
          {reasonState.error.message}
        </AppText>
      )}
      {maxQuantity !== null && maxQuantity > 1 && (
        <FormField
          control={control}
          name="affectedQuantity"
          label={`Pieces affected, of ${formatNumber(maxQuantity)}`}
          maxValue={maxQuantity}
          returnKeyType="done"
        />
      )}
      {/* The row is always present, so that choosing a reason does not resize the sheet. */}
      <CardRow isFirst isLast>
        {impliedOnBoard === undefined ? (
          <SwitchRow
            title="Stays on board"
            description="The pieces were not handed over"
            checked={remainsOnBoard.value}
            onChange={remainsOnBoard.onChange}
          />
        ) : (
          <View accessible style={rowStyles.row}>
            <RowText
              title={impliedOnBoard ? 'Stays on board' : 'Not on board'}
              description="The pieces count as not delivered"
              titleColor="textMedium"
            />
          </View>
        )}
      </CardRow>
      <FormField control={control} name="note" label="Note (optional)" returnKeyType="done" />
    </>
  );
}
