// A contact picker that always picks one sample contact.
import { getDeviceSettings } from './deviceSettings';

export const browserContacts = {
  async pickContact() {
    if (getDeviceSettings().isContactsRefused) return { status: 'refused' };
    return {
      status: 'picked',
      name: 'Yuna Park',
      phoneNumbers: ['+82 10-3456-7890', '02-345-6789'],
    };
  },
};
