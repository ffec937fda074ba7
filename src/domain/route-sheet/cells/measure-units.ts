import { LENGTH_UNITS, WEIGHT_UNITS, type Unit } from '@/domain/units';

export interface SheetUnit extends Unit {
  /** Lower case, without accents. */
  spellings: readonly string[];
}

function defineUnit(unit: Unit, otherSpellings: string): SheetUnit {
  return { ...unit, spellings: [unit.symbol, ...otherSpellings.split(' ')] };
}

export const SHEET_WEIGHT_UNITS: readonly SheetUnit[] = [
  defineUnit(
    WEIGHT_UNITS.metric,
    'kgs kilo kilos kilogram kilograms kilogramm kilogrammes kilogramos quilos',
  ),
  defineUnit(
    { symbol: 'g', metricFactor: 0.001 },
    'gr gm gms gram grams gramm grammes gramos gramas',
  ),
  defineUnit({ symbol: 't', metricFactor: 1000 }, 'mt ton tons tonne tonnes tonnen toneladas'),
  defineUnit(WEIGHT_UNITS.imperial, 'lbs pound pounds libras'),
  defineUnit(
    { symbol: 'oz', metricFactor: WEIGHT_UNITS.imperial.metricFactor / 16 },
    'ounce ounces',
  ),
];

/** Inches are last, so that the preposition of "Length in mm" is not taken for the unit. */
export const SHEET_LENGTH_UNITS: readonly SheetUnit[] = [
  defineUnit(LENGTH_UNITS.metric, 'cms centimeters centimetres zentimeter centimetros'),
  defineUnit({ symbol: 'mm', metricFactor: 0.1 }, 'millimeter millimeters millimetres milimetros'),
  defineUnit({ symbol: 'm', metricFactor: 100 }, 'meter meters metre metres metros'),
  defineUnit({ symbol: 'ft', metricFactor: 30.48 }, 'foot feet'),
  defineUnit(LENGTH_UNITS.imperial, '" inch inches zoll pouces pulgadas polegadas'),
];

/** Returns the first of `units` that one of the folded `words` spells. */
export function findUnit(units: readonly SheetUnit[], words: readonly string[]): Unit | undefined {
  return units.find((unit) => words.some((word) => unit.spellings.includes(word)));
}
