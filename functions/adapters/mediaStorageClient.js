// SCAFFOLD
export function createMediaStorageClient() {
  return {};
}
