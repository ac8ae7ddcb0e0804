// SCAFFOLD
export function RemindButton() {
  return null;
}
