// SCAFFOLD
export function ReminderHost() {
  return null;
}
