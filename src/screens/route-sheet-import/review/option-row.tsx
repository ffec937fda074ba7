import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardRow } from '@/components/card';
import { Icon } from '@/components/icon';
import { rowStyles } from '@/components/menu-row';
import { Column } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import { useWindowLayout } from '@/ui/window-layout';

export interface OptionRowProps {
  label: string;
  value: string;
  detail?: string;
  onPress: () => void;
  isFirst?: boolean;
  isLast?: boolean;
}

/** A card row that shows one choice of the import, and opens its picker. */
export function OptionRow({
  label,
  value,
  detail,
  onPress,
  ...cardProps
}: OptionRowProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  const labelText = (
    <AppText variant="detailStrong" color="textMedium" style={!isNarrow && styles.sideLabel}>
      {label}
    </AppText>
  );
  return (
    <CardRow {...cardProps}>
      <Touchable namedByContent onPress={() => onPress()} style={rowStyles.row}>
        {!isNarrow && labelText}
        <Column fill>
          {isNarrow && labelText}
          <AppText variant="label" numberOfLines={3}>
            {value}
          </AppText>
          {detail ? (
            <AppText variant="detail" color="textLow" numberOfLines={1}>
              {detail}
            </AppText>
          ) : null}
        </Column>
        <Icon source={ChevronDown} color="textLow" />
      </Touchable>
    </CardRow>
  );
}

const styles = StyleSheet.create({ sideLabel: { flexShrink: 0, width: 78 } });
