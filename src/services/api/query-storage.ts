import AsyncStorage from '@react-native-async-storage/async-storage';

export const QUERY_KEY_PREFIX = 'query-cache';

// Android limits one AsyncStorage value to about 2 MB and the store to 6 MB. These limits, in characters,
// leave space for unsent signatures.
export const MAX_ENTRY_LENGTH = 900_000;
export const MAX_TOTAL_LENGTH = 3_000_000;

/** The length of each stored entry, least recently written first. */
let entryLengths: Promise<Map<string, number>> | undefined;

async function listStoredKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(QUERY_KEY_PREFIX));
}

async function readEntryLengths(): Promise<Map<string, number>> {
  const entries = await AsyncStorage.multiGet(await listStoredKeys());
  return new Map(entries.map(([key, value]) => [key, value?.length ?? 0]));
}

function getEntryLengths(): Promise<Map<string, number>> {
  entryLengths ??= readEntryLengths();
  return entryLengths;
}

async function removeItem(key: string): Promise<void> {
  (await getEntryLengths()).delete(key);
  await AsyncStorage.removeItem(key);
}

async function setItem(key: string, value: string): Promise<void> {
  if (value.length > MAX_ENTRY_LENGTH) return removeItem(key);

  const lengths = await getEntryLengths();
  lengths.delete(key);
  lengths.set(key, value.length);

  let totalLength = [...lengths.values()].reduce((sum, length) => sum + length, 0);
  const evictedKeys: string[] = [];
  for (const [oldestKey, length] of lengths) {
    if (totalLength <= MAX_TOTAL_LENGTH) break;
    totalLength -= length;
    lengths.delete(oldestKey);
    evictedKeys.push(oldestKey);
  }
  if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
  await AsyncStorage.setItem(key, value);
}

/** Size-limited storage for cached queries. */
export const queryStorage = { getItem: (key: string) => AsyncStorage.getItem(key), setItem, removeItem };

export async function clearQueryStorage(): Promise<void> {
  entryLengths = undefined;
  const keys = await listStoredKeys();
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
