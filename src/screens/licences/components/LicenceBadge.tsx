import { Badge } from '@/components/shared/Badge';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import type { Licence, LicenceStatus } from '@/services/api';
import type { Tone } from '@/theme/colors';

export const LICENCE_TONES: Record<LicenceStatus, Tone> = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
  renewed: 'neutral',
  voided: 'neutral',
};

export function formatExpiry({ status, expiryDate, daysUntilExpiry }: Licence): string {
  if (status === 'expired') return t('licences.expiredOn', { date: formatDate(expiryDate) });
  if (status !== 'expiring') return t('licences.validThrough', { date: formatDate(expiryDate) });
  return daysUntilExpiry === 0
    ? t('licences.expiresToday')
    : t('licences.expiresIn', { count: daysUntilExpiry });
}

export function LicenceBadge({ status }: { status: LicenceStatus }) {
  return <Badge label={t(`licences.statuses.${status}`)} tone={LICENCE_TONES[status]} />;
}
