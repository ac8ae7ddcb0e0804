// SCAFFOLD
export function readAppConfig() {
  return { firebase: {} };
}
