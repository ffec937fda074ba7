import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';
import type { StopDetails } from '@/domain/model';
import { shortenText } from '@/domain/route-sheet/cells/shorten-text';
import type { CargoDraft } from '@/domain/route-sheet/rows/cargo-cells';
import type { RowReading } from '@/domain/route-sheet/rows/row-reading';
import { buildTextKey } from '@/domain/route-sheet/tables/sheet-table';
import { compareValues, fitsLength } from '@/domain/text';

export interface StopDraft extends StopDetails {
  items: readonly CargoDraft[];
  /** A name, label, address or note of the stop or its cargo exceeded its length limit. */
  hasShortenedText: boolean;
}

export interface RouteDraft {
  vehicle: string | null;
  stops: readonly StopDraft[];
  /** The first stop order value that several stops have. */
  sharedStopOrder: number | null;
}

type StopCells = NonNullable<RowReading['stop']>;

interface StopRows {
  /** From the stop's first row. */
  cells: StopCells;
  readings: RowReading[];
}

interface RouteRows {
  vehicle: string;
  stops: StopRows[];
  stopsByKey: Map<string, StopRows>;
}

/** A part of an address that says too little to be a name: "12", "4b" or "Flat 2". */
const MINOR_ADDRESS_PART = /^(-?[\d.]+\w?|(flat|unit|apt|apartment|suite)\b.*)$/i;

function deriveStopName({ name, address, order }: StopCells): string {
  if (name !== '') return name;
  const parts = address
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter(Boolean)
    .slice(0, 2);
  const isSplitStreet = parts.some((part) => MINOR_ADDRESS_PART.test(part));
  const street = (isSplitStreet ? parts : parts.slice(0, 1)).join(', ');
  return shortenText(street || address || `Stop ${order}`, MAX_NAME_LENGTH);
}

/**
 * Returns the keys under which later rows find a stop; the first is the stop's own. A later row
 * may leave out the order, the name or the address, but what it has must be equal.
 */
function listStopKeys(parts: readonly string[]): string[] {
  const [part, ...otherParts] = parts;
  if (part === undefined) return [''];
  return listStopKeys(otherParts).flatMap((key) => [`${part}\n${key}`, `\n${key}`]);
}

function addReading(route: RouteRows, cells: StopCells, reading: RowReading): void {
  const parts = [String(cells.order ?? ''), buildTextKey(cells.name), buildTextKey(cells.address)];
  const knownStop = route.stopsByKey.get(`${parts.join('\n')}\n`);
  if (knownStop) {
    knownStop.readings.push(reading);
    return;
  }
  const stop = { cells, readings: [reading] };
  route.stops.push(stop);
  for (const key of listStopKeys(parts)) route.stopsByKey.set(key, stop);
}

/** A row with an issue contributes its stop, but no cargo. */
function buildStopDraft({ cells, readings }: StopRows): StopDraft {
  const name = deriveStopName(cells);
  const notes = [...new Set(readings.flatMap(({ stop }) => stop?.notes || []))].join('\n');
  const defaultLabel = shortenText(`Cargo for ${name}`, MAX_NAME_LENGTH);
  return {
    name,
    address: cells.address || null,
    notes: shortenText(notes, MAX_TEXT_LENGTH) || null,
    items: readings.flatMap(({ cargo, issues }) =>
      cargo && issues.length === 0 ? { ...cargo, label: cargo.label || defaultLabel } : [],
    ),
    hasShortenedText:
      !fitsLength(notes, MAX_TEXT_LENGTH) || readings.some((reading) => reading.hasShortenedText),
  };
}

function buildRouteDraft(route: RouteRows): RouteDraft {
  // The sort is stable, so stops without an order value follow their first appearance.
  const stops = [...route.stops].sort((left, right) =>
    compareValues(left.cells.order ?? Infinity, right.cells.order ?? Infinity),
  );
  const orders = stops.map((stop) => stop.cells.order);
  return {
    vehicle: route.vehicle || null,
    stops: stops.map(buildStopDraft),
    sharedStopOrder: orders.find((order, index) => order === orders[index + 1]) ?? null,
  };
}

/** Returns one route per vehicle, in order of first appearance. */
export function groupRoutes(readings: readonly RowReading[]): RouteDraft[] {
  const routesByKey = new Map<string, RouteRows>();
  for (const reading of readings) {
    if (!reading.stop) continue;
    const { vehicle } = reading.stop;
    const routeKey = buildTextKey(vehicle);
    const route = routesByKey.get(routeKey) ?? { vehicle, stops: [], stopsByKey: new Map() };
    routesByKey.set(routeKey, route);
    addReading(route, reading.stop, reading);
  }
  return [...routesByKey.values()].map(buildRouteDraft);
}
