import { range } from 'es-toolkit/math';

import { readFixture } from './builders';

export function readSheetFixture(fileName: string) {
  return readFixture(`route-sheets/${fileName}`);
}

/** Its header does not say whether the weight is per piece: the total is 70 kg or 30 kg. */
export const OPEN_WEIGHT_CSV = `Customer,Address,Description,Qty,Weight (kg)
The Net Loft,7 Pier Road,Cooking oil,3,20
Dock Cafe,1 Slip Lane,Paper cups,1,10`;

/** Each item is 2 pieces of 1.5 kg. The first row is the header. */
export function generateSheetRows(stopCount: number, itemsPerStop: number) {
  const rows = range(1, stopCount + 1).flatMap((stopNumber) =>
    range(1, itemsPerStop + 1).map((itemNumber) => [
      `Customer ${stopNumber}`,
      `${stopNumber} Mill Lane`,
      `Box ${stopNumber}-${itemNumber}`,
      2,
      1.5,
    ]),
  );
  return [['Stop', 'Address', 'Cargo', 'Quantity', 'Unit weight (kg)'], ...rows];
}

export function generateSheetCsv(stopCount: number, itemsPerStop: number) {
  return generateSheetRows(stopCount, itemsPerStop)
    .map((cells) => cells.join(','))
    .join('\n');
}
