import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { BackupStatus } from '@/services/api';

function getHeadline({ isOverdue, lastSucceededAt }: BackupStatus) {
  if (isOverdue)
    return { title: t('backups.overdueTitle'), icon: 'alert-circle-outline', tone: 'danger' } as const;
  if (lastSucceededAt)
    return { title: t('backups.currentTitle'), icon: 'shield-checkmark-outline', tone: 'success' } as const;
  return { title: t('backups.pendingTitle'), icon: 'moon-outline', tone: 'info' } as const;
}

export function BackupSummaryCard({ status }: { status: BackupStatus }) {
  const { formatDateTime } = useFormat();
  const { title, icon, tone } = getHeadline(status);
  const { lastSucceededAt, retentionDays } = status;

  return (
    <Card isPadded={false} className="items-center gap-2.5 px-5 py-6">
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="figure" className="text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="text-center">
        {lastSucceededAt
          ? t('backups.lastSucceeded', { time: formatDateTime(lastSucceededAt) })
          : t('backups.neverSucceeded')}
      </AppText>
      {status.isOverdue && (
        <AppText weight="semibold" color="danger" className="text-center">
          {t('backups.overdueMessage')}
        </AppText>
      )}
      {retentionDays !== null && (
        <Badge
          icon="time-outline"
          label={t('backups.retention', { duration: t('common.dayCount', { count: retentionDays }) })}
        />
      )}
    </Card>
  );
}
