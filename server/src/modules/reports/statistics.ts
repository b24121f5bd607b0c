import { sumBy } from '../../lib/sum.ts';

interface Frequency {
  value: number;
  count: number;
}

export function sumCounts(rows: { count: number }[]): number {
  return sumBy(rows, (row) => row.count);
}

/** Returns null when `denominator` is 0. */
export function calculateRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

export function calculateMean(frequencies: Frequency[]): number | null {
  return calculateRatio(
    sumBy(frequencies, ({ value, count }) => value * count),
    sumCounts(frequencies),
  );
}

export function calculateMedian(frequencies: Frequency[]): number | null {
  const halfCount = sumCounts(frequencies) / 2;
  let cumulativeCount = 0;
  let lowerMedian: number | undefined;
  for (const { value, count } of frequencies.toSorted((first, second) => first.value - second.value)) {
    cumulativeCount += count;
    if (cumulativeCount >= halfCount) lowerMedian ??= value;
    if (cumulativeCount > halfCount) return ((lowerMedian ?? value) + value) / 2;
  }
  return null;
}
