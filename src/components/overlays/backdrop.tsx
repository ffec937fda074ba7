import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { usePalette } from '@/ui/theme';
import { ANIMATION_DURATION_MS } from '@/ui/tokens';

/** Dims the screen behind an overlay. Screen readers use the overlay's own close button instead. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
