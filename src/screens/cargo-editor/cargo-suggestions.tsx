import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { buildCargoFormValues, type CargoFormValues } from '@/domain/form-schemas';
import type { CargoItem } from '@/domain/model';
import { suggestCargo } from '@/domain/suggestions';
import type { UnitSystem } from '@/domain/units';
import { SuggestionList } from '@/screens/shared/forms/suggestion-list';
import { formatDimensions, formatWeight } from '@/ui/format/measures';
import { joinDetails } from '@/ui/format/phrases';

import type { CargoForm } from './cargo-form';

const MEASURE_FIELDS = ['unitWeightKg', 'lengthCm', 'widthCm', 'heightCm'] as const;

interface CargoSuggestionsProps {
  form: CargoForm;
  unitSystem: UnitSystem;
  onFill: (values: CargoFormValues) => void;
}

export function CargoSuggestions({
  form,
  unitSystem,
  onFill,
}: CargoSuggestionsProps): ReactElement {
  const typedLabel = useWatch({ control: form.control, name: 'label' });

  /** Fills in the label, weight, size and fragility, and keeps what the user has entered. */
  function applySuggestion(suggestion: CargoItem): void {
    const typed = form.getValues();
    const suggested = buildCargoFormValues(suggestion, unitSystem);
    const values = {
      ...typed,
      label: suggested.label,
      fragile: typed.fragile || suggested.fragile,
    };
    for (const field of MEASURE_FIELDS) {
      if (typed[field].text === '') values[field] = suggested[field];
    }
    onFill(values);
  }

  return (
    <SuggestionList
      query={typedLabel}
      findEntries={suggestCargo}
      onSelect={applySuggestion}
      describeEntry={(item) => ({
        title: item.label,
        description: joinDetails(
          item.unitWeightKg !== null && `${formatWeight(item.unitWeightKg, unitSystem)} each`,
          formatDimensions(item, unitSystem),
          item.fragile && 'fragile',
        ),
      })}
    />
  );
}
