// SCAFFOLD
export function ShareButton() {
  return null;
}
