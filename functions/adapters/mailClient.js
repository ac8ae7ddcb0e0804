// SCAFFOLD
export function createMailClient() {
  return {};
}
