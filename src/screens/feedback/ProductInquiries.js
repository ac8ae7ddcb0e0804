// SCAFFOLD
export function ProductInquiries() {
  return null;
}
