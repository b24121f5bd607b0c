import { LOCALE } from './locale';

// Formatters that need no organisation setting. `useFormat` has those that do.

const DATE_STYLES = {
  /** Jan 8 */
  short: { day: 'numeric', month: 'short' },
  /** Jan 8, 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 8, 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Friday, January 8 */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri */
  shortWeekday: { weekday: 'short' },
  /** Jan */
  month: { month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl formatter is slow on Hermes, and lists format a value per row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

export function getDateFormat(options: Intl.DateTimeFormatOptions, locale = LOCALE): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(key, format);
  return format;
}

export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const key = JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(LOCALE, options);
  numberFormats.set(key, format);
  return format.format(value);
}

/** Formats a YYYY-MM-DD `date`. */
export function formatDate(date: string, style: keyof typeof DATE_STYLES = 'medium'): string {
  return getDateFormat({ ...DATE_STYLES[style], timeZone: 'UTC' }).format(new Date(date));
}

/** Formats an HH:mm `time`. */
export function formatClockTime(time: string): string {
  return getDateFormat({ hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }).format(
    new Date(`2000-01-01T${time}:00Z`),
  );
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
