// SCAFFOLD
export function ShopScreen() {
  return null;
}
