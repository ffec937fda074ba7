import Weight from 'lucide-react-native/icons/weight';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardRow } from '@/components/card';
import { TextField, type TextFieldProps } from '@/components/fields/text-field';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Row } from '@/components/stack';
import { SwitchRow } from '@/components/switch-row';
import { parseCargoLine } from '@/domain/form-schemas';
import { MAX_QUANTITY } from '@/domain/limits';
import type { Stop } from '@/domain/model';
import { LENGTH_UNITS, WEIGHT_UNITS, type UnitSystem } from '@/domain/units';
import { FormField } from '@/screens/shared/forms/form-field';
import { formatLineWeight } from '@/ui/format/cargo';
import { spacing } from '@/ui/tokens';

import type { CargoControl, CargoForm } from './cargo-form';
import { StopField } from './stop-field';
import { TagsField } from './tags-field';

const DIMENSION_FIELDS = [
  { name: 'lengthCm', label: 'Length', nextName: 'widthCm' },
  { name: 'widthCm', label: 'Width', nextName: 'heightCm' },
  { name: 'heightCm', label: 'Height', nextName: 'tags' },
] as const;

interface CargoFieldsProps {
  form: CargoForm;
  stops: readonly Stop[];
  unitSystem: UnitSystem;
}

/** Every field of the cargo editor below the label. */
export function CargoFields({ form, stops, unitSystem }: CargoFieldsProps): ReactElement {
  const { control, setFocus } = form;
  // The bases grow with the font scale, so that fields wrap when large text would not fit.
  const { fontScale } = useWindowDimensions();
  const halfWidth = { flexGrow: 1, flexBasis: 138 * fontScale };
  const thirdWidth = { flexGrow: 1, flexBasis: 84 * fontScale };
  return (
    <>
      <StopField control={control} stops={stops} />
      <Row wrap style={styles.fieldRow}>
        <MeasureField
          control={control}
          name="unitWeightKg"
          label="Unit weight"
          unitSymbol={WEIGHT_UNITS[unitSystem].symbol}
          frameStyle={halfWidth}
          onNext={() => setFocus('quantity')}
        />
        <FormField
          control={control}
          name="quantity"
          label="Quantity"
          maxValue={MAX_QUANTITY}
          frameStyle={halfWidth}
          onNext={() => setFocus('lengthCm')}
        />
      </Row>
      <LineWeight control={control} unitSystem={unitSystem} />
      <FragileField control={control} />
      <Row wrap style={styles.fieldRow}>
        {DIMENSION_FIELDS.map(({ name, label, nextName }) => (
          <MeasureField
            key={name}
            control={control}
            name={name}
            label={label}
            unitSymbol={LENGTH_UNITS[unitSystem].symbol}
            frameStyle={thirdWidth}
            onNext={() => setFocus(nextName)}
          />
        ))}
      </Row>
      <TagsField control={control} />
    </>
  );
}

interface MeasureFieldProps extends TextFieldProps {
  control: CargoControl;
  name: 'unitWeightKg' | 'lengthCm' | 'widthCm' | 'heightCm';
}

function MeasureField({ control, name, ...fieldProps }: MeasureFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      inputMode="decimal"
      value={value.text}
      error={error?.message}
      onChangeText={(text) => onChange({ text, exactValue: null })}
    />
  );
}

interface LineWeightProps {
  control: CargoControl;
  unitSystem: UnitSystem;
}

function LineWeight({ control, unitSystem }: LineWeightProps): ReactElement {
  const [unitWeightKg, quantity] = useWatch({ control, name: ['unitWeightKg', 'quantity'] });
  const line = parseCargoLine({ unitWeightKg, quantity }, unitSystem);
  return (
    <Notice
      icon={Weight}
      title="Line weight"
      trailing={
        <AppText variant="title" color="info" aria-live="polite" style={styles.lineWeight}>
          {line && line.unitWeightKg !== null ? formatLineWeight(line, unitSystem) : '–'}
        </AppText>
      }
    />
  );
}

function FragileField({ control }: { control: CargoControl }): ReactElement {
  const { field } = useController({ control, name: 'fragile' });
  return (
    <CardRow isFirst isLast>
      <SwitchRow
        title="Fragile"
        description="Loaded after this stop’s other cargo"
        leading={<Icon source={Wine} color="warning" />}
        checked={field.value}
        onChange={field.onChange}
      />
    </CardRow>
  );
}

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-start' },
  lineWeight: { maxWidth: '60%', paddingRight: spacing.md },
});
