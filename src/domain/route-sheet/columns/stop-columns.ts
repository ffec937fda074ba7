import { compact, minBy, sortBy } from 'es-toolkit/array';

import {
  BILLING_WORDS,
  DELIVERY_WORDS,
  PICKUP_WORDS,
} from '@/domain/route-sheet/headers/header-qualifiers';
import { ADDRESS_ROLES, type ColumnRole } from '@/domain/route-sheet/headers/header-synonyms';

import { hasHeaderWord, isMostly, isNumeric, type SheetColumn } from './sheet-columns';

/** Whose name or address a column holds. The lowest rank wins. */
const PARTY_RANKS = { delivery: 0, unspecified: 1, billing: 2, pickup: 3 };
const NAME_ROLES: readonly (ColumnRole | null)[] = ['stopName', 'name', 'lastName', 'firstName'];
const STOP_WORDS = ['stop', 'stops', 'stopp', 'halt', 'arret', 'parada', 'paragem'];
const TIME_OF_DAY = /\d:\d\d/;
const STREET_LINE_ROLES: readonly (ColumnRole | null)[] = ['street', 'houseNumber'];
/** A name column with a smaller share of the fullest one's values is optional, like "Company". */
const MIN_NAME_FILL_RATIO = 0.8;

function getPartyRank(column: SheetColumn): number {
  // "Deliver to / Collect from" serves both directions.
  if (hasHeaderWord(column, PICKUP_WORDS) && !hasHeaderWord(column, ['deliver', 'delivery'])) {
    return PARTY_RANKS.pickup;
  }
  if (hasHeaderWord(column, BILLING_WORDS)) return PARTY_RANKS.billing;
  return hasHeaderWord(column, DELIVERY_WORDS) ? PARTY_RANKS.delivery : PARTY_RANKS.unspecified;
}

export function isBillingOrPickup(column: SheetColumn): boolean {
  return getPartyRank(column) > PARTY_RANKS.unspecified;
}

function findPartyColumn(
  columns: readonly SheetColumn[],
  role: ColumnRole,
): SheetColumn | undefined {
  const candidates = columns.filter((column) => column.role === role);
  return sortBy(candidates, [getPartyRank, 'rank'])[0];
}

/** Returns the parts of one party's address, in the order in which they are joined. */
function suggestAddressParts(columns: readonly SheetColumn[]): SheetColumn[] {
  const streets = columns.filter((column) => column.role === 'street');
  const localities = columns.filter(({ role }) => role === 'city' || role === 'postalCode');
  const mainColumn = minBy([...streets, ...localities], (column) =>
    // A delivery city does not displace the street of an unspecified party.
    Math.max(getPartyRank(column), column.role === 'street' ? 0 : PARTY_RANKS.unspecified),
  );
  if (!mainColumn) return [];

  // "City" completes "Delivery address", unless it has an "Address" of its own.
  const partyColumns = columns.filter((column) => {
    const rank = getPartyRank(column);
    const hasOwnStreet = streets.some((street) => getPartyRank(street) === rank);
    return rank === getPartyRank(mainColumn) || !(isBillingOrPickup(column) || hasOwnStreet);
  });
  const parts = ADDRESS_ROLES.flatMap((role) => findPartyColumn(partyColumns, role) ?? []);
  return sortBy(parts, [
    (part) => !STREET_LINE_ROLES.includes(part.role),
    (part) => part.role !== 'addressLine2',
    (part) => part.role === 'country',
    'index',
  ]);
}

/** Returns one column, or a first name and a last name. */
function suggestPartyName(columns: readonly SheetColumn[]): SheetColumn[] {
  const candidates = columns.filter((column) => NAME_ROLES.includes(column.role));
  const maxValueCount = Math.max(...candidates.map((column) => column.valueCount));
  const [nameColumn] = sortBy(candidates, [
    getPartyRank,
    (column) => column.valueCount < maxValueCount * MIN_NAME_FILL_RATIO,
    // "Shipping company" can be the carrier.
    (column) => hasHeaderWord(column, ['company']) && getPartyRank(column) === PARTY_RANKS.delivery,
    (column) => hasHeaderWord(column, ['contact']),
    (column) => NAME_ROLES.indexOf(column.role),
    'rank',
  ]);
  if (!nameColumn) return [];
  const firstName = findPartyColumn(columns, 'firstName');
  // French "Nom" and German "Name" are last names when there is a first name.
  const isLastName =
    nameColumn.role === 'lastName' ||
    (nameColumn.role === 'name' && !findPartyColumn(columns, 'lastName'));
  const isSameParty = firstName && getPartyRank(firstName) === getPartyRank(nameColumn);
  return isLastName && isSameParty ? [firstName, nameColumn] : [nameColumn];
}

interface StopColumns {
  stopName: SheetColumn[];
  address: SheetColumn[];
}

function matchStopHeaders(columns: readonly SheetColumn[]): StopColumns {
  const destinations = columns.filter((column) => column.role === 'destination');
  const textDestinations = destinations.filter(
    (column) => !isMostly(column.sampleValues, isNumeric),
  );
  const stopColumn = textDestinations.find((column) => hasHeaderWord(column, STOP_WORDS));
  const partyName = stopColumn ? [stopColumn] : suggestPartyName(columns);
  const stopName = partyName.length > 0 ? partyName : destinations.slice(0, 1);

  const addressParts = suggestAddressParts(columns);
  const location = findPartyColumn(columns, 'location');
  if (addressParts.some((part) => part.role === 'street')) {
    return {
      stopName: stopName.length > 0 ? stopName : compact([location]),
      address: addressParts,
    };
  }

  const addressColumn = textDestinations.find((column) => !stopName.includes(column)) ?? location;
  if (addressColumn) return { stopName, address: [addressColumn, ...addressParts] };

  // A town alone does not tell two customers apart.
  const stopId = findPartyColumn(columns, 'stopId');
  return { stopName: stopName.length > 0 ? stopName : compact([stopId]), address: addressParts };
}

function resemblesAddress(text: string): boolean {
  return /\d/.test(text) && /\s/.test(text);
}

function guessFromValues(columns: readonly SheetColumn[]): StopColumns {
  const maxValueCount = Math.max(...columns.map((column) => column.valueCount));
  const textColumns = columns.filter(
    ({ role, sampleValues, valueCount }) =>
      role === null &&
      valueCount > maxValueCount / 2 &&
      isMostly(sampleValues, (value) => /\p{L}.*\p{L}/u.test(value) && !TIME_OF_DAY.test(value)),
  );
  const addressColumn = textColumns.find((column) =>
    isMostly(column.sampleValues, resemblesAddress),
  );
  if (!addressColumn) {
    return {
      stopName: compact([textColumns[0] ?? findPartyColumn(columns, 'rowId')]),
      address: [],
    };
  }
  // Several columns after an address tend to be its town and region.
  const otherColumns = textColumns.filter((column) => column !== addressColumn);
  const nameColumn = otherColumns.find(
    (column) => column.index < addressColumn.index || otherColumns.length === 1,
  );
  return { stopName: compact([nameColumn]), address: [addressColumn] };
}

/**
 * Suggests the columns that identify a stop. Without delivery columns it takes billing or pickup
 * columns, or else judges by the values; then `isGuessed` is true.
 */
export function suggestStopColumns(
  columns: readonly SheetColumn[],
): StopColumns & { isGuessed: boolean } {
  const isFound = ({ stopName, address }: StopColumns): boolean =>
    stopName.length + address.length > 0;
  const deliveryStop = matchStopHeaders(columns.filter((column) => !isBillingOrPickup(column)));
  if (isFound(deliveryStop)) {
    // Two columns with one header are a sender and a recipient, under a row of group headers.
    const isGuessed = [...deliveryStop.stopName, ...deliveryStop.address].some((column) =>
      columns.some((other) => other !== column && other.title === column.title),
    );
    return { ...deliveryStop, isGuessed };
  }
  // Numbers identify stops well enough, and any other text column would be a poor name.
  if (findPartyColumn(columns, 'stopOrder')) return { ...deliveryStop, isGuessed: false };

  const otherStop = matchStopHeaders(columns);
  const guessedStop = isFound(otherStop) ? otherStop : guessFromValues(columns);
  return { ...guessedStop, isGuessed: isFound(guessedStop) };
}
