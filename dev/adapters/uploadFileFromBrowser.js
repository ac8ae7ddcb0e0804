// SCAFFOLD
export function uploadFileFromBrowser() {
  return null;
}
