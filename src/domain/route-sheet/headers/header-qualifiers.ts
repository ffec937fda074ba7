import { ADDRESS_ROLES, splitPhrases, type ColumnRole } from './header-synonyms';

// Words that may stand before or after a synonym. They are folded and have no spaces.

export const DELIVERY_WORDS =
  splitPhrases(`delivery, deliver, shipping, ship, to, destination, dest,
  drop, dropoff, recipient, consignee, receiver, liefer, lieferung, versand, empfanger, ziel,
  livraison, destinataire, entrega, envio, destino, destinatario`);

export const BILLING_WORDS = splitPhrases(`billing, bill, billto, invoice, soldto, rechnung,
  rechnungs, facturation, facturacion, faturamento, cobranca`);

export const PICKUP_WORDS =
  splitPhrases(`pickup, collection, sender, shipper, shipfrom, from, origin,
  source, start, depot, warehouse, seller, supplier, vendor, return, abhol, absender, enlevement,
  expediteur, recogida, origen, remitente, coleta, recolha, origem, remetente`);

export const PER_PIECE_WORDS = splitPhrases(`unit, each, ea, piece, pc, peritem, perbox, percase,
  perpackage, perparcel, perpallet, einzel, stuck, stk, unitaire, unite, unitario, unidad, pieza,
  unidade, peca`);

export const PER_ROW_WORDS = splitPhrases('total, tot, line, row, sum, extended, gesamt, totale');

const ADDRESSEE_WORDS = splitPhrases(`customer, cust, client, stop, contact, buyer, store, site,
  location, address, kunde, kunden, cliente`);

const CARGO_WORDS =
  splitPhrases(`cargo, item, items, lineitem, product, goods, package, packages, pkg,
  parcel, box, carton, case, pallet, shipment, load, order, variant, artikel, waren, paket, pakete,
  produit, article, colis, producto, articulo, paquete, bultos, carga, produto`);

const MEASURE_WORDS = splitPhrases(`gross, net, actual, estimated, est, approx, ordered, purchased,
  shipped, picked, pick, per, brutto, netto, pro, je, brut, par, nombre, nb, bruto, neto, liquido,
  por, kg, kgs, lb, lbs, cm, mm`);

const NAME_WORDS = splitPhrases('name, nom, nombre, nome, assigned');

const PARTY_ROLES: readonly ColumnRole[] = [
  'stop',
  'stopName',
  'destination',
  'name',
  'firstName',
  'lastName',
  'location',
  ...ADDRESS_ROLES,
];
const MEASURE_ROLES: readonly ColumnRole[] = [
  'quantity',
  'packages',
  'weight',
  'length',
  'width',
  'height',
  'dimensions',
];
const DETAIL_ROLES: readonly ColumnRole[] = [...MEASURE_ROLES, 'notes', 'tags', 'orderReference'];

/** Each group applies to its roles only: "Item weight" is a weight, but "Item name" is no stop. */
export const QUALIFIER_GROUPS: readonly { words: string[]; roles: readonly ColumnRole[] }[] = [
  {
    words: DELIVERY_WORDS,
    roles: [...PARTY_ROLES, ...DETAIL_ROLES, 'stopOrder', 'order', 'rowType', 'vehicle', 'route'],
  },
  { words: [...BILLING_WORDS, ...PICKUP_WORDS], roles: PARTY_ROLES },
  { words: ADDRESSEE_WORDS, roles: [...PARTY_ROLES, ...DETAIL_ROLES, 'stopOrder'] },
  { words: CARGO_WORDS, roles: [...DETAIL_ROLES, 'label', 'itemReference', 'fragile', 'unit'] },
  { words: [...MEASURE_WORDS, ...PER_PIECE_WORDS, ...PER_ROW_WORDS], roles: MEASURE_ROLES },
  { words: NAME_WORDS, roles: [...PARTY_ROLES, 'label', 'vehicle', 'route', 'driver'] },
  { words: ['special', 'driver', 'additional', 'handling'], roles: ['notes', 'tags'] },
];
