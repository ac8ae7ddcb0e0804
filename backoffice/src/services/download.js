import { MINUTE_MS } from '@showcart/domain';

export function downloadBlob(blob, fileName) {
  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(url), MINUTE_MS);
}
