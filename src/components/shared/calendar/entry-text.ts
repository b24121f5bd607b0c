import type { Formatters } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { CalendarEntry } from '@/services/api';
import type { Tone } from '@/theme/colors';

export const ENTRY_TONES = { event: 'tertiary', vet_visit: 'info' } satisfies Record<
  CalendarEntry['kind'],
  Tone
>;

export function formatEntryTitle({ animal, title }: CalendarEntry): string {
  return joinDetails(animal?.displayName, title);
}

/** Omits the date when the whole period falls on `impliedDate`. */
export function formatEntryPeriod(
  format: Formatters,
  { startsAt, endsAt }: Pick<CalendarEntry, 'startsAt' | 'endsAt'>,
  impliedDate: string,
): string {
  const startDate = format.toLocalDateTime(startsAt).date;
  const isSingleDay = !endsAt || format.toLocalDateTime(endsAt).date === startDate;
  const start =
    isSingleDay && startDate === impliedDate ? format.formatTime(startsAt) : format.formatDateTime(startsAt);
  if (!endsAt || endsAt === startsAt) return start;
  return t('calendar.period', {
    start,
    end: isSingleDay ? format.formatTime(endsAt) : format.formatDateTime(endsAt),
  });
}
