// The adapters that need a phone's native modules.
import { CardForm } from './CardForm';
import { contacts } from './contacts';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { createReminderService } from './reminderService';
import { uploadFile } from './uploadFile';

export function createDeviceAdapters() {
  return {
    CardForm,
    contacts,
    mediaPicker,
    network,
    reminderService: createReminderService(),
    uploadFile,
  };
}
