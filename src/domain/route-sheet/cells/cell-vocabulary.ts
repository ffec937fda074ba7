import { splitPhrases } from '@/domain/route-sheet/headers/header-synonyms';
import { buildTextKey } from '@/domain/route-sheet/tables/sheet-table';

// Cell values that have a meaning, in the languages of the header synonyms.

const ROW_TYPE_WORDS = [
  [
    'delivery',
    splitPhrases(`delivery, deliver, dropoff, drop, unload, stop, customer, d, lieferung, zustellung,
      livraison, entrega`),
  ],
  [
    'depot',
    splitPhrases(`depot, warehouse, hub, base, origin, start, end, finish, startdepot, enddepot,
      startlocation, endlocation, routestart, routeend, returntodepot, lager, ende, entrepot, depart,
      arrivee, deposito, almacen, inicio, fin, armazem, fim`),
  ],
  [
    'pickup',
    splitPhrases(`pickup, localpickup, collection, collect, p, abholung, enlevement, collecte,
      ramassage, recogida, recoleccion, coleta, recolha`),
  ],
  ['break', splitPhrases('break, lunch, lunchbreak, pause, descanso, pausa')],
] as const;

export type RowType = (typeof ROW_TYPE_WORDS)[number][0];

const FRAGILE_WORDS = splitPhrases('fragile, breakable, zerbrechlich, fragil');
const YES_WORDS = new Set([
  ...FRAGILE_WORDS,
  ...splitPhrases(`yes, y, true, t, 1, 1.0, x, ✓, ✔, ✅, high, medium, ja, j, wahr, oui, vrai, si, s,
    verdadero, sim, verdadeiro`),
]);
const NO_WORDS = new Set(
  splitPhrases(`no, n, false, f, 0, 0.0, not fragile, non fragile, non-fragile, low, normal, standard,
    nein, falsch, non, faux, falso, nao`),
);
const COUNTING_WORDS = new Set(
  splitPhrases(`x, ×, ea, each, pc, pcs, piece, pieces, unit, units, item, items, box, boxes, carton,
    cartons, ctn, ctns, case, cases, crate, crates, bag, bags, pack, packs, pkg, pkgs, package,
    packages, parcel, parcels, pallet, pallets, roll, rolls, st, stk, stuck, colis, ud, uds, un,
    unidades, caja, cajas, caixa, caixas`),
);
const PLACEHOLDER = /^(|[-–—?]+|n\/?a|n\.a\.|null|none|nan|unknown|tb[cd])$/i;

/** True for an empty cell, and for what people and programs write in place of one. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

export function parseRowType(text: string): RowType | null {
  if (text === '') return null;
  const key = buildTextKey(text).replace(/[\s_-]/g, '');
  return ROW_TYPE_WORDS.find(([, words]) => words.includes(key))?.[0] ?? null;
}

/** Returns null for text that means neither yes nor no. */
export function parseFlag(text: string): boolean | null {
  const key = buildTextKey(text);
  if (YES_WORDS.has(key)) return true;
  return NO_WORDS.has(key) || isPlaceholder(key) ? false : null;
}

/** True for a tag or a note such as "Fragile, keep upright". */
export function isFragileRemark(text: string): boolean {
  const [firstWord = ''] = buildTextKey(text).split(/\W/, 1);
  return FRAGILE_WORDS.includes(firstWord);
}

/** True when the folded `suffix` of a number leaves it a count: "pcs", or none, but not "kg". */
export function isCountingWord(suffix: string): boolean {
  return suffix === '' || COUNTING_WORDS.has(suffix);
}
