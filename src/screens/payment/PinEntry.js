// SCAFFOLD
export function PinEntry() {
  return null;
}
