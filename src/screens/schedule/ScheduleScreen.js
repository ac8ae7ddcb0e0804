// SCAFFOLD
export function ScheduleScreen() {
  return null;
}
