/** Returns `totalDays` per finding, rounded to one decimal. */
export function computeMeanDays({ totalDays, findingCount }) {
  return Math.round((totalDays * 10) / findingCount) / 10;
}
