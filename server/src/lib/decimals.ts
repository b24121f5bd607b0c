// Quantities and tax rates have at most three decimals. Arithmetic on them is done in integer thousandths.

export const THOUSANDTHS_PER_UNIT = 1000;

export function toThousandths(value: number): number {
  return Math.round(value * THOUSANDTHS_PER_UNIT);
}

export function hasAtMostThreeDecimals(value: number): boolean {
  return toThousandths(value) / THOUSANDTHS_PER_UNIT === value;
}

/** Adds without binary rounding error: 0.1 + 0.2 is exactly 0.3. */
export function addDecimals(first: number, second: number): number {
  return (toThousandths(first) + toThousandths(second)) / THOUSANDTHS_PER_UNIT;
}
