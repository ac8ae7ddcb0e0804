// SCAFFOLD
export function SignInForm() {
  return null;
}
