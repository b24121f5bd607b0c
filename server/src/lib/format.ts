import type { Organisation } from '../modules/organisations/organisations.tables.ts';

// Formats values for text that the server writes: PDFs, emails, notifications and error messages.

function getLocale(organisation: Organisation): string {
  return `en-${organisation.countryCode}`;
}

export function formatMoney(organisation: Organisation, cents: number): string {
  return (cents / 100).toLocaleString(getLocale(organisation), {
    style: 'currency',
    currency: organisation.currency,
  });
}

export function formatDate(organisation: Organisation, date: string): string {
  return new Date(date).toLocaleDateString(getLocale(organisation), { dateStyle: 'long', timeZone: 'UTC' });
}

export function formatTime(organisation: Organisation, instant: string): string {
  return new Date(instant).toLocaleTimeString(getLocale(organisation), {
    timeStyle: 'short',
    timeZone: organisation.timezone,
  });
}

export function formatDateTime(organisation: Organisation, instant: string): string {
  return new Date(instant).toLocaleString(getLocale(organisation), {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: organisation.timezone,
  });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}
