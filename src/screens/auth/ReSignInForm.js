// SCAFFOLD
export function ReSignInForm() {
  return null;
}
