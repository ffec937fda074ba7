import { readFileSync } from 'node:fs';

import { A4 } from '@/ui/documents/paper';
import type { SheetOptions } from '@/ui/documents/sheet';

function readFontDataUri(weight: string) {
  const fontPath = require.resolve(`@expo-google-fonts/archivo/${weight}/Archivo_${weight}.ttf`);
  return `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
}

export const SHEET_OPTIONS: SheetOptions = {
  paper: A4,
  pixelsPerInch: 96,
  fonts: { regular: readFontDataUri('400Regular'), semiBold: readFontDataUri('600SemiBold') },
  unitSystem: 'metric',
  printedAt: new Date('2027-01-05T06:40:00.000Z'),
};

/** Returns the text of each page, still escaped. A tick box reads "[ ]", "[check]" or "[cross]". */
export function readPageTexts(sheetHtml: string) {
  return sheetHtml
    .split('<section class="page">')
    .slice(1)
    .map((pageHtml) =>
      pageHtml
        .replace(
          /<div class="checkbox">(?:<svg class="icon (\w+)"[^>]*>)?/g,
          (_, icon = ' ') => `[${icon}]`,
        )
        .replace(/<[^>]*>/g, ' ')
        .replace(/\s+/g, ' ')
        .trim(),
    );
}

export function readSheetText(sheetHtml: string) {
  return readPageTexts(sheetHtml).join(' ');
}
