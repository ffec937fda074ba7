import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { MenuRow } from '@/components/menu-row';

import { Sheet, type SheetProps } from './sheet';

export interface Choice<Value> {
  value: Value;
  title: string;
  description?: string | null;
  leading?: ReactNode;
}

interface ChoiceSheetProps<Value> extends Omit<SheetProps, 'children'> {
  choices: readonly Choice<Value>[];
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
}

/** A single-choice list that closes when a value is chosen. */
export function ChoiceSheet<Value>({
  choices,
  selectedValue,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {choices.map(({ value, ...rowProps }, index) => (
        <MenuRow
          key={index}
          {...rowProps}
          role="radio"
          aria-checked={value === selectedValue}
          trailing={value === selectedValue && <Icon source={Check} color="info" />}
          onPress={() => {
            sheetProps.onClose();
            onSelect(value);
          }}
        />
      ))}
    </Sheet>
  );
}
