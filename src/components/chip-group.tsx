import type { ReactElement } from 'react';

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
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          size="large"
          label={getLabel(value)}
          checked={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
