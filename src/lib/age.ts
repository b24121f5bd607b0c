import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { sub } from 'date-fns/sub';
import { t } from '@/i18n';

type AgeUnit = 'day' | 'week' | 'month' | 'year';

const DAYS_PER_MONTH = 365.25 / 12;
const MAX_AGE_MONTHS = 100 * 12;
const AGE_PART_PATTERN = /(\d+(?:[.,]\d+)?)\s*([a-z]*)/g;
const FILLER_PATTERN = /about|approx|and|old|[~,.\s]/g;

const UNIT_DURATIONS = [
  { pattern: /^(y|yo|yrs?|years?|)$/, months: 12, days: 0 },
  { pattern: /^(m|mos?|mths?|months?)$/, months: 1, days: 0 },
  { pattern: /^(w|wks?|weeks?)$/, months: 0, days: 7 },
  { pattern: /^(d|days?)$/, months: 0, days: 1 },
];

/** Reads an age such as "3 months", "1y 6m" or "2.5"; a number without a unit is years. Returns null if unreadable. */
export function parseAge(text: string): { months: number; days: number } | null {
  const lowercaseText = text.toLowerCase();
  const parts = [...lowercaseText.matchAll(AGE_PART_PATTERN)];
  const remainder = lowercaseText.replace(AGE_PART_PATTERN, '').replace(FILLER_PATTERN, '');
  if (parts.length === 0 || remainder !== '') return null;

  let months = 0;
  let days = 0;
  for (const [, amountText = '', unitText = ''] of parts) {
    const unit = UNIT_DURATIONS.find(({ pattern }) => pattern.test(unitText));
    if (!unit || (unitText === '' && parts.length > 1)) return null;
    const amount = Number(amountText.replace(',', '.'));
    months += amount * unit.months;
    days += amount * unit.days;
  }
  if (months + days / DAYS_PER_MONTH > MAX_AGE_MONTHS) return null;
  return { months: Math.floor(months), days: Math.round(days + (months % 1) * DAYS_PER_MONTH) };
}

export function estimateBirthDate(ageText: string, today: string): string | null {
  const age = parseAge(ageText);
  return age && formatISO(sub(parseISO(today), age), { representation: 'date' });
}

function toLargestUnit(ageDays: number): { unit: AgeUnit; count: number } {
  // Calendar months run up to 2 days shorter than the mean, and "2 months" must read back as 2 months.
  const monthCount = Math.floor((ageDays + 2.5) / DAYS_PER_MONTH);
  if (monthCount >= 12) return { unit: 'year', count: Math.floor(monthCount / 12) };
  if (monthCount >= 2) return { unit: 'month', count: monthCount };
  return ageDays >= 14 ? { unit: 'week', count: Math.floor(ageDays / 7) } : { unit: 'day', count: ageDays };
}

export function formatAge(ageDays: number | null, style: 'short' | 'long' = 'short'): string {
  if (ageDays === null) return '';
  const { unit, count } = toLargestUnit(ageDays);
  return t(`animals.age.${style}.${unit}`, { count });
}
