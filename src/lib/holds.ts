import { t } from '@/i18n';
import { formatDate } from './format';

/** "Through Jan 8" */
export function formatHoldDuration(endDate: string | null, today: string): string {
  if (endDate === null) return t('holds.untilReleased');
  return endDate === today
    ? t('holds.lastDayToday')
    : t('holds.through', {
        date: formatDate(endDate, endDate.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'),
      });
}
