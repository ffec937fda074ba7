import { truncateText } from './text';

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
/** At up to 4 bytes per character, this leaves 55 of a file name's 255 bytes for the suffix. */
const MAX_STEM_LENGTH = 50;
const FALLBACK_STEM = 'Stowline';

/**
 * "Tuesday-route-load-sheet.pdf". Only the letters and digits of `planName` are kept, in any
 * script, so the result has no character that is special in a path or a URI. `suffix` includes
 * the extension, and also keeps the name from being one that Windows reserves, such as "CON".
 */
export function buildFileName(planName: string, suffix: string): string {
  const words = planName.normalize().match(WORD) ?? [FALLBACK_STEM];
  const stem = truncateText(words.join(' '), MAX_STEM_LENGTH).replaceAll(' ', '-');
  return `${stem}-${suffix}`;
}
