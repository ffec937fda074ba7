import type { TextFile } from '@/application/file-service';
import { formatCsv } from '@/domain/route-sheet/csv-output';
import { LENGTH_UNITS, WEIGHT_UNITS, type UnitSystem } from '@/domain/units';

/** Its headers state the units and the weight's basis, so a filled template raises no question. */
export function buildTemplateFile(unitSystem: UnitSystem): TextFile {
  const weightHeader = `Unit weight (${WEIGHT_UNITS[unitSystem].symbol})`;
  const sizeHeaders = ['Length', 'Width', 'Height'].map(
    (side) => `${side} (${LENGTH_UNITS[unitSystem].symbol})`,
  );
  const firstStop = ['First stop', '14 Mill Lane', 'Use the side door'];
  const secondStop = ['Second stop', '2 Quay Street', ''];
  return {
    name: 'stowline-route-template.csv',
    mimeType: 'text/csv',
    content: formatCsv([
      [
        'Stop',
        'Address',
        'Notes',
        'Cargo',
        'Quantity',
        weightHeader,
        ...sizeHeaders,
        'Fragile',
        'Tags',
      ],
      [...firstStop, 'Flour sacks', '3', '25', '60', '40', '15', 'no', ''],
      [...firstStop, 'Egg trays', '4', '2', '', '', '', 'yes', 'chilled'],
      [...secondStop, 'Coffee beans', '4', '8', '', '', '', 'no', ''],
    ]),
  };
}
