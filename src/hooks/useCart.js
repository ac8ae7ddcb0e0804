// SCAFFOLD
export function useCartItems() {
  return { data: [] };
}
