import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './chip';
import { Row } from './stack';

interface ChipGroupProps<Value extends string> {
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A single choice among a few short options. */
export function ChipGroup<Value extends string>({
  label,
  values,
  getLabel,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  // An even count makes two columns, so that no chip is alone in its row.
  const minWidth = values.length % 2 === 0 ? '45%' : '25%';
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {values.map((value) => (
        <View key={value} style={{ flexGrow: 1, minWidth }}>
          <Chip
            role="radio"
            size="large"
            label={getLabel(value)}
            checked={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        </View>
      ))}
    </Row>
  );
}
