import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <CardRow isFirst isLast {...viewProps} style={[styles.padded, style]} />;
}

export interface CardRowProps extends ViewProps {
  isFirst?: boolean;
  isLast?: boolean;
  /** Draws the card's outer edge in the info color. */
  emphasized?: boolean;
  /** Tints the row: it is next, or it was just moved. */
  highlighted?: boolean;
}

/** One row of a card. Each row draws its own part of the edge, so a card can be virtualized. */
export function CardRow({
  isFirst,
  isLast,
  emphasized,
  highlighted,
  style,
  ...viewProps
}: CardRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        emphasized && styles.emphasized,
        emphasized && !isLast && styles.divider,
        highlighted && styles.highlighted,
        style,
      ]}
    />
  );
}

/** The navy surface of the vehicle diagram and of headline figures. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const useStyles = createStyleHook((palette) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  emphasized: { borderColor: palette.info },
  divider: { borderBottomColor: palette.outline },
  highlighted: { backgroundColor: palette.infoContainer },
  padded: { gap: spacing.md, padding: spacing.lg },
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.panel,
  },
}));
