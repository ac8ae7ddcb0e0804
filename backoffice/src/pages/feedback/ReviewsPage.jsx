// SCAFFOLD
export function ReviewsPage() {
  return null;
}
