import { t } from '@/i18n';
import { formatDate } from './format';

/** "Through Friday, January 8" */
export function formatHoldDuration(endDate: string | null, today: string): string {
  if (endDate === null) return t('holds.untilReleased');
  return endDate === today
    ? t('holds.lastDayToday')
    : t('holds.through', { date: formatDate(endDate, 'weekday') });
}
