import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/ui/palette';
import { spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Column } from './stack';
import { Touchable, type TouchableProps } from './touchable';

interface RowTextProps {
  title: string;
  description?: string | null;
  titleColor?: ColorRole;
}

/** A title over an optional description, filling its row. */
export function RowText({ title, description, titleColor }: RowTextProps): ReactElement {
  return (
    <Column fill>
      <AppText variant="label" color={titleColor}>
        {title}
      </AppText>
      {description ? (
        <AppText variant="detail" color="textLow" numberOfLines={3}>
          {description}
        </AppText>
      ) : null}
    </Column>
  );
}

interface MenuRowProps
  extends
    RowTextProps,
    Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded' | 'disabled'> {
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A pressable row of a menu, a settings group or a picker. */
export function MenuRow({
  title,
  description,
  titleColor,
  onPress,
  leading,
  trailing,
  ...touchableProps
}: MenuRowProps): ReactElement {
  return (
    <Touchable {...touchableProps} namedByContent onPress={() => onPress()} style={rowStyles.row}>
      {leading}
      <RowText title={title} description={description} titleColor={titleColor} />
      {trailing}
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
