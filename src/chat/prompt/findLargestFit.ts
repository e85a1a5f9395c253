/**
 * Returns the largest count from 0 to `maxCount` that fits, assuming that 0 does. Each probe
 * tokenizes a prompt, so the usual case that all fits comes first, and then a binary search.
 */
export async function findLargestFit(
  maxCount: number,
  isFitting: (count: number) => Promise<boolean>
): Promise<number> {
  if (maxCount === 0 || (await isFitting(maxCount))) return maxCount;
  let low = 0;
  let high = maxCount - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (await isFitting(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}
