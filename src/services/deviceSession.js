// Whose data is on this device. The record outlives a restart, so data is also cleared where the
// session ended while the app was closed.
import {
  listPersonalKeys,
  readStoredValue,
  removePersonalValues,
  writeStoredValue,
} from './deviceStorage';
import { removePersonalQueries } from './queryPersistence';

/** Holds `{ userId, isBiometricEnabled, isBiometricOfferDue, biometricFailureCount }`. */
export const DEVICE_SESSION_KEY = 'deviceSession';

const LOCKED_VALUES_KEY = 'lockedValues';

/** Moves drafts, searches and the like out of a guest's view until their owner signs in. */
async function lockPersonalValues() {
  if (await readStoredValue(LOCKED_VALUES_KEY)) return;
  const keys = await listPersonalKeys();
  const entries = await Promise.all(keys.map(async (key) => [key, await readStoredValue(key)]));
  await writeStoredValue(LOCKED_VALUES_KEY, entries);
  await removePersonalValues();
}

async function unlockPersonalValues(queryClient) {
  const entries = await readStoredValue(LOCKED_VALUES_KEY);
  if (!entries) return;
  await Promise.all(entries.map(([key, value]) => writeStoredValue(key, value)));
  await writeStoredValue(LOCKED_VALUES_KEY, null);
  await queryClient.invalidateQueries({ queryKey: ['personal', 'stored'], refetchType: 'all' });
}

async function removePersonalData({ biometricStore, mediaPicker, queryClient }) {
  try {
    await removePersonalValues();
    await writeStoredValue(LOCKED_VALUES_KEY, null);
    await biometricStore.removeToken();
    mediaPicker.deleteAllFiles();
  } finally {
    // Last, because a screen that renders before the session changes would fetch them again.
    removePersonalQueries(queryClient);
  }
}

/** Resolves to the uid whose stored data may be shown with no check, or to undefined. */
export async function readUnlockedUserId() {
  const deviceSession = await readStoredValue(DEVICE_SESSION_KEY);
  return deviceSession?.isBiometricEnabled ? undefined : deviceSession?.userId;
}

/** Brings the device's data in line with `userId`, and resolves to the record to store. */
export async function reconcileDeviceSession(dependencies, { userId, isColdStart }) {
  const deviceSession = await readStoredValue(DEVICE_SESSION_KEY);
  if (deviceSession?.userId === userId) {
    await unlockPersonalValues(dependencies.queryClient);
    return { ...deviceSession, biometricFailureCount: 0 };
  }
  if (isColdStart && userId === null && deviceSession?.isBiometricEnabled) {
    await lockPersonalValues();
    removePersonalQueries(dependencies.queryClient);
    return deviceSession;
  }
  if (deviceSession) await removePersonalData(dependencies);
  if (userId === null) return null;
  return { userId, isBiometricEnabled: false, isBiometricOfferDue: true, biometricFailureCount: 0 };
}
