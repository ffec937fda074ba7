import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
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
import { joinDetails } from '@/ui/format/phrases';

interface ChecklistItemRowProps extends Pick<
  CardRowProps,
  'isFirst' | 'isLast' | 'emphasized' | 'highlighted'
> {
  item: CargoItem;
  details: string;
  problem: string | null;
  checked: boolean;
  /** An unavailable row cannot be ticked; pressing it opens its menu. */
  isUnavailable: boolean;
  onToggle: (item: CargoItem) => void;
  onOpenMenu: (item: CargoItem) => void;
}

/** Memoized on values, so that a tick renders only the rows whose content changed. */
export const ChecklistItemRow = memo(function ChecklistItemRow({
  item,
  details,
  problem,
  checked,
  isUnavailable,
  onToggle,
  onOpenMenu,
  ...cardProps
}: ChecklistItemRowProps): ReactElement {
  const title = formatItemTitle(item);
  return (
    <CardRow {...cardProps} style={styles.row}>
      <CheckboxRow
        label={title}
        description={joinDetails(details, item.fragile && 'fragile', problem)}
        checked={checked}
        marker={isUnavailable ? <Icon source={PackageX} color="warning" size={26} /> : undefined}
        onPress={() => (isUnavailable ? onOpenMenu(item) : onToggle(item))}
      >
        <Column fill>
          <Row wrap style={styles.title}>
            <AppText variant="label" color={checked || isUnavailable ? 'textLow' : 'textHigh'}>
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
