import { getMonthRange, type DateRange } from '@/lib/date-ranges';
import type { ListReportStaysData, Species } from '@/services/api';

export type ReportFilters = DateRange & { species?: Species };

/** Selects the stays behind one count. */
export type StaySelection = Pick<
  ListReportStaysData['query'],
  'measure' | 'intakeType' | 'outcomeType' | 'sacCategory' | 'ageGroup'
>;

/** Returns the part of `range` that is in the YYYY-MM `month`. */
export function narrowToMonth(range: DateRange, month: string): DateRange {
  const { startDate, endDate } = getMonthRange(month);
  return {
    startDate: startDate > range.startDate ? startDate : range.startDate,
    endDate: endDate < range.endDate ? endDate : range.endDate,
  };
}

export function getCsvFileName(reportName: string, { startDate, endDate }: DateRange): string {
  return `${reportName}-${startDate}-to-${endDate}.csv`;
}
