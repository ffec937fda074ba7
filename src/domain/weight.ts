import type { CargoItem } from './model';

type WeightedLine = Pick<CargoItem, 'unitWeightKg' | 'quantity'>;

export function getLineWeightKg(line: WeightedLine): number {
  return (line.unitWeightKg ?? 0) * line.quantity;
}

/** Weights compare in whole grams, so that 3 × 0.1 kg ties with 0.3 kg. */
export function convertToWholeGrams(weightKg: number): number {
  return Math.round(weightKg * 1000);
}

/** `countPieces` selects the pieces of each line to weigh; the default is all of them. */
export function sumWeightKg<Line extends WeightedLine>(
  lines: readonly Line[],
  countPieces: (line: Line) => number = (line) => line.quantity,
): number {
  return lines.reduce((totalKg, line) => totalKg + (line.unitWeightKg ?? 0) * countPieces(line), 0);
}
