// SCAFFOLD
export function HomeRails() {
  return null;
}
