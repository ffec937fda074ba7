import { AppError } from '@/domain/app-error';

import type { Database } from './key-value-storage';

/** Android writes a larger value but cannot read it back: a row must fit a 2 MiB cursor window. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/**
 * From this length, iOS keeps a value in a file of its own and replaces it atomically. When a value
 * becomes shorter, iOS deletes that file before it stores the new value, and a kill loses both.
 */
const MIN_VALUE_LENGTH = 1025;

export function fitsValueLimit(json: string): boolean {
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return true;
  return new TextEncoder().encode(json).length <= MAX_VALUE_BYTES;
}

/** Throws when the result could not be read back. */
export function serializeValue(value: unknown): string {
  const json = JSON.stringify(value);
  if (!fitsValueLimit(json)) {
    throw new AppError('value-too-large', `The value exceeds MAX_VALUE_BYTES=${MAX_VALUE_BYTES}`);
  }
  return json.padEnd(MIN_VALUE_LENGTH);
}

/** Returns null when `key` is absent, the read fails, or the value is rejected by `parseValue`. */
export async function readValue<Value>(
  { storage, logError }: Database,
  key: string,
  parseValue: (input: unknown) => Value,
): Promise<Value | null> {
  try {
    const json = await storage.get(key);
    return json === null ? null : parseValue(JSON.parse(json));
  } catch (error) {
    logError(`Failed to read key=${key}`, error);
    return null;
  }
}
