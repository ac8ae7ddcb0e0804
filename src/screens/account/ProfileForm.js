// SCAFFOLD
export function ProfileForm() {
  return null;
}
