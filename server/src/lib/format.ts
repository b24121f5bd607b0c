import type { Organisation } from '../modules/organisations/organisations.tables.ts';

// Formats values for text that the server writes: PDFs, emails, notifications and error messages.

function createFormats({ countryCode, currency, timezone: timeZone }: Organisation) {
  const locale = `en-${countryCode}`;
  return {
    number: new Intl.NumberFormat(locale),
    money: new Intl.NumberFormat(locale, { style: 'currency', currency }),
    date: new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' }),
    time: new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone }),
    dateTime: new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeStyle: 'short', timeZone }),
  };
}

// Constructing an Intl formatter takes about 0.2 ms, and lists format a value per row.
const formatsByRegion = new Map<string, ReturnType<typeof createFormats>>();

function getFormats(organisation: Organisation) {
  const key = `${organisation.countryCode} ${organisation.currency} ${organisation.timezone}`;
  const formats = formatsByRegion.get(key) ?? createFormats(organisation);
  formatsByRegion.set(key, formats);
  return formats;
}

export function formatNumber(organisation: Organisation, value: number): string {
  return getFormats(organisation).number.format(value);
}

export function formatMoney(organisation: Organisation, cents: number): string {
  return getFormats(organisation).money.format(cents / 100);
}

export function formatDate(organisation: Organisation, date: string): string {
  return getFormats(organisation).date.format(new Date(date));
}

export function formatTime(organisation: Organisation, instant: string): string {
  return getFormats(organisation).time.format(new Date(instant));
}

export function formatDateTime(organisation: Organisation, instant: string): string {
  return getFormats(organisation).dateTime.format(new Date(instant));
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}
