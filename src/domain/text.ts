import { deburr } from 'es-toolkit/string';

const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const DIGIT_RUN = /0*(\d+)/g;

/** Lower-cases `text` and removes accents, including those that Unicode does not decompose (ł, ß). */
export function foldText(text: string): string {
  // Greek final sigma folds to the medial form, so that a prefix of a word matches the word.
  return text.toLowerCase().replace(NON_ASCII_RUN, (run) => deburr(run).replaceAll('ς', 'σ'));
}

/**
 * Builds a key whose code unit order ignores case and compares digit runs as numbers.
 * `localeCompare` is not used: it is slow on Android and its result depends on the device locale.
 */
export function buildSortKey(text: string): string {
  return foldText(text).replace(
    DIGIT_RUN,
    (_run, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** Compares numbers by value and strings by code unit. */
export function compareValues<Value extends string | number>(left: Value, right: Value): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Lengths count code points, so that a surrogate pair is one character. */
export function fitsLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || [...text].length <= maxLength;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('').trimEnd();
}
