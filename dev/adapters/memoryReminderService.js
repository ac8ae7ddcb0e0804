// SCAFFOLD
export function createMemoryReminderService() {
  return null;
}
