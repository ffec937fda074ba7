import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './stack';

interface ButtonRowProps {
  secondary?: ReactNode;
  primary: ReactNode;
}

/** Two buttons side by side, the primary one wider. They stack when their labels do not fit. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  return (
    <Row wrap>
      {secondary && <View style={styles.secondary}>{secondary}</View>}
      <View style={styles.primary}>{primary}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 6, maxWidth: '100%' },
});
