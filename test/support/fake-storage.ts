import type { KeyValueStorage, StorageEntry } from '@/database/key-value-storage';

/** Android writes a larger value, but fails every read that includes it. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export interface StorageCall {
  method: keyof KeyValueStorage;
  keys: readonly string[];
}

export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  readonly calls: StorageCall[] = [];
  /** Runs before each call takes effect. It may wait, or throw to fail the call. */
  interceptCall: ((call: StorageCall) => void | Promise<void>) | null = null;
  /** Runs before each key of a batch is changed. Throwing stops the batch halfway, as on iOS. */
  interceptBatchKey: ((key: string) => void) | null = null;
  /** Runs after a write has taken effect. Throwing reports it as failed, as iOS can. */
  interceptWriteResult: (() => void) | null = null;

  constructor(entries: Iterable<StorageEntry> = []) {
    this.values = new Map(entries);
  }

  failNextCall() {
    this.interceptCall = () => {
      this.interceptCall = null;
      throw new Error('Injected storage failure');
    };
  }

  delayNextCall(delayMs: number) {
    this.interceptCall = () => {
      this.interceptCall = null;
      return new Promise((resolve) => setTimeout(resolve, delayMs));
    };
  }

  async get(key: string) {
    await this.beginCall('get', [key]);
    return this.readValue(key);
  }

  async multiGet(keys: readonly string[]) {
    await this.beginCall('multiGet', keys);
    return keys.map((key) => this.readValue(key));
  }

  async getAllKeys() {
    await this.beginCall('getAllKeys', []);
    return [...this.values.keys()];
  }

  async set(key: string, value: string) {
    await this.beginCall('set', [key]);
    this.values.set(key, value);
    this.interceptWriteResult?.();
  }

  async multiSet(entries: readonly StorageEntry[]) {
    const keys = entries.map(([key]) => key);
    await this.beginCall('multiSet', keys);
    for (const [key, value] of entries) {
      this.interceptBatchKey?.(key);
      this.values.set(key, value);
    }
    this.interceptWriteResult?.();
  }

  async remove(key: string) {
    await this.beginCall('remove', [key]);
    this.values.delete(key);
    this.interceptWriteResult?.();
  }

  async multiRemove(keys: readonly string[]) {
    await this.beginCall('multiRemove', keys);
    for (const key of keys) {
      this.interceptBatchKey?.(key);
      this.values.delete(key);
    }
    this.interceptWriteResult?.();
  }

  private async beginCall(method: StorageCall['method'], keys: readonly string[]) {
    this.calls.push({ method, keys });
    await this.interceptCall?.({ method, keys });
  }

  private readValue(key: string) {
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
    }
    return value;
  }
}
