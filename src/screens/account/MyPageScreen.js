// SCAFFOLD
export function MyPageScreen() {
  return null;
}
