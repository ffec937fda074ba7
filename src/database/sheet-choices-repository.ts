import * as v from 'valibot';

import {
  rememberedChoicesSchema,
  type RememberedChoices,
} from '@/domain/route-sheet/sheet-choices';

import { readValue, serializeValue } from './json-values';
import type { Database } from './key-value-storage';

const SHEET_CHOICES_KEY = 'route-sheet:choices';
const MAX_ENTRY_COUNT = 20;

const parseHistory = v.parser(v.array(rememberedChoicesSchema));

/** Returns the choices of the latest imports, newest first. */
export async function readChoiceHistory(database: Database): Promise<RememberedChoices[]> {
  return (await readValue(database, SHEET_CHOICES_KEY, parseHistory)) ?? [];
}

/** Replaces the entry with the same headers, and drops the oldest one past the limit. */
export async function rememberChoices(database: Database, entry: RememberedChoices): Promise<void> {
  const history = await readChoiceHistory(database);
  const otherEntries = history.filter((other) => other.headerSignature !== entry.headerSignature);
  const entries = [entry, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
  await database.storage.set(SHEET_CHOICES_KEY, serializeValue(entries));
}
