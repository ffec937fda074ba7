export type StorageEntry = readonly [key: string, value: string];

export interface KeyValueStorage {
  get: (key: string) => Promise<string | null>;
  /** Returns the values in the order of `keys`. */
  multiGet: (keys: readonly string[]) => Promise<(string | null)[]>;
  set: (key: string, value: string) => Promise<void>;
  /** A transaction on Android. On iOS a failure can leave any subset of `entries` written. */
  multiSet: (entries: readonly StorageEntry[]) => Promise<void>;
  remove: (key: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface Database {
  storage: KeyValueStorage;
  /** Receives the errors that the app recovers from without telling the user. */
  logError: (message: string, error: unknown) => void;
}
