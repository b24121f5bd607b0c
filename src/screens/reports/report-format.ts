import type { BadgeProps } from '@/components/shared/Badge';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';

const NO_VALUE = '—';

export function formatRate(rate: number | null): string {
  return rate === null ? NO_VALUE : formatNumber(rate, { style: 'percent', maximumFractionDigits: 1 });
}

export function formatDays(dayCount: number | null, maxDecimals = 1): string {
  return dayCount === null
    ? NO_VALUE
    : t('common.dayCount', { count: Number(dayCount.toFixed(maxDecimals)) });
}

export function describeCountChange(change: number): string {
  if (change === 0) return t('reports.noChange');
  return t(change > 0 ? 'reports.more' : 'reports.fewer', { amount: Math.abs(change) });
}

export function describeStayChange(dayChange: number | null): string | undefined {
  if (dayChange === null) return undefined;
  const count = Math.round(Math.abs(dayChange));
  if (count === 0) return t('reports.noChange');
  return t(dayChange > 0 ? 'reports.longer' : 'reports.shorter', { duration: formatDays(count) });
}

export function getRateChangeBadge(change: number): BadgeProps {
  const count = Math.round(Math.abs(change) * 100);
  if (count === 0) return { label: t('reports.noChange'), tone: 'neutral' };
  return change > 0
    ? { label: t('reports.pointsHigher', { count }), tone: 'success', icon: 'arrow-up' }
    : { label: t('reports.pointsLower', { count }), tone: 'warning', icon: 'arrow-down' };
}
