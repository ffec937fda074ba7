import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/icon';
import { MenuRow } from '@/components/menu-row';
import { VirtualList } from '@/components/virtual-list';

import { Sheet, type SheetProps } from './sheet';

/** A longer list is virtualized, and opens at the selected choice. */
const MAX_UNVIRTUALIZED_COUNT = 12;
const LIST_HEIGHT_RATIO = 0.7;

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
  const windowHeight = useWindowDimensions().height;

  function renderChoice({ value, ...rowProps }: Choice<Value>): ReactElement {
    return (
      <MenuRow
        {...rowProps}
        role="radio"
        aria-checked={value === selectedValue}
        trailing={value === selectedValue && <Icon source={Check} color="info" />}
        onPress={() => {
          sheetProps.onClose();
          onSelect(value);
        }}
      />
    );
  }

  if (choices.length <= MAX_UNVIRTUALIZED_COUNT) {
    return (
      <Sheet {...sheetProps}>
        {choices.map((choice, index) => (
          <View key={index}>{renderChoice(choice)}</View>
        ))}
      </Sheet>
    );
  }

  const selectedIndex = choices.findIndex((choice) => choice.value === selectedValue);
  return (
    <Sheet {...sheetProps} hasOwnScroll>
      <View style={{ height: windowHeight * LIST_HEIGHT_RATIO }}>
        <VirtualList
          data={choices}
          renderItem={({ item }) => renderChoice(item)}
          initialScrollIndex={Math.max(0, selectedIndex - 1)}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ listContent: { paddingHorizontal: 0 } });
