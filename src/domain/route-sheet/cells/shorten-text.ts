import { fitsLength, truncateText } from '@/domain/text';

/** Ends with an ellipsis where text was cut off. */
export function shortenText(text: string, maxLength: number): string {
  return fitsLength(text, maxLength) ? text : `${truncateText(text, maxLength - 1)}…`;
}
