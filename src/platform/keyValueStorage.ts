/** AsyncStorage. A write is atomic for one key, and not across keys. */
export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  /** Omits the keys that have no value. */
  readValues(keys: readonly string[]): Promise<Record<string, string>>;
  writeValue(key: string, value: string): Promise<void>;
  deleteValues(keys: readonly string[]): Promise<void>;
}
