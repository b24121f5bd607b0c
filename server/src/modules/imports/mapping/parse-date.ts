import { addDays } from '../../../lib/dates.ts';

export const DATE_ORDERS = ['month_first', 'day_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The YYYY-MM-DD date that a text denotes in each order, or null where it is invalid. */
export type DateReadings = Record<DateOrder, string | null>;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const MAX_DATE_LENGTH = 60;
const TIME_OF_DAY =
  /(?:t|\s+(?:at\s+)?)\d{1,2}:\d{2}[\d:.]*\s*(?:[ap]\.?m\.?)?\s*(?:z|utc|gmt|[a-z]{1,2}[sd]t)?\s*(?:[+-]\d{2}:?\d{0,2})?/;
const FILLER_WORDS = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b|(?<=\d)(?:st|nd|rd|th)\b/g;
const EXCEL_EPOCH = '1899-12-30';
/** As in POSIX strptime, a two-digit year from this value on is in the 1900s. */
const CENTURY_PIVOT = 69;

function buildDate(yearText: string, month: number, day: number): string | null {
  if (!/^(?:19|20|21)?\d\d$/.test(yearText)) return null;
  const century = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const date = new Date(Date.UTC(Number(yearText) + (yearText.length === 2 ? century : 0), month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? date.toISOString().slice(0, 10)
    : null;
}

function splitDate(text: string): string[] {
  const dateText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_OF_DAY, ' ')
    .replace(FILLER_WORDS, ' ')
    .trim();
  return /^(\d{4})(\d\d)(\d\d)$/.exec(dateText)?.slice(1) ?? dateText.match(/[a-z]+|\d+/g) ?? [];
}

function createReadings(monthFirstDate: string | null, dayFirstDate = monthFirstDate): DateReadings {
  return { month_first: monthFirstDate, day_first: dayFirstDate };
}

/** Reads numeric dates, dates with an English month name, and Excel serial numbers. A time of day is ignored. */
export function parseDateReadings(text: string): DateReadings {
  if (/^[2-7]\d{4}(?:[.,]\d+)?$/.test(text)) return createReadings(addDays(EXCEL_EPOCH, parseInt(text, 10)));
  const tokens = text.length > MAX_DATE_LENGTH ? [] : splitDate(text);
  if (tokens.length !== 3) return createReadings(null);

  const monthName = tokens.find((token) => /^[a-z]{3,}$/.test(token));
  if (monthName) {
    const month = MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
    const [first = '', last = ''] = tokens.filter((token) => token !== monthName);
    return createReadings(
      first.length === 4 ? buildDate(first, month, Number(last)) : buildDate(last, month, Number(first)),
    );
  }

  const [first = '', second = '', third = ''] = tokens;
  return first.length === 4
    ? createReadings(buildDate(first, Number(second), Number(third)))
    : createReadings(
        buildDate(third, Number(first), Number(second)),
        buildDate(third, Number(second), Number(first)),
      );
}

export function isAmbiguousDate(readings: DateReadings): boolean {
  return (
    readings.month_first !== null &&
    readings.day_first !== null &&
    readings.month_first !== readings.day_first
  );
}

/** Returns null for an invalid date, and for an ambiguous one when `order` is null. */
export function parseDate(text: string, order: DateOrder | null): string | null {
  const readings = parseDateReadings(text);
  if (order) return readings[order];
  return isAmbiguousDate(readings) ? null : (readings.month_first ?? readings.day_first);
}
