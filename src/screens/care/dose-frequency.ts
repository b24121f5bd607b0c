import { t } from '@/i18n';

const HOURS_PER_DAY = 24;
const HOURS_PER_WEEK = 168;

export const COMMON_INTERVAL_HOURS = [HOURS_PER_DAY, 12, 8, HOURS_PER_WEEK];

export function describeFrequency(everyHours: number): string {
  if (everyHours === 12) return t('medications.frequency.twiceDaily');
  if (everyHours === HOURS_PER_DAY) return t('medications.frequency.daily');
  if (everyHours === HOURS_PER_WEEK) return t('medications.frequency.weekly');
  return everyHours % HOURS_PER_DAY === 0
    ? t('medications.frequency.days', { dayCount: everyHours / HOURS_PER_DAY })
    : t('medications.frequency.hours', { count: everyHours });
}
