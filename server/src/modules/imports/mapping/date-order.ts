import type { AmbiguousDate } from '../imports.schemas.ts';
import { memoise } from '../../../lib/memoise.ts';
import { DATE_ORDERS, parseDateReadings, type DateOrder } from './parse-date.ts';

/** The share of the decisive dates that must agree, so that a few typing errors do not block detection. */
const MIN_AGREEMENT = 0.95;

/** Infers the order of day and month from the dates that are valid in one order only. */
export function createDateOrderDetector() {
  const getReadings = memoise(parseDateReadings);
  const decisiveCounts = { month_first: 0, day_first: 0 };
  let ambiguousDate: AmbiguousDate | null = null;

  return {
    addDate(text: string): void {
      const { month_first: monthFirstDate, day_first: dayFirstDate } = getReadings(text);
      if (monthFirstDate === dayFirstDate) return;
      if (monthFirstDate && dayFirstDate) ambiguousDate ??= { text, monthFirstDate, dayFirstDate };
      else decisiveCounts[monthFirstDate ? 'month_first' : 'day_first']++;
    },
    getAmbiguousDate: () => ambiguousDate,
    detectOrder(): DateOrder | null {
      const totalCount = decisiveCounts.month_first + decisiveCounts.day_first;
      return DATE_ORDERS.find((order) => decisiveCounts[order] > totalCount * MIN_AGREEMENT) ?? null;
    },
  };
}
