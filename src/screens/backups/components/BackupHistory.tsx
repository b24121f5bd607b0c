import { Badge } from '@/components/shared/Badge';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { BackupRun } from '@/services/api';

const STATUS_TONES = { ok: 'success', incomplete: 'warning', failed: 'danger' } as const;

export function BackupHistory({ runs }: { runs: BackupRun[] }) {
  const { formatDateTime } = useFormat();
  if (runs.length === 0) return null;
  return (
    <Section title={t('backups.history')}>
      <ListGroup>
        {runs.map(({ id, startedAt, trigger, status }) => (
          <ListRow
            key={id}
            title={formatDateTime(startedAt)}
            subtitle={t(`backups.trigger.${trigger}`)}
            trailing={<Badge label={t(`backups.status.${status}`)} tone={STATUS_TONES[status]} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
