// Ratings, and what a public review reveals of its author.

export const RATINGS = [1, 2, 3, 4, 5];

/** Keeps the first character. The mask has a fixed length, so it hides the name's length too. */
export function maskAuthorName(name) {
  const [firstCharacter = '*'] = Array.from(name.normalize('NFC').trim());
  return `${firstCharacter}**`;
}

/** `countsByRating` maps a rating to its number of reviews. Returns null if there are none. */
export function summarizeRatings(countsByRating) {
  const spread = RATINGS.map((rating) => ({ rating, count: countsByRating[rating] ?? 0 }));
  const count = spread.reduce((sum, entry) => sum + entry.count, 0);
  if (count === 0) return null;
  const ratingSum = spread.reduce((sum, entry) => sum + entry.rating * entry.count, 0);
  return { count, average: Math.round((ratingSum * 10) / count) / 10, spread: spread.reverse() };
}

export function findReviewedItem(items, { productId, optionId }) {
  return items.find((item) => item.productId === productId && item.optionId === optionId) ?? null;
}
