// SCAFFOLD
export function createReminderService() {
  return null;
}
