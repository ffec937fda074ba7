import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/card';
import { Row } from '@/components/stack';
import { WEIGHT_UNITS } from '@/domain/units';
import { useSetting } from '@/hooks/use-setting';
import { createStyleHook } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

const EXAMPLE_ROWS = [
  ['Bakery', 'Flour sacks', '3', '25'],
  ['Bakery', 'Egg trays', '4', '2'],
  ['Hotel', 'Linen cages', '2', '45'],
];
const COLUMN_STYLES = ['stop', 'cargo', 'number', 'number'] as const;

/** A picture of what a route sheet looks like. */
export function ExampleSheet(): ReactElement {
  const styles = useStyles();
  const headers = ['Stop', 'Cargo', 'Qty', WEIGHT_UNITS[useSetting('unitSystem')].symbol];
  return (
    <Panel
      accessible
      role="img"
      aria-label="A sheet with columns for stop, cargo, quantity and weight"
    >
      <View>
        {[headers, ...EXAMPLE_ROWS].map((cells, rowIndex) => (
          <Row key={rowIndex} style={[styles.row, rowIndex > 0 && styles.dataRow]}>
            {COLUMN_STYLES.map((styleName, columnIndex) => (
              <AppText
                key={columnIndex}
                variant={rowIndex === 0 ? 'caption' : 'bodyStrong'}
                color={rowIndex === 0 ? 'panelCaption' : 'onPanel'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles[styleName]}
              >
                {cells[columnIndex]}
              </AppText>
            ))}
          </Row>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { paddingVertical: spacing.sm },
  dataRow: { borderTopWidth: 1, borderTopColor: palette.panelShape },
  stop: { flex: 2 },
  cargo: { flex: 3 },
  number: { flex: 1, textAlign: 'right' },
}));
