import type { KeyValueStorage } from '../src/db/keyValueStorage';

const MAX_VALUE_LENGTH = 2_000_000;
const MAX_KEYS_PER_CALL = 999;

/** AsyncStorage in memory, with Android's limits. */
export class FakeStorage implements KeyValueStorage {
  /** Called before each write. Throwing from it fails the write. */
  beforeWrite = (): void => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    requireBatchSize(keys.length);
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    requireBatchSize(Object.keys(entries).length);
    if (Object.values(entries).some(value => value.length > MAX_VALUE_LENGTH)) {
      throw new Error(`A value exceeds ${MAX_VALUE_LENGTH} characters.`);
    }
    this.beforeWrite();
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async removeMany(keys: string[]): Promise<void> {
    requireBatchSize(keys.length);
    this.beforeWrite();
    keys.forEach(key => this.values.delete(key));
  }
}

function requireBatchSize(keyCount: number): void {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new Error(`keyCount ${keyCount} exceeds ${MAX_KEYS_PER_CALL}.`);
  }
}
