// SCAFFOLD
export function browserMediaPicker() {
  return null;
}
