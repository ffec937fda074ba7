import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_ROLES, type Tone } from '@/ui/palette';
import { usePalette } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Column, Row } from './stack';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A button or a figure at the end of the notice. */
  trailing?: ReactNode;
}

export function Notice({
  title,
  message,
  tone = 'info',
  icon,
  trailing,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const { content, container } = TONE_ROLES[tone];
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: palette[container] }]}>
      <Icon source={icon ?? TONE_ICONS[tone]} color={content} size={20} />
      <Column fill role={tone === 'error' ? 'alert' : undefined} style={styles.text}>
        <AppText variant="bodyStrong" color={tone === 'neutral' ? 'textHigh' : content}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="detail" color="textMedium">
            {message}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
  },
  text: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
});
