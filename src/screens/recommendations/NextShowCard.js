// SCAFFOLD
export function NextShowCard() {
  return null;
}
