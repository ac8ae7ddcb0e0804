// SCAFFOLD
export function BrowserCardForm() {
  return null;
}
