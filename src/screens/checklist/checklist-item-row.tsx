import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Package from 'lucide-react-native/icons/package';
import PackageX from 'lucide-react-native/icons/package-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { FragileBadge } from '@/components/badge';
import { CardRow, type CardRowProps } from '@/components/card';
import { CheckboxRow } from '@/components/checkbox-row';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { IconText } from '@/components/icon-text';
import { Column, Row } from '@/components/stack';
import type { CargoItem } from '@/domain/model';
import { formatItemTitle } from '@/ui/format/cargo';

interface ChecklistItemRowProps extends Pick<
  CardRowProps,
  'isFirst' | 'isLast' | 'emphasized' | 'highlighted'
> {
  item: CargoItem;
  details: string;
  problem: string | null;
  checked: boolean;
  /** Pressing a row that is not a checkbox opens its menu. A status row is ticked with its stop. */
  variant: 'checkbox' | 'status' | 'unavailable';
  onToggle: (item: CargoItem) => void;
  onOpenMenu: (item: CargoItem) => void;
}

/** Memoized on values, so that a tick renders only the rows whose content changed. */
export const ChecklistItemRow = memo(function ChecklistItemRow({
  item,
  details,
  problem,
  checked,
  variant,
  onToggle,
  onOpenMenu,
  ...cardProps
}: ChecklistItemRowProps): ReactElement {
  const title = formatItemTitle(item);
  const markers = {
    checkbox: undefined,
    status: (
      <Icon source={checked ? Check : Package} color={checked ? 'success' : 'textLow'} size={20} />
    ),
    unavailable: <Icon source={PackageX} color="warning" size={26} />,
  };
  return (
    <CardRow {...cardProps} style={styles.row}>
      <CheckboxRow
        checked={checked}
        marker={markers[variant]}
        onPress={() => (variant === 'checkbox' ? onToggle(item) : onOpenMenu(item))}
      >
        <Column fill>
          <Row wrap style={styles.title}>
            <AppText
              variant="label"
              color={checked || variant === 'unavailable' ? 'textLow' : 'textHigh'}
            >
              {title}
            </AppText>
            {item.fragile && <FragileBadge />}
          </Row>
          <AppText variant="detail" color="textLow">
            {details}
          </AppText>
          {problem !== null && (
            <IconText icon={TriangleAlert} color="warning" text={problem} numberOfLines={3} />
          )}
        </Column>
      </CheckboxRow>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${item.label}`}
        onPress={() => onOpenMenu(item)}
      />
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  title: { justifyContent: 'space-between', rowGap: 0 },
});
