// SCAFFOLD
export function OpenOrderWatcher() {
  return null;
}
