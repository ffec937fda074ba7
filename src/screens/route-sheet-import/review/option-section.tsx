import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/section-header';
import { SegmentedControl } from '@/components/segmented-control';
import { SIZE_FIELDS, WEIGHT_BASES } from '@/domain/route-sheet/sheet-choices';
import type { LayoutOption } from '@/domain/route-sheet/sheet-layout';
import type { Unit } from '@/domain/units';
import { useReview } from '@/screens/route-sheet-import/review-context';
import {
  formatRowValues,
  formatUnitName,
  WEIGHT_BASIS_LABELS,
} from '@/screens/route-sheet-import/review-messages';

import { OptionRow } from './option-row';
import type { PickerRequest } from './review-picker';

function describeUnit({ value, isChosen, isStated }: LayoutOption<Unit>): {
  value: string;
  detail: string;
} {
  const suggestionOrigin = isStated ? 'From the header' : 'Unless a row names its unit';
  return {
    value: formatUnitName(value.symbol),
    detail: isChosen ? 'Your choice' : suggestionOrigin,
  };
}

/** For a weight whose header states its basis. Otherwise a question offers the same choice. */
export function WeightBasisSection(): ReactElement | null {
  const { review, store } = useReview();
  const { weightBasis, mapping } = review.layout;
  if (!weightBasis.isStated || mapping.quantity.length === 0) return null;
  return (
    <View>
      <SectionHeader title="The weight column is" />
      <SegmentedControl
        label="The weight column is"
        options={WEIGHT_BASES.map((value) => ({ value, label: WEIGHT_BASIS_LABELS[value] }))}
        value={weightBasis.value}
        onChange={(value) => store.updateChoices({ weightBasis: value })}
      />
    </View>
  );
}

interface OptionSectionProps {
  onOpenPicker: (request: PickerRequest) => void;
}

/** The units, the worksheet and the header row. */
export function OptionSection({ onOpenPicker }: OptionSectionProps): ReactElement {
  const { source, review } = useReview();
  const { mapping, selection, weightUnit, lengthUnit } = review.layout;
  const { table, headerRow } = selection;
  const options = compact([
    mapping.weight.length > 0 && {
      label: 'Weights in',
      ...describeUnit(weightUnit),
      onPress: () => onOpenPicker({ kind: 'weight-unit' }),
    },
    SIZE_FIELDS.some((field) => mapping[field].length > 0) && {
      label: 'Sizes in',
      ...describeUnit(lengthUnit),
      onPress: () => onOpenPicker({ kind: 'length-unit' }),
    },
    source.tables.length > 1 && {
      label: 'Worksheet',
      value: table.name,
      detail: `${source.tables.indexOf(table) + 1} of ${source.tables.length} in this file`,
      onPress: () => onOpenPicker({ kind: 'worksheet' }),
    },
    {
      label: 'Header row',
      value: headerRow ? `Row ${headerRow.rowNumber}` : 'None',
      detail: headerRow ? formatRowValues(headerRow) : 'The first row is already a stop',
      onPress: () => onOpenPicker({ kind: 'header-row' }),
    },
  ]);
  return (
    <View>
      <SectionHeader title="Sheet" />
      {options.map((option, index) => (
        <OptionRow
          key={option.label}
          {...option}
          isFirst={index === 0}
          isLast={index === options.length - 1}
        />
      ))}
    </View>
  );
}
