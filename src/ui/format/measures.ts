import type { CargoItem } from '@/domain/model';
import { formatNumber } from '@/domain/numbers';
import { convertFromMetric, LENGTH_UNITS, WEIGHT_UNITS, type UnitSystem } from '@/domain/units';

type Dimensions = Pick<CargoItem, 'lengthCm' | 'widthCm' | 'heightCm'>;

export function formatWeight(weightKg: number, unitSystem: UnitSystem): string {
  const unit = WEIGHT_UNITS[unitSystem];
  return `${formatNumber(convertFromMetric(weightKg, unit))} ${unit.symbol}`;
}

/** "60 × 40 × 15 cm", with a dash for an unknown side. Returns null when all three are unknown. */
export function formatDimensions(item: Dimensions, unitSystem: UnitSystem): string | null {
  const sidesCm = [item.lengthCm, item.widthCm, item.heightCm];
  if (sidesCm.every((sideCm) => sideCm === null)) return null;
  const unit = LENGTH_UNITS[unitSystem];
  const sides = sidesCm.map((sideCm) =>
    sideCm === null ? '–' : formatNumber(convertFromMetric(sideCm, unit)),
  );
  return `${sides.join(' × ')} ${unit.symbol}`;
}
