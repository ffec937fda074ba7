import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './stack';

interface SectionHeaderProps {
  title: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function SectionHeader({ title, icon, trailing }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      {icon && <Icon source={icon} color="textLow" size={14} />}
      <AppText role="heading" variant="caption" color="textLow" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 32 }, title: { flexGrow: 1 } });
