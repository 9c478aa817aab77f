import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** `setMany` is atomic. On Android a value must stay under about 2 MB. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/** SQLite allows 999 variables in a statement. */
const MAX_KEYS_PER_CALL = 400;

export function splitIntoBatches<Item>(items: readonly Item[], size = MAX_KEYS_PER_CALL): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null');
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Returns the parsed value of each key that starts with `prefix`, by the rest of the key. */
export async function readJsonByPrefix<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Map<string, Value>> {
  const values = new Map<string, Value>();
  for (const keys of splitIntoBatches(await listKeys(storage, prefix))) {
    for (const [key, json] of Object.entries(await storage.getMany(keys))) {
      if (json !== null) {
        values.set(key.slice(prefix.length), JSON.parse(json));
      }
    }
  }
  return values;
}

export async function writeJsonEntries(
  storage: KeyValueStorage,
  entries: readonly [key: string, value: unknown][],
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await storage.setMany(
      Object.fromEntries(batch.map(([key, value]) => [key, JSON.stringify(value)])),
    );
  }
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
}
