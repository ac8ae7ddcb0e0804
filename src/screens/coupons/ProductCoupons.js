// SCAFFOLD
export function ProductCoupons() {
  return null;
}
