import type { LucideIcon } from 'lucide-react-native';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_ROLES, type Tone } from '@/ui/palette';
import { usePalette } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { content, container } = TONE_ROLES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[container] }]}>
      {icon && <Icon source={icon} color={content} size={13} />}
      <AppText variant="badge" color={content} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

export function FragileBadge(): ReactElement {
  return <Badge label="Fragile" tone="warning" icon={Wine} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.button,
  },
});
