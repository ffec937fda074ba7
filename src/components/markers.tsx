import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { TONE_ROLES, type ColorRole, type Tone } from '@/ui/palette';
import { usePalette } from '@/ui/theme';
import { radius } from '@/ui/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';

interface MarkerProps {
  value: number | LucideIcon;
  content: ColorRole;
  container: ColorRole;
  shape: ViewStyle;
}

function Marker({ value, content, container, shape }: MarkerProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.marker, shape, { backgroundColor: palette[container] }]}>
      {typeof value === 'number' ? (
        <AppText
          variant={value > 99 || shape === styles.smallCircle ? 'badge' : 'label'}
          color={content}
          maxFontSizeMultiplier={1.3}
        >
          {value}
        </AppText>
      ) : (
        <Icon source={value} color={content} size={18} />
      )}
    </View>
  );
}

/** A load number is always a rounded square. */
export function LoadNumber({ value }: { value: number }): ReactElement {
  return <Marker value={value} content="onPrimary" container="primary" shape={styles.square} />;
}

interface StopNumberProps {
  value: number;
  small?: boolean;
  highlighted?: boolean;
}

/** A stop number is always a circle. */
export function StopNumber({ value, small, highlighted }: StopNumberProps): ReactElement {
  return (
    <Marker
      value={value}
      content={highlighted ? 'onStatus' : 'info'}
      container={highlighted ? 'info' : 'infoContainer'}
      shape={small ? styles.smallCircle : styles.circle}
    />
  );
}

interface IconMarkerProps {
  icon: LucideIcon;
  tone?: Tone;
  shape?: 'square' | 'circle';
}

export function IconMarker({
  icon,
  tone = 'info',
  shape = 'square',
}: IconMarkerProps): ReactElement {
  return <Marker value={icon} {...TONE_ROLES[tone]} shape={styles[shape]} />;
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', minWidth: 34, minHeight: 34 },
  square: { borderRadius: radius.input },
  circle: { borderRadius: radius.pill },
  smallCircle: { minWidth: 26, minHeight: 26, borderRadius: radius.pill },
});
