// SCAFFOLD
export function InboxButton() {
  return null;
}
