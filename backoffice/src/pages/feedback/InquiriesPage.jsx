// SCAFFOLD
export function InquiriesPage() {
  return null;
}
