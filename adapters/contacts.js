// SCAFFOLD
export function contacts() {
  return null;
}
