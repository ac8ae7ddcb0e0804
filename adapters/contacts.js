// Picks one contact with the system's picker.
import { Contact, requestPermissionsAsync } from 'expo-contacts';

export const contacts = {
  /** Resolves to `{ status: "refused" | "cancelled" }` or `{ status: "picked", name, phoneNumbers }`. */
  async pickContact() {
    const permission = await requestPermissionsAsync();
    if (!permission.granted) return { status: 'refused' };
    const contact = await Contact.presentPicker();
    if (!contact) return { status: 'cancelled' };
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    return {
      status: 'picked',
      name: name ?? '',
      phoneNumbers: phones.map((phone) => phone.number).filter(Boolean),
    };
  },
};
