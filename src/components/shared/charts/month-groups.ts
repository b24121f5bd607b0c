import { getMonthStart } from '@/lib/date-ranges';
import { formatDate } from '@/lib/format';
import type { BarGroup } from './BarChart';

const MONTHS_PER_YEAR = 12;
const MAX_UNTRIMMED_MONTH_COUNT = 24;

/** Removes the groups before the first and after the last that has a value. */
function trimEmptyGroups(groups: BarGroup[]): BarGroup[] {
  const valueFlags = groups.map((group) => group.values.some(Boolean));
  return groups.slice(valueFlags.indexOf(true), valueFlags.lastIndexOf(true) + 1);
}

/** Returns one BarGroup per row, keyed by its YYYY-MM `month`. Labels include the year when a month name repeats. */
export function toMonthGroups<Row extends { month: string }>(
  rows: Row[],
  getValues: (row: Row) => number[],
): BarGroup[] {
  const groups = rows.map((row) => {
    const date = getMonthStart(row.month);
    const monthName = formatDate(date, 'month');
    return {
      key: row.month,
      label: rows.length > MONTHS_PER_YEAR ? `${monthName} ’${date.slice(2, 4)}` : monthName,
      accessibilityLabel: formatDate(date, 'monthYear'),
      values: getValues(row),
    };
  });
  return groups.length > MAX_UNTRIMMED_MONTH_COUNT ? trimEmptyGroups(groups) : groups;
}
