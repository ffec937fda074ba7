import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';

/** Advance widths in em of Archivo and its fallback fonts, rounded up. The first match applies. */
const CHARACTER_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  [/[ ijlI.,']/, 0.3],
  [/[frt:;!()·/-]/, 0.4],
  [/[mwMW@%æœÆŒ]/, 1.2],
  [/[a-z\dà-ÿ]/, 0.61],
  [/[!-ž]/, 0.8],
  // Lower case in other alphabets, then Hebrew and Arabic. Few of their letters are wider.
  [/\p{Ll}/u, 0.75],
  [/[\u0590-\u06ff]/, 0.7],
  [/\p{L}/u, 1.1],
];
/** Emoji and other symbols. */
const DEFAULT_WIDTH_EM = 1.4;

/** A word with the space or hyphen after which a line may break. */
const UNBROKEN_RUN = /[^ -]*[ -]|[^ -]+/g;

const getCharacterWidthEm = memoize(
  (character: string): number =>
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM,
);

export function estimateTextWidth(text: string, fontSize: number): number {
  return sumBy([...text], getCharacterWidthEm) * fontSize;
}

/** Wraps `text` as `overflow-wrap: anywhere` does. The result errs on the high side. */
export function estimateLineCount(text: string, fontSize: number, lineWidth: number): number {
  // A line inside a word ends up to one character short.
  const brokenLineWidth = lineWidth - fontSize * DEFAULT_WIDTH_EM;
  let lineCount = 1;
  let usedWidth = 0;
  for (const run of text.match(UNBROKEN_RUN) ?? []) {
    const runWidth = estimateTextWidth(run, fontSize);
    if (usedWidth > 0 && usedWidth + runWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    const breakCount = Math.max(0, Math.ceil((runWidth - lineWidth) / brokenLineWidth));
    lineCount += breakCount;
    usedWidth += runWidth - breakCount * brokenLineWidth;
  }
  return lineCount;
}
