import { daysInWeek, daysInYear, monthsInYear } from 'date-fns/constants';

const MAX_AGE_DAYS = 100 * daysInYear;
const MAX_AGE_LENGTH = 60;
const DAYS_PER_UNIT: Record<string, number> = {
  y: daysInYear,
  m: daysInYear / monthsInYear,
  w: daysInWeek,
  d: 1,
};

/**
 * Returns the days in an age such as "2 years", "2Y/3M/5D" or, under a `header` that names the unit, "14".
 * Returns null for anything else, including a range.
 */
export function parseAgeDays(text: string, header: string): number | null {
  if (text.length > MAX_AGE_LENGTH) return null;
  const headerUnit = /year|month|week|day/.exec(header.toLowerCase())?.[0] ?? '';
  const normalisedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=\d),(?=\d)/g, '.');
  const bareAmount = Number(normalisedText);
  const ageText = Number.isNaN(bareAmount) ? normalisedText : bareAmount + headerUnit;
  const terms = [...ageText.matchAll(/(-?\d*\.?\d+)\s*([a-z]?)/g)];
  const dayCount = terms.reduce(
    (sum, [, amount = '', unit = '']) => sum + Number(amount) * (DAYS_PER_UNIT[unit] ?? NaN),
    0,
  );
  return terms.length > 0 && dayCount >= 0 && dayCount <= MAX_AGE_DAYS ? Math.floor(dayCount) : null;
}
