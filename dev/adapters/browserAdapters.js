// Stand-ins for the native modules that a browser lacks.
import { browserLocalPersistence } from 'firebase/auth';
import { readDeviceInfo } from '../../adapters/deviceInfo';
import { browserBiometricStore } from './browserBiometricStore';
import { BrowserCardForm } from './BrowserCardForm';
import { browserContacts } from './browserContacts';
import { browserMediaPicker } from './browserMediaPicker';
import { browserNetwork } from './browserNetwork';
import { createMemoryReminderService } from './memoryReminderService';
import { uploadFileFromBrowser } from './uploadFileFromBrowser';

export function createBrowserAdapters() {
  return {
    authPersistence: browserLocalPersistence,
    biometricStore: browserBiometricStore,
    CardForm: BrowserCardForm,
    contacts: browserContacts,
    deviceInfo: { ...readDeviceInfo(), deviceModel: 'Browser' },
    mediaPicker: browserMediaPicker,
    network: browserNetwork,
    reminderService: createMemoryReminderService(),
    uploadFile: uploadFileFromBrowser,
  };
}
