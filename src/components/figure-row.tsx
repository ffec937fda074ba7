import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Row } from './stack';

interface FigureRowProps {
  figures: readonly { caption: string; value: string | number }[];
  onPanel?: boolean;
}

/** Uppercase captions over bold figures. */
export function FigureRow({ figures, onPanel }: FigureRowProps): ReactElement {
  return (
    <Row wrap>
      {figures.map(({ caption, value }) => (
        <View key={caption} accessible style={styles.figure}>
          <AppText variant="caption" color={onPanel ? 'panelCaption' : 'textLow'}>
            {caption}
          </AppText>
          <AppText variant="title" color={onPanel ? 'onPanel' : 'textHigh'}>
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: '29%', maxWidth: '100%', gap: 2, paddingRight: 6 },
});
