import { getMonthStart } from '@/lib/date-ranges';
import { formatDate } from '@/lib/format';
import type { BarGroup } from './BarChart';

const MONTHS_PER_YEAR = 12;

/** Returns one BarGroup per row, keyed by its YYYY-MM `month`. Labels include the year when a month name repeats. */
export function toMonthGroups<Row extends { month: string }>(
  rows: Row[],
  getValues: (row: Row) => number[],
): BarGroup[] {
  return rows.map((row) => {
    const date = getMonthStart(row.month);
    const monthName = formatDate(date, 'month');
    return {
      key: row.month,
      label: rows.length > MONTHS_PER_YEAR ? `${monthName} ’${date.slice(2, 4)}` : monthName,
      accessibilityLabel: formatDate(date, 'monthYear'),
      values: getValues(row),
    };
  });
}
