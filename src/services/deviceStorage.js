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

export async function removePersonalValues() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${KEY_PREFIX}personal:`)));
}
