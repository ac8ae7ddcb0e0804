// SCAFFOLD
export function SimilarProducts() {
  return null;
}
