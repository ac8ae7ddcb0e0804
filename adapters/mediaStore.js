// SCAFFOLD
export function createMediaStore() {
  return null;
}
