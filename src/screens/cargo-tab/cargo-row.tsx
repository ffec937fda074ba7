import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge, FragileBadge } from '@/components/badge';
import { CardRow } from '@/components/card';
import { rowStyles, RowText } from '@/components/menu-row';
import { Row } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import type { CargoItem } from '@/domain/model';
import { formatNumber } from '@/domain/numbers';
import type { UnitSystem } from '@/domain/units';
import { buildPlanHref } from '@/screens/shared/plan-routes';
import { formatLineWeight } from '@/ui/format/cargo';
import { formatDimensions, formatWeight } from '@/ui/format/measures';
import { formatCount, joinDetails } from '@/ui/format/phrases';

interface CargoRowProps {
  item: CargoItem;
  isFirst: boolean;
  isLast: boolean;
  unitSystem: UnitSystem;
}

export function CargoRow({ item, isFirst, isLast, unitSystem }: CargoRowProps): ReactElement {
  const lineWeight = formatLineWeight(item, unitSystem);
  const description = joinDetails(
    item.unitWeightKg === null
      ? formatCount(item.quantity, 'piece')
      : `${formatNumber(item.quantity)} × ${formatWeight(item.unitWeightKg, unitSystem)}`,
    formatDimensions(item, unitSystem),
    ...item.tags,
  );
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        namedByContent
        onPress={() =>
          router.navigate(buildPlanHref(item.planId, 'cargo-editor', { itemId: item.id }))
        }
        style={rowStyles.row}
      >
        <RowText title={item.label} description={description} />
        <Row wrap style={styles.figures}>
          {item.fragile && <FragileBadge />}
          {item.unitWeightKg === null ? (
            <Badge label="No weight" />
          ) : (
            <AppText variant="label">{lineWeight}</AppText>
          )}
        </Row>
      </Touchable>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'flex-end', maxWidth: '50%', rowGap: 2 },
});
