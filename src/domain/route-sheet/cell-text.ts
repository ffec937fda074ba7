// The notations that the export writes and the import reads. Each pair of functions is inverse.

// Leading apostrophes are part of the pattern, so that text which looks escaped survives too.
const FORMULA_START = /^'*[=+\-@\t\r]/;
const TAG_NEEDS_QUOTES = /[,;|"\n]/;
const TAG_TOKEN = /\s*"((?:[^"]|"")*)"\s*(?=[,;|\n]|$)|[^,;|\n]+/g;

/** Prefixes an apostrophe to text that a spreadsheet program would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Joins with commas. A tag that contains a separator is quoted, as in CSV. */
export function formatTagList(tags: readonly string[]): string {
  return tags
    .map((tag) => (TAG_NEEDS_QUOTES.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag))
    .join(', ');
}

/** Splits at commas, semicolons, vertical bars and line breaks outside quotes. */
export function parseTagList(text: string): string[] {
  return [...text.matchAll(TAG_TOKEN)]
    .map(([token, quotedTag]) => (quotedTag?.replaceAll('""', '"') ?? token).trim())
    .filter((tag) => tag !== '');
}
