import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/card';
import { Icon } from '@/components/icon';
import { MenuRow } from '@/components/menu-row';
import { SectionHeader } from '@/components/section-header';
import { findSampleText } from '@/domain/route-sheet/rows/field-text';
import { SHEET_FIELDS } from '@/domain/route-sheet/sheet-choices';
import { useReview } from '@/screens/route-sheet-import/review-context';
import { FIELD_LABELS, formatColumnTitles } from '@/screens/route-sheet-import/review-messages';

import { OptionRow } from './option-row';
import type { PickerRequest } from './review-picker';

interface ColumnSectionProps {
  onOpenPicker: (request: PickerRequest) => void;
}

/** Each imported field with its columns and a sample value, and the columns that are left out. */
export function ColumnSection({ onOpenPicker }: ColumnSectionProps): ReactElement {
  const { layout, deliveryRows } = useReview().review;
  const mappedFields = SHEET_FIELDS.filter((field) => layout.mapping[field].length > 0);
  const mappedColumns = mappedFields.flatMap((field) => layout.mapping[field]);
  const unusedTitles = layout.columns
    .filter((column) => !mappedColumns.includes(column))
    .map((column) => column.title);
  return (
    <View>
      <SectionHeader title="Columns" />
      {mappedFields.map((field, index) => (
        <OptionRow
          key={field}
          isFirst={index === 0}
          label={FIELD_LABELS[field]}
          value={formatColumnTitles(layout, field)}
          detail={findSampleText(deliveryRows, layout, field)}
          onPress={() => onOpenPicker({ kind: 'column', field })}
        />
      ))}
      <CardRow isFirst={mappedFields.length === 0} isLast>
        <MenuRow
          title="Add a column"
          titleColor="info"
          description={unusedTitles.length > 0 ? `Not imported: ${unusedTitles.join(', ')}` : null}
          trailing={<Icon source={Plus} color="info" />}
          onPress={() => onOpenPicker({ kind: 'field' })}
        />
      </CardRow>
    </View>
  );
}
