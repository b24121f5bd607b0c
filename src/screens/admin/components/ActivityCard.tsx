import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { ActivityEntry, RecordLink } from '@/services/api';

const ACTION_TILES = {
  create: { icon: 'add', tone: 'success' },
  update: { icon: 'create-outline', tone: 'info' },
  delete: { icon: 'trash-outline', tone: 'danger' },
  void: { icon: 'ban-outline', tone: 'danger' },
} as const;

export function ActivityCard({
  entry,
  onOpen,
}: {
  entry: ActivityEntry;
  onOpen: (link: RecordLink) => void;
}) {
  const { formatTime } = useFormat();
  const { action, recordType, label, parentName, animal, link } = entry;
  const record = label ? t('admin.activity.namedRecord', { type: recordType, label }) : recordType;
  const change = t(`admin.activity.${action}`, { record });
  return (
    <ListGroup>
      <ListRow
        title={parentName ? t('admin.activity.changeWithParent', { change, parentName }) : change}
        subtitle={joinDetails(
          entry.userName ?? t('admin.activity.automatic'),
          formatTime(entry.createdAt),
          entry.changedFields.join(', '),
        )}
        leading={animal ? <AnimalPhoto animal={animal} /> : <IconTile {...ACTION_TILES[action]} size={44} />}
        onPress={link ? () => onOpen(link) : undefined}
      />
    </ListGroup>
  );
}
