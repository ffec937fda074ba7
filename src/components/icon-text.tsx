import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/ui/palette';

import { AppText } from './app-text';
import { Icon } from './icon';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  color?: ColorRole;
  numberOfLines?: number;
}

/** A detail line, with an icon beside its first line. */
export function IconText({
  icon,
  text,
  color = 'textMedium',
  numberOfLines,
}: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon source={icon} color={color} size={14} />
      </View>
      <AppText variant="detail" color={color} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
});
