import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_ROLES, type Tone } from '@/ui/palette';
import { usePalette } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';
import { ScrollContent } from './layout/scroll-content';
import { Column } from './stack';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces `icon`, and gives the title the display size. */
  illustration?: ReactNode;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, or that reports a result or an error. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'info',
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const palette = usePalette();
  const { content, container } = TONE_ROLES[tone];
  return (
    <ScrollContent>
      <Column gap="xl" style={styles.content}>
        {illustration}
        {icon && (
          <View style={[styles.iconTile, { backgroundColor: palette[container] }]}>
            <Icon source={icon} color={content} size={32} />
          </View>
        )}
        <Column gap="sm">
          <AppText role="heading" variant={illustration ? 'display' : 'title'} centered>
            {title}
          </AppText>
          <AppText color="textMedium" centered>
            {message}
          </AppText>
        </Column>
        <Column gap="md">{children}</Column>
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 400, margin: 'auto', padding: spacing.md },
  iconTile: { alignSelf: 'center', padding: 20, borderRadius: radius.sheet },
});
