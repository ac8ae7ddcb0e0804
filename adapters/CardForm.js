// SCAFFOLD
export function CardForm() {
  return null;
}
