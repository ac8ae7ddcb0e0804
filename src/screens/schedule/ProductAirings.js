// SCAFFOLD
export function ProductAirings() {
  return null;
}
