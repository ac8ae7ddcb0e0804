// SCAFFOLD
export function AccountHost() {
  return null;
}
