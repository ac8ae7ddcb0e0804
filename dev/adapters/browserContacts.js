// SCAFFOLD
export function browserContacts() {
  return null;
}
