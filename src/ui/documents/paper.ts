import { LAYOUT_PIXELS_PER_INCH } from './layout/scale';

export interface Paper {
  name: string;
  widthPt: number;
  heightPt: number;
}

export const A4: Paper = { name: 'A4', widthPt: 595, heightPt: 842 };
export const LETTER: Paper = { name: 'Letter', widthPt: 612, heightPt: 792 };

/** In px; about 10 mm. */
export const PAGE_MARGIN = 38;
const PX_PER_PT = LAYOUT_PIXELS_PER_INCH / 72;

/** The regions that use US Letter. */
const LETTER_REGION = /[-_](BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

/** `locale` is a language tag, such as "en-US" or "zh-Hant-TW". */
export function selectPaper(locale: string): Paper {
  return LETTER_REGION.test(locale) ? LETTER : A4;
}

export const DEVICE_PAPER = selectPaper(new Intl.NumberFormat().resolvedOptions().locale);

/** The area inside the margins, in px. */
export function getContentSize({ widthPt, heightPt }: Paper): { width: number; height: number } {
  return {
    width: Math.floor(widthPt * PX_PER_PT) - 2 * PAGE_MARGIN,
    height: Math.floor(heightPt * PX_PER_PT) - 2 * PAGE_MARGIN,
  };
}
