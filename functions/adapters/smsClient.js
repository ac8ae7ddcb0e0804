// SCAFFOLD
export function createSmsClient() {
  return {};
}
