// SCAFFOLD
export function ProductReviews() {
  return null;
}
