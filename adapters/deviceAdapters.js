// The adapters that need a phone's native modules.
// eslint-disable-next-line import/named -- Only the package's React Native entry exports it.
import { getReactNativePersistence } from 'firebase/auth';
import { biometricStore } from './biometricStore';
import { CardForm } from './CardForm';
import { contacts } from './contacts';
import { readDeviceInfo } from './deviceInfo';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { createReminderService } from './reminderService';
import { secureStorage } from './secureStorage';
import { uploadFile } from './uploadFile';

export function createDeviceAdapters() {
  return {
    authPersistence: getReactNativePersistence(secureStorage),
    biometricStore,
    CardForm,
    contacts,
    deviceInfo: readDeviceInfo(),
    mediaPicker,
    network,
    reminderService: createReminderService(),
    uploadFile,
  };
}
