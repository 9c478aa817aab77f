/** Rounds an average rating to one decimal. */
export function roundRating(rating: number): number {
  return Math.round(rating * 10) / 10;
}
