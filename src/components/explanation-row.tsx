import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/ui/palette';

import { AppText } from './app-text';
import { IconMarker } from './markers';
import { Column, Row } from './stack';

interface ExplanationRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
}

/** An icon beside a titled paragraph. */
export function ExplanationRow({ icon, tone, title, text }: ExplanationRowProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <IconMarker icon={icon} tone={tone} />
      <Column fill>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <AppText color="textMedium">{text}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
