/**
 * Byte-pair encoding: joins the adjacent pair with the lowest rank, the leftmost on a tie, until
 * `getRank` knows no pair.
 */
export function mergeSymbolPairs(
  initialSymbols: string[],
  getRank: (left: string, right: string) => number | undefined
): string[] {
  const symbols = [...initialSymbols];
  function getRankAt(index: number): number {
    const hasPair = index >= 0 && index + 1 < symbols.length;
    return (hasPair ? getRank(symbols[index], symbols[index + 1]) : undefined) ?? Infinity;
  }

  const ranks = symbols.map((_symbol, index) => getRankAt(index));
  for (let rank = Math.min(...ranks); rank < Infinity; rank = Math.min(...ranks)) {
    const index = ranks.indexOf(rank);
    symbols.splice(index, 2, symbols[index] + symbols[index + 1]);
    ranks.splice(index, 2, getRankAt(index));
    if (index > 0) ranks[index - 1] = getRankAt(index - 1);
  }
  return symbols;
}
