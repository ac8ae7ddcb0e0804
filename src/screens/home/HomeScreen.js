// SCAFFOLD
export function HomeScreen() {
  return null;
}
