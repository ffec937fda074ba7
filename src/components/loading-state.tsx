import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/ui/theme';

import { AppText } from './app-text';
import { ProgressBar } from './progress-bar';
import { Column } from './stack';

interface LoadingStateProps {
  label: string;
  /** The completed fraction, from 0 to 1, where it is known. */
  progress?: number;
}

export function LoadingState({ label, progress }: LoadingStateProps): ReactElement {
  const palette = usePalette();
  return (
    <Column gap="lg" style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={palette.info} />
      <AppText color="textMedium" centered>
        {label}
      </AppText>
      {progress !== undefined && <ProgressBar label={label} value={progress} max={1} />}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { width: 220, margin: 'auto' } });
