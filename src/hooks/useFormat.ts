import { use, useMemo } from 'react';
import { ClockContext } from '@/context/ClockContext';
import { useSession } from '@/context/SessionContext';
import { t } from '@/i18n';
import { addDays, toInstant, toLocalDateTime } from '@/lib/dates';
import { formatClockTime, formatDate, formatNumber } from '@/lib/format';

function createFormatters(timezone: string, currency: string) {
  const getToday = () => toLocalDateTime(Date.now(), timezone).date;

  /** "Today", "Tomorrow", "Yesterday", or the date, with its year when that is not the current one. */
  function formatRelativeDate(date: string): string {
    const today = getToday();
    if (date === today) return t('common.today');
    if (date === addDays(today, 1)) return t('common.tomorrow');
    if (date === addDays(today, -1)) return t('common.yesterday');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  }

  return {
    getToday,
    getCurrentTime: () => toLocalDateTime(Date.now(), timezone).time,
    toLocalDateTime: (instant: string | number) => toLocalDateTime(instant, timezone),
    toInstant: (date: string, time: string) => toInstant(date, time, timezone),
    formatRelativeDate,
    /** `formatRelativeDate` for the local date of `instant`. */
    formatInstantDate: (instant: string) => formatRelativeDate(toLocalDateTime(instant, timezone).date),
    formatTime: (instant: string | number) => formatClockTime(toLocalDateTime(instant, timezone).time),
    /** "Today, 10:30" */
    formatDateTime(instant: string | number): string {
      const { date, time } = toLocalDateTime(instant, timezone);
      return `${formatRelativeDate(date)}, ${formatClockTime(time)}`;
    },
    formatMoney: (cents: number) => formatNumber(cents / 100, { style: 'currency', currency }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Returns formatters for the organisation's timezone and currency in the user's locale. */
export function useFormat(): Formatters {
  const { timezone, currency } = useSession().organisation;
  // Re-renders the caller, whose output of `getToday` or `formatRelativeDate` would go stale at midnight.
  use(ClockContext);
  return useMemo(() => createFormatters(timezone, currency), [timezone, currency]);
}
