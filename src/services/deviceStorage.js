// JSON values on the device. Sign-out removes every key that starts with "personal:".
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'showcart:v1:';

export async function readStoredValue(key) {
  return JSON.parse(await AsyncStorage.getItem(KEY_PREFIX + key));
}

/** A null `value` removes the key. */
export function writeStoredValue(key, value) {
  if (value === null) return AsyncStorage.removeItem(KEY_PREFIX + key);
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

export function isPersonalKey(key) {
  return key.startsWith('personal:');
}

export async function listPersonalKeys() {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys
    .filter((storageKey) => storageKey.startsWith(KEY_PREFIX))
    .map((storageKey) => storageKey.slice(KEY_PREFIX.length))
    .filter(isPersonalKey);
}

export async function removePersonalValues() {
  const keys = await listPersonalKeys();
  await AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
}
