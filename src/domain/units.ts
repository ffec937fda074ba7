import { roundToDecimals } from './numbers';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface Unit {
  symbol: string;
  /** Size of the unit in the stored unit: kilograms for a weight, centimetres for a length. */
  metricFactor: number;
}

export const WEIGHT_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: 'kg', metricFactor: 1 },
  imperial: { symbol: 'lb', metricFactor: 0.45359237 },
};

export const LENGTH_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: 'cm', metricFactor: 1 },
  imperial: { symbol: 'in', metricFactor: 2.54 },
};

/** Six decimals keep 100 × 1 lb at 100 lb, and 3 × (100 kg ÷ 3) at 100 kg. */
const STORED_DECIMAL_COUNT = 6;

export function convertToMetric(value: number, unit: Unit): number {
  return roundToDecimals(value * unit.metricFactor, STORED_DECIMAL_COUNT);
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / unit.metricFactor;
}
