// SCAFFOLD
const NO_IDS = new Set();
export function useRecommendedIds() {
  return NO_IDS;
}
