import { DECIMAL_SEPARATOR } from './locale';

const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/** A double holds this many decimal digits exactly. */
const MAX_DIGIT_COUNT = 15;

/** Keypads offer a point in decimal-comma locales too, so "2.125" there can mean 2125 or three decimals. */
const AMBIGUOUS_POINT_PATTERN = /^\d+\.\d{3}$/;

/**
 * Reads a typed non-negative number, with optional digit grouping and currency sign.
 * Returns null when `text` is ambiguous, is not valid for `decimalSeparator` or has more than `maxDecimals` decimals.
 */
export function parseNumber(
  text: string,
  maxDecimals: number,
  decimalSeparator: '.' | ',' = DECIMAL_SEPARATOR,
): number | null {
  const numberText = text.trim().replace(/^[$€£¥₹]\s*|\s*[$€£¥₹]$/g, '');
  if (decimalSeparator === ',' && maxDecimals >= 3 && AMBIGUOUS_POINT_PATTERN.test(numberText)) return null;

  const match = NUMBER_PATTERNS[decimalSeparator].exec(numberText);
  const integerDigits = match?.[1]?.replace(/\D/g, '') ?? '';
  const decimalDigits = match?.[2] ?? '';
  const digitCount = integerDigits.length + decimalDigits.length;
  if (digitCount === 0 || digitCount > MAX_DIGIT_COUNT || decimalDigits.length > maxDecimals) return null;
  return Number(`${integerDigits}.${decimalDigits}`);
}

/** Returns the text that a number field starts with. */
export function toNumberInput(value: number | null | undefined): string {
  return String(value ?? '').replace('.', DECIMAL_SEPARATOR);
}

/** Returns the text that a money field starts with. */
export function toMoneyInput(cents: number | null | undefined): string {
  return typeof cents === 'number' ? (cents / 100).toFixed(2).replace('.', DECIMAL_SEPARATOR) : '';
}
