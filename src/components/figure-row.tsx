import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/ui/window-layout';

import { AppText } from './app-text';
import { Row } from './stack';

interface FigureRowProps {
  figures: readonly { caption: string; value: string | number }[];
  onPanel?: boolean;
}

/** Uppercase captions over bold figures. */
export function FigureRow({ figures, onPanel }: FigureRowProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <Row wrap gap="md">
      {figures.map(({ caption, value }) => (
        <View key={caption} style={[styles.figure, { minWidth: isNarrow ? '20%' : '27%' }]}>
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
  figure: { maxWidth: '100%', gap: 2 },
});
