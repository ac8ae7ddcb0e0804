// SCAFFOLD
export function WishButton() {
  return null;
}
