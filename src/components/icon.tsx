import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/ui/palette';
import { usePalette } from '@/ui/theme';

interface IconProps {
  source: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ source: Source, color = 'textMedium', size = 22 }: IconProps): ReactElement {
  const palette = usePalette();
  return <Source aria-hidden color={palette[color]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
