import { sumBy } from '../../lib/sum.ts';

export function sumCounts(rows: { count: number }[]): number {
  return sumBy(rows, (row) => row.count);
}

/** Returns null when `denominator` is 0. */
export function calculateRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}
