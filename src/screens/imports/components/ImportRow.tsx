import { Badge } from '@/components/shared/Badge';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { ImportStatus, ImportSummary } from '@/services/api';
import type { Tone } from '@/theme/colors';

const STATUS_TONES: Record<ImportStatus, Tone> = {
  preview: 'neutral',
  running: 'info',
  completed: 'success',
  failed: 'warning',
};

export function ImportRow({ record, onPress }: { record: ImportSummary; onPress: () => void }) {
  const { formatDateTime } = useFormat();
  const tone = STATUS_TONES[record.status];
  return (
    <ListRow
      title={record.fileName}
      subtitle={joinDetails(
        t('imports.rowCount', { count: record.rowCount }),
        formatDateTime(record.createdAt),
      )}
      leading={<IconTile icon="document-text-outline" tone={tone} />}
      trailing={<Badge label={t(`imports.statuses.${record.status}`)} tone={tone} />}
      onPress={onPress}
    />
  );
}
