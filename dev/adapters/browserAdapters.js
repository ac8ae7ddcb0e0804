// Stand-ins for the native modules that a browser lacks.
import { browserLocalPersistence } from 'firebase/auth';
import { BrowserCardForm } from './BrowserCardForm';
import { browserContacts } from './browserContacts';
import { browserMediaPicker } from './browserMediaPicker';
import { browserNetwork } from './browserNetwork';
import { createMemoryReminderService } from './memoryReminderService';
import { uploadFileFromBrowser } from './uploadFileFromBrowser';

export function createBrowserAdapters() {
  return {
    authPersistence: browserLocalPersistence,
    CardForm: BrowserCardForm,
    contacts: browserContacts,
    mediaPicker: browserMediaPicker,
    network: browserNetwork,
    reminderService: createMemoryReminderService(),
    uploadFile: uploadFileFromBrowser,
  };
}
