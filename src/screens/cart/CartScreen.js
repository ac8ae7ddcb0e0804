// SCAFFOLD
export function CartScreen() {
  return null;
}
