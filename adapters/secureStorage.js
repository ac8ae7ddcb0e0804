// AsyncStorage's three methods over the Keychain or Keystore, for the Firebase session.
import * as SecureStore from 'expo-secure-store';
import { readStoredValue, writeStoredValue } from '@/services/deviceStorage';

// Some devices refuse a value over 2,048 bytes, and a code point takes up to four.
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;

// A token refresh may finish after the screen locks. No backup carries the session elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Firebase's keys contain ":" and "[", which SecureStore refuses.
function escapeKey(key) {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

// The iOS Keychain outlives an uninstall and AsyncStorage does not. A value with no marker in
// AsyncStorage therefore belongs to an earlier installation.
function getMarkerKey(key) {
  return `secureValueMarker:${escapeKey(key)}`;
}

/** An item that cannot be decrypted counts as missing. */
function readItem(itemKey) {
  return SecureStore.getItemAsync(itemKey, OPTIONS).catch(() => null);
}

/** The item at `indexKey` lists the keys of a value's chunks. */
async function readChunkKeys(indexKey) {
  return JSON.parse((await readItem(indexKey)) ?? '[]');
}

function deleteItems(itemKeys) {
  return Promise.all(itemKeys.map((itemKey) => SecureStore.deleteItemAsync(itemKey, OPTIONS)));
}

async function removeItem(key) {
  const indexKey = escapeKey(key);
  await deleteItems([...(await readChunkKeys(indexKey)), indexKey]);
  await writeStoredValue(getMarkerKey(key), null);
}

export const secureStorage = {
  async getItem(key) {
    if (!(await readStoredValue(getMarkerKey(key)))) await removeItem(key);
    const chunkKeys = await readChunkKeys(escapeKey(key));
    const chunks = await Promise.all(chunkKeys.map(readItem));
    return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key, value) {
    const indexKey = escapeKey(key);
    const oldChunkKeys = await readChunkKeys(indexKey);
    // Two sets of keys alternate, so an interrupted write leaves the old value whole.
    const generation = oldChunkKeys[0] === `${indexKey}.a0` ? 'b' : 'a';
    const chunks = value.match(CHUNK_PATTERN) ?? [''];
    const chunkKeys = chunks.map((chunk, index) => `${indexKey}.${generation}${index}`);
    for (const [index, chunk] of chunks.entries()) {
      await SecureStore.setItemAsync(chunkKeys[index], chunk, OPTIONS);
    }
    await SecureStore.setItemAsync(indexKey, JSON.stringify(chunkKeys), OPTIONS);
    await writeStoredValue(getMarkerKey(key), true);
    await deleteItems(oldChunkKeys);
  },

  removeItem,
};
