// SCAFFOLD
export function useProductRating() {
  return null;
}
