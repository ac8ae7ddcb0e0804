// SCAFFOLD
export function GuestCartMerger() {
  return null;
}
