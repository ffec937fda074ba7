import { maxBy } from 'es-toolkit/array';

import {
  findUnit,
  SHEET_LENGTH_UNITS,
  SHEET_WEIGHT_UNITS,
} from '@/domain/route-sheet/cells/measure-units';
import { foldText } from '@/domain/text';

import { QUALIFIER_GROUPS } from './header-qualifiers';
import { HEADER_SYNONYMS, splitPhrases, type ColumnRole } from './header-synonyms';

export interface HeaderMatch {
  role: ColumnRole;
  /** Among the columns of one role, the lowest rank wins. */
  rank: number;
  /** The folded words of the header and its remarks, and the qualifiers inside compound words. */
  words: readonly string[];
}

interface SynonymMatch extends HeaderMatch {
  synonymLength: number;
}

const MAX_HEADER_LENGTH = 80;
const MAX_QUALIFIER_COUNT = 4;
/** The rank of a header that only contains a known word. It is below every synonym's. */
export const KEYWORD_RANK = 500;

const BRACKETED_REMARK = /\([^()]*\)|\[[^[\]]*\]/g;
const IGNORED_WORDS = new Set([
  ...splitPhrases('of, the, and, und, de, du, des, d, la, le, del, da, optional, required'),
  ...[...SHEET_WEIGHT_UNITS, ...SHEET_LENGTH_UNITS].flatMap((unit) => unit.spellings),
]);
const IDENTIFIER_WORDS = new Set(
  splitPhrases('no, n, nr, nro, num, number, numero, id, code, codigo, cod'),
);

/** A word that gives a header its role when the header as a whole is unknown. */
const KEYWORD_ROLES: readonly [RegExp, ColumnRole][] = [
  [/\b(weight|poids|peso|kgs?|lbs?)\b|gewicht\b/, 'weight'],
  [/\b(quantity|qty|anzahl|quantite|cantidad|quantidade)\b|menge\b/, 'quantity'],
  [/\b(address|adresse|direccion|endereco)\b/, 'street'],
  [/\b(fragile|fragil)\b/, 'fragile'],
  [/\b(notes|instructions)\b/, 'notes'],
];
/** Words that make a keyword mean something else: "Max weight", "Email address". */
const KEYWORD_EXCLUSIONS = splitPhrases(`max, maximum, min, minimum, capacity, limit, price, cost,
  rate, fee, volume, volumetric, dim, dimensional, chargeable, tare, vehicle, truck, cumulative,
  remaining, stock, hand, available, co, emissions, fuel, email, mail, ip, web, id, type, class,
  status, lat, latitude, lng, lon, longitude, not, non`);

function splitWords(text: string): string[] {
  const spacedText = text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/#|n\.?[°º]/gi, ' no ');
  return foldText(spacedText).match(/\p{L}+|\d+/gu) ?? [];
}

/** "Order #", "order_number", "ORDERNO" and "No. of the order" all give "orderno". */
function buildHeaderKey(words: readonly string[]): string {
  const [firstWord = '', ...otherWords] = words.filter((word) => !IGNORED_WORDS.has(word));
  const key = IDENTIFIER_WORDS.has(firstWord)
    ? otherWords.join('') + (firstWord === 'n' ? 'no' : firstWord)
    : firstWord + otherWords.join('');
  return key.replace(/(number|nummer|numero|num|nro|nr)$/, 'no').replace(/(codigo|cod)$/, 'code');
}

function indexSynonyms(): Map<string, Pick<HeaderMatch, 'role' | 'rank'>> {
  const synonymsByKey = new Map<string, Pick<HeaderMatch, 'role' | 'rank'>>();
  for (const [role, synonyms] of HEADER_SYNONYMS) {
    synonyms.forEach((synonym, rank) => {
      const key = buildHeaderKey(synonym.split(' '));
      if (!synonymsByKey.has(key)) synonymsByKey.set(key, { role, rank });
    });
  }
  return synonymsByKey;
}

function indexQualifiers(): Map<string, readonly ColumnRole[]> {
  const rolesByWord = new Map<string, readonly ColumnRole[]>();
  for (const { words, roles } of QUALIFIER_GROUPS) {
    for (const word of words) rolesByWord.set(word, roles.concat(rolesByWord.get(word) ?? []));
  }
  return rolesByWord;
}

const SYNONYMS_BY_KEY = indexSynonyms();
const ROLES_BY_QUALIFIER = indexQualifiers();

/** Removes qualifiers from both ends of `key`, and returns the longest synonym that remains. */
function matchKey(key: string, qualifiers: readonly string[] = []): SynonymMatch | undefined {
  const synonym = SYNONYMS_BY_KEY.get(key);
  if (synonym && qualifiers.every((word) => ROLES_BY_QUALIFIER.get(word)?.includes(synonym.role))) {
    return { ...synonym, words: qualifiers, synonymLength: key.length };
  }
  if (qualifiers.length === MAX_QUALIFIER_COUNT) return undefined;

  const matches: (SynonymMatch | undefined)[] = [];
  for (let splitIndex = 2; splitIndex < key.length; splitIndex += 1) {
    const prefix = key.slice(0, splitIndex);
    const suffix = key.slice(splitIndex);
    if (ROLES_BY_QUALIFIER.has(prefix)) matches.push(matchKey(suffix, [...qualifiers, prefix]));
    if (ROLES_BY_QUALIFIER.has(suffix)) matches.push(matchKey(prefix, [...qualifiers, suffix]));
  }
  const foundMatches = matches.filter((match) => match !== undefined);
  return maxBy(foundMatches, (match) => (match.role === 'name' ? 0 : match.synonymLength));
}

function findKeywordRole(words: readonly string[]): ColumnRole | undefined {
  const phrase = words.join(' ');
  const role = KEYWORD_ROLES.find(([pattern]) => pattern.test(phrase))?.[1];
  return role && !words.some((word) => KEYWORD_EXCLUSIONS.includes(word)) ? role : undefined;
}

/** Ignores case, accents, punctuation and bracketed remarks. Returns null for an unknown header. */
export function matchHeader(header: string): HeaderMatch | null {
  const mainText = header.replace(BRACKETED_REMARK, ' ');
  if (mainText.length > MAX_HEADER_LENGTH || !/[a-z#]/i.test(header)) return null;
  const mainWords = splitWords(mainText);
  const key = buildHeaderKey(mainWords);
  const match = matchKey(key);
  const words = [
    ...(mainText === header ? mainWords : splitWords(header)),
    ...(match?.words ?? []),
  ];

  // "kg", "Load (kg)" and "Demand (kg)" are weights.
  const isAmount = match ? ['quantity', 'packages', 'label'].includes(match.role) : key === '';
  if (isAmount && header.length > 1 && findUnit(SHEET_WEIGHT_UNITS, words)) {
    return { role: 'weight', rank: KEYWORD_RANK, words };
  }
  const role = match?.role ?? findKeywordRole(mainWords);
  return role ? { role, rank: match?.rank ?? KEYWORD_RANK, words } : null;
}
