// SCAFFOLD
export function uploadFile() {
  return null;
}
