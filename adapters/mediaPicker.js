// SCAFFOLD
export function mediaPicker() {
  return null;
}
